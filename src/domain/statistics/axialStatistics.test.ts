import { createApproximateMatchers } from '@/test/helpers/angleAssertions';

import { computePole } from '../orientation/planeGeometry';
import { computeAxialMean, computeFoldAxis } from './axialStatistics';

it('averages the poles of 000/88 and 180/88 to the pole of a vertical plane', () => {
  const poles = [0, 180].map((strike) => computePole({ strike, dip: 88 }));

  expect(computeAxialMean(poles)?.plunge).toBeCloseTo(0);
});

it('computes kappa and alpha95 for four lines 10° from the vertical, where R = 4·cos(10°)', () => {
  const lines = [0, 90, 180, 270].map((trend) => ({ trend, plunge: 80 }));

  expect(computeAxialMean(lines)).toMatchObject(
    createApproximateMatchers({ plunge: 90, kappa: 49.367, alpha95: 13.207 }),
  );
});

it('gives identical lines an alpha95 of 0', () => {
  expect(computeAxialMean(Array(7).fill({ trend: 33, plunge: 21 }))?.alpha95).toBeCloseTo(0);
});

it('has no mean for one line', () => {
  expect(computeAxialMean([{ trend: 0, plunge: 0 }])).toBeNull();
});

it('computes the fold axis as the intersection of two limbs', () => {
  const poles = [45, 135].map((strike) => computePole({ strike, dip: 45 }));

  expect(computeFoldAxis(poles)).toEqual(createApproximateMatchers({ trend: 180, plunge: 35.264 }));
});
