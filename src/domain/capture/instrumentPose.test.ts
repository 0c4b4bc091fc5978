import { createDeviceMatrix } from '@/dev/sensors/deviceMatrices';

import { normalizeAzimuth, normalizeSignedAngle } from '../orientation/angles';
import { computeDialPose, computeReticlePose, createOrientationFilter } from './instrumentPose';

describe.each([0, 90, 180, 270] as const)(
  'with the interface rotated %i°',
  (interfaceRotationDeg) => {
    const matrix = createDeviceMatrix({ strike: 45, dip: 30, rake: 52 });
    const pose = computeDialPose({ matrix, interfaceRotationDeg }, 10);

    it('points the dip tick at the dip direction on the card', () => {
      expect(normalizeAzimuth(pose.azimuthDeg + pose.downDipScreenAngleDeg)).toBeCloseTo(145);
    });

    it('draws the arrow at the rake from the strike line', () => {
      const strikeScreenAngleDeg = pose.downDipScreenAngleDeg - 90;

      expect(normalizeAzimuth(pose.longAxisScreenAngleDeg - strikeScreenAngleDeg)).toBeCloseTo(52);
    });
  },
);

it('rolls the reticle against a clockwise roll of the device', () => {
  const matrix = createDeviceMatrix({ strike: 0, dip: 90, rake: 280 });

  expect(computeReticlePose({ matrix, interfaceRotationDeg: 0 }, 0).rollDeg).toBeCloseTo(350);
});

it('smooths the dial the short way across north', () => {
  const filterOrientation = createOrientationFilter();

  const [, filtered] = [350, 10].map((strike, index) =>
    filterOrientation({
      matrix: createDeviceMatrix({ strike, dip: 0, rake: 0 }),
      timestamp: index * 55,
      headingAccuracy: 'high',
      interfaceRotationDeg: 0,
    }),
  );

  expect(normalizeSignedAngle(computeDialPose(filtered, 0).azimuthDeg)).toBeCloseTo(0, 0);
});
