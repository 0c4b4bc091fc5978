import { createDeviceMatrix } from '@/dev/sensors/deviceMatrices';

import { averageRotationMatrices, summarizeOrientations } from './averaging';
import { computeLineOrientation, computePlaneOrientation } from './deviceOrientation';

function createSamples(strikes: number[]) {
  return strikes.map((strike) => createDeviceMatrix({ strike, dip: 30, rake: 90 }));
}

function computeMeanStrike(strikes: number[]) {
  return computePlaneOrientation(averageRotationMatrices(createSamples(strikes)), 0).strike;
}

it('averages across north', () => {
  expect(computeMeanStrike([359, 3])).toBeCloseTo(1);
});

it('discards a magnetometer spike', () => {
  expect(computeMeanStrike([44, 45, 75, 46, 45])).toBeCloseTo(45);
});

it('retains samples within 3° of the median', () => {
  expect(computeMeanStrike([45, 45, 45, 47])).toBeCloseTo(45.5);
});

it('keeps a wobbling vertical wall at dip 90', () => {
  const samples = [89, 91].map((dip) => createDeviceMatrix({ strike: 0, dip, rake: 0 }));

  expect(computePlaneOrientation(averageRotationMatrices(samples), 0).dip).toBeCloseTo(90);
});

it('keeps a wobbling level line at plunge 0', () => {
  const samples = [-1, 1].map((rake) => createDeviceMatrix({ strike: 70, dip: 90, rake }));

  expect(computeLineOrientation(averageRotationMatrices(samples), 0).plunge).toBeCloseTo(0);
});

it('returns the newest sample when opposite orientations cancel', () => {
  expect(computeMeanStrike([10, 190])).toBeCloseTo(190);
});

it('throws for no samples', () => {
  expect(() => averageRotationMatrices([])).toThrow(RangeError);
});

it('computes the RMS deviation of the retained samples', () => {
  expect(summarizeOrientations(createSamples([44, 46, 90, 44, 46])).rmsDeviationDeg).toBeCloseTo(1);
});

it.each([
  [47.9, false],
  [48.1, true],
])('reports halves at 45° and %d° as moving: %s', (strike, isMoving) => {
  expect(summarizeOrientations(createSamples([45, 45, strike, strike])).isMoving).toBe(isMoving);
});
