import { normalizeAzimuth, toDegrees } from '../orientation/angles';
import {
  computeDialAzimuth,
  computePlaneOrientation,
  computeSightAngles,
} from '../orientation/deviceOrientation';
import {
  createMatrix,
  getLongAxis,
  getShortAxis,
  orthonormalizeMatrix,
} from '../orientation/rotationMatrix';
import type { RotationMatrix, SightAngles } from '../orientation/types';
import { getElevation } from '../orientation/vector';
import type { SensorReading } from './sensorReading';

const SMOOTHING_TIME_CONSTANT_MS = 80;
const MAX_STABLE_ELEVATION_DEG = 80;

export type DeviceOrientation = Pick<SensorReading, 'matrix' | 'interfaceRotationDeg'>;

/** Screen angles are clockwise from the top of the interface. */
export interface DialPose {
  azimuthDeg: number;
  dipDeg: number;
  downDipScreenAngleDeg: number;
  /** Screen angle of the device's physical top edge. */
  longAxisScreenAngleDeg: number;
  /** Positive when the device's physical top edge is the lower end. */
  signedPlungeDeg: number;
}

export interface ReticlePose extends SightAngles {
  /** Screen angle of the zenith. */
  rollDeg: number;
}

function computeUpScreenAngle({ matrix, interfaceRotationDeg }: DeviceOrientation): number {
  const angleFromLongAxisRad = Math.atan2(getShortAxis(matrix).up, getLongAxis(matrix).up);
  return normalizeAzimuth(toDegrees(angleFromLongAxisRad) - interfaceRotationDeg);
}

export function computeDialPose(orientation: DeviceOrientation, declinationDeg: number): DialPose {
  const { matrix, interfaceRotationDeg } = orientation;

  return {
    azimuthDeg: normalizeAzimuth(computeDialAzimuth(matrix, interfaceRotationDeg) + declinationDeg),
    dipDeg: computePlaneOrientation(matrix, declinationDeg).dip,
    downDipScreenAngleDeg: normalizeAzimuth(computeUpScreenAngle(orientation) + 180),
    longAxisScreenAngleDeg: normalizeAzimuth(-interfaceRotationDeg),
    signedPlungeDeg: -getElevation(getLongAxis(matrix)),
  };
}

/** Near the zenith and the nadir, a small tilt changes the horizontal angle by a large amount. */
export function isSightUnstable({ verticalAngle }: SightAngles): boolean {
  return Math.abs(verticalAngle) > MAX_STABLE_ELEVATION_DEG;
}

export function computeReticlePose(
  orientation: DeviceOrientation,
  declinationDeg: number,
): ReticlePose {
  const sight = computeSightAngles(orientation.matrix, declinationDeg);
  return { ...sight, rollDeg: isSightUnstable(sight) ? 0 : computeUpScreenAngle(orientation) };
}

/**
 * Returns a low-pass filter for the drawn instruments; records never use it. It filters the matrix,
 * not the angles, so the dial takes the short way across north.
 */
export function createOrientationFilter() {
  let state: { matrix: RotationMatrix; timestamp: number } | null = null;

  return function filterOrientation(reading: SensorReading): DeviceOrientation {
    const previous = state ?? reading;
    const weight = Math.exp((previous.timestamp - reading.timestamp) / SMOOTHING_TIME_CONSTANT_MS);
    const matrix = createMatrix(
      (index) => weight * previous.matrix[index] + (1 - weight) * reading.matrix[index],
    );
    state = { matrix, timestamp: reading.timestamp };

    return {
      matrix: orthonormalizeMatrix(matrix) ?? reading.matrix,
      interfaceRotationDeg: reading.interfaceRotationDeg,
    };
  };
}
