import * as fc from 'fast-check';

import { createDeviceMatrix } from '@/dev/sensors/deviceMatrices';
import {
  createAngleArbitrary,
  createApproximateMatchers,
  PROPERTY_OPTIONS,
} from '@/test/helpers/angleAssertions';

import {
  computeDialAzimuth,
  computeLineOrientation,
  computePlaneOrientation,
  computeSightAngles,
} from './deviceOrientation';
import { computeMisfit } from './planeGeometry';
import { rotateAboutScreenNormal } from './rotationMatrix';
import { computeDotProduct, convertLineToVector } from './vector';

// Expected values from mplstereonet 0.6.3, apsg 2.1.1 and SciPy 1.18.1.
describe.each([
  {
    name: 'screen up',
    matrix: [
      0.685117, 0.711838, -0.154602, -0.315592, 0.098778, -0.94374, -0.656519, 0.695363, 0.292325,
    ],
    plane: { strike: 99.303, dip: 73.003, dipDirection: 189.303 },
    line: { trend: 262.1, plunge: 44.056 },
    sight: { horizontalAngle: 9.303, verticalAngle: -16.997 },
  },
  {
    name: 'screen down',
    matrix: [
      -0.960289, -0.234596, 0.151029, -0.207333, 0.962239, 0.176378, -0.186703, 0.138061, -0.972667,
    ],
    plane: { strike: 130.573, dip: 13.427, dipDirection: 220.573 },
    line: { trend: 166.298, plunge: 7.936 },
    sight: { horizontalAngle: 220.573, verticalAngle: 76.573 },
  },
] as const)('with the $name', ({ matrix, plane, line, sight }) => {
  it('computes the plane', () => {
    expect(computePlaneOrientation(matrix, 0)).toEqual(createApproximateMatchers(plane));
  });

  it('computes the line', () => {
    expect(computeLineOrientation(matrix, 0)).toEqual(createApproximateMatchers(line));
  });

  it('computes the sight angles', () => {
    expect(computeSightAngles(matrix, 0)).toEqual(createApproximateMatchers(sight));
  });
});

it('reads a 045/30 bed from below as 045/30', () => {
  const matrix = createDeviceMatrix({ strike: 225, dip: 150, rake: 20 });

  expect(computePlaneOrientation(matrix, 0)).toMatchObject(
    createApproximateMatchers({ strike: 45, dip: 30 }),
  );
});

it.each([
  ['the top end lower', { strike: 0, dip: 40, rake: 90 }, 90, 40],
  ['the bottom end lower', { strike: 0, dip: 40, rake: 270 }, 90, 40],
  ['the screen down', { strike: 180, dip: 140, rake: 90 }, 90, 40],
  ['a long edge on a fold hinge', { strike: 200, dip: 90, rake: 15 }, 200, 15],
])('computes the line with %s', (_name, pose, trend, plunge) => {
  expect(computeLineOrientation(createDeviceMatrix(pose), 0)).toEqual(
    createApproximateMatchers({ trend, plunge }),
  );
});

it('wraps a trend across north when it adds declination', () => {
  const matrix = createDeviceMatrix({ strike: 355, dip: 90, rake: 15 });

  expect(computeLineOrientation(matrix, 12).trend).toBeCloseTo(7);
});

it.each([0, 45, 89, 90, 91])('keeps the dial azimuth at a tilt of %i°', (dip) => {
  expect(computeDialAzimuth(createDeviceMatrix({ strike: 120, dip, rake: 270 }), 0)).toBeCloseTo(
    30,
  );
});

describe('for any rotation', () => {
  const matrixArbitrary = fc
    .record({
      strike: createAngleArbitrary(0, 360),
      dip: createAngleArbitrary(0, 180),
      rake: createAngleArbitrary(0, 360),
    })
    .map(createDeviceMatrix);

  it('returns values in range', () => {
    const property = fc.property(
      matrixArbitrary,
      createAngleArbitrary(-90, 90),
      (matrix, declinationDeg) => {
        const { strike, dip, dipDirection } = computePlaneOrientation(matrix, declinationDeg);
        const { trend, plunge } = computeLineOrientation(matrix, declinationDeg);

        expect([strike, dipDirection, trend].every((value) => value >= 0 && value < 360)).toBe(
          true,
        );
        expect([dip, plunge].every((value) => value >= 0 && value <= 90)).toBe(true);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns a line that lies in the plane', () => {
    const property = fc.property(matrixArbitrary, (matrix) => {
      expect(
        computeMisfit(computePlaneOrientation(matrix, 5), computeLineOrientation(matrix, 5)),
      ).toBeCloseTo(0, 6);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the same plane and line when the device is turned end for end', () => {
    const property = fc.property(matrixArbitrary, (matrix) => {
      const turnedMatrix = rotateAboutScreenNormal(matrix, 180);
      const [line, turnedLine] = [matrix, turnedMatrix].map((pose) =>
        convertLineToVector(computeLineOrientation(pose, 0)),
      );

      expect(computePlaneOrientation(turnedMatrix, 0)).toEqual(computePlaneOrientation(matrix, 0));
      expect(Math.abs(computeDotProduct(line, turnedLine))).toBeCloseTo(1, 12);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
