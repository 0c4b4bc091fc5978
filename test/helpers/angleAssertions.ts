import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';

/** Returns a matcher for each value, to within 0.005. */
export function createApproximateMatchers(values: Record<string, number>) {
  return mapValues(values, (value) => expect.closeTo(value, 2));
}

/** Generates angles at the stored precision of 0.1°. */
export function createAngleArbitrary(minDeg: number, maxDeg: number) {
  return fc.integer({ min: minDeg * 10, max: maxDeg * 10 }).map((tenths) => tenths / 10);
}

export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 500 };
