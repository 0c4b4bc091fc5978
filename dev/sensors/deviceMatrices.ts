import { computePole, getStrikeVector } from '../../src/domain/orientation/planeGeometry';
import {
  createMatrixFromAxes,
  rotateAboutScreenNormal,
} from '../../src/domain/orientation/rotationMatrix';
import type { RotationMatrix, SightAngles, StrikeDip } from '../../src/domain/orientation/types';
import { convertLineToVector, negateVector } from '../../src/domain/orientation/vector';

/** A device with its back on a plane. A dip above 90 turns the screen downward. */
export interface DevicePose extends StrikeDip {
  /** The angle from the strike to the device's top edge, through down-dip. */
  rake: number;
}

export function createDeviceMatrix(pose: DevicePose): RotationMatrix {
  const screenNormal = negateVector(convertLineToVector(computePole(pose)));
  const alongStrike = createMatrixFromAxes(getStrikeVector(pose), screenNormal);
  return rotateAboutScreenNormal(alongStrike, pose.rake);
}

/** Returns the pose of an upright device whose back camera points along the sight. */
export function createSightPose(
  { horizontalAngle, verticalAngle }: SightAngles,
  interfaceRotationDeg = 0,
): DevicePose {
  return {
    strike: (horizontalAngle + 90) % 360,
    dip: 90 + verticalAngle,
    rake: 270 - interfaceRotationDeg,
  };
}
