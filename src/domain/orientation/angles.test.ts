import { normalizeAzimuth, roundAngle, roundAzimuth } from './angles';

it.each([
  [-10, 350],
  [360, 0],
  [725, 5],
  [-1e-15, 0],
  [-0, 0],
])('normalises azimuth %d to %d', (angleDeg, expected) => {
  expect(normalizeAzimuth(angleDeg)).toBe(expected);
});

it('rounds azimuth 359.96 to 0', () => {
  expect(roundAzimuth(359.96)).toBe(0);
});

it('rounds -0.04 to positive 0', () => {
  expect(roundAngle(-0.04)).toBe(0);
});
