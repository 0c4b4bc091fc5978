import range from 'lodash/range';

import { assessHeadingAccuracy, createAccuracyFilter } from './headingAccuracy';

it.each([
  ['an undisturbed field', { x: 0, y: 30, z: -40 }, 50, 'high'],
  ['a field 20% stronger than the model', { x: 0, y: 36, z: -48 }, 50, 'low'],
  ['the same field with no position', { x: 0, y: 36, z: -48 }, null, 'high'],
  ['the zeros of an uncalibrated iPhone', { x: 0, y: 0, z: 0 }, null, 'low'],
  ['a field 15° from the fused north', { x: 7.8, y: 29, z: -40 }, 50, 'low'],
  ['no magnetometer sample', null, 50, 'high'],
])('assesses %s', (_name, magneticField, expectedIntensityUt, expected) => {
  const matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1] as const;

  expect(
    assessHeadingAccuracy({ matrix, magneticField, expectedIntensityUt, systemAccuracy: null }),
  ).toBe(expected);
});

describe('the accuracy filter', () => {
  /** Returns the times at which the output is low, for an input that is low in [startMs, endMs). */
  function findLowTimes(startMs: number, endMs: number) {
    const filterAccuracy = createAccuracyFilter();
    return range(0, 6000, 20).filter(
      (timeMs) =>
        filterAccuracy(timeMs >= startMs && timeMs < endMs ? 'low' : 'high', timeMs) === 'low',
    );
  }

  it('ignores a disturbance of half a second', () => {
    expect(findLowTimes(2000, 2500)).toEqual([]);
  });

  it('follows a lasting disturbance 0.8 s late', () => {
    expect(findLowTimes(2000, 4000)).toEqual(range(2800, 4800, 20));
  });

  it('is low at once when the sensors start disturbed', () => {
    expect(findLowTimes(0, 6000)[0]).toBe(0);
  });
});
