import * as fc from 'fast-check';

import { createAngleArbitrary, PROPERTY_OPTIONS } from '@/test/helpers/angleAssertions';

import { computeDistance } from '../drawing/points';
import { computeLineFromRake } from '../orientation/planeGeometry';
import { computeGreatCircleDistance, projectEqualAngle, sampleGreatCircle } from './projection';

const planeArbitrary = fc.record({
  strike: createAngleArbitrary(0, 360),
  dip: createAngleArbitrary(0, 90),
});

// Expected values from mplstereonet 0.6.3.
it.each([
  [147.82, 26.96, 0.32662175, -0.51906827],
  [285.31, 60.25, -0.25618604, 0.07013263],
])('projects %d/%d', (trend, plunge, x, y) => {
  expect(computeDistance(projectEqualAngle({ trend, plunge }), { x, y })).toBeLessThan(1e-7);
});

it.each([
  [0, 1],
  [90, 0],
])('projects plunge %i at radius %i', (plunge, expected) => {
  expect(projectEqualAngle({ trend: 90, plunge }).x).toBeCloseTo(expected, 9);
});

it('samples a vertical plane as a straight line, every 2° of rake', () => {
  expect(sampleGreatCircle({ strike: 0, dip: 90 }).map(({ x }) => x)).toEqual(
    Array(91).fill(expect.closeTo(0, 9)),
  );
});

it('samples a horizontal plane around the whole rim', () => {
  expect(sampleGreatCircle({ strike: 0, dip: 0 }).map(({ x, y }) => Math.hypot(x, y))).toEqual(
    Array(181).fill(expect.closeTo(1, 9)),
  );
});

it('projects any line of a plane onto its great circle', () => {
  const property = fc.property(planeArbitrary, fc.integer({ min: 1, max: 89 }), (plane, index) => {
    const point = projectEqualAngle(computeLineFromRake(plane, 2 * index));

    expect(computeDistance(point, sampleGreatCircle(plane)[index])).toBeCloseTo(0, 9);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('computes the same distance to a great circle as its nearest sample', () => {
  const lineArbitrary = fc.record({
    trend: createAngleArbitrary(0, 360),
    plunge: createAngleArbitrary(0, 90),
  });
  const property = fc.property(
    planeArbitrary,
    lineArbitrary.map(projectEqualAngle),
    (plane, point) => {
      const expected = Math.min(
        ...sampleGreatCircle(plane).map((sample) => computeDistance(point, sample)),
      );

      expect(Math.abs(computeGreatCircleDistance(point, plane) - expected)).toBeLessThan(0.018);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
