import * as fc from 'fast-check';

import { createAngleArbitrary, PROPERTY_OPTIONS } from '@/test/helpers/angleAssertions';

import { computeLineFromRake, computePole, computeRake, roundPlane } from './planeGeometry';

it('computes the pole of 090/30 as 000/60', () => {
  expect(computePole({ strike: 90, dip: 30 })).toEqual({ trend: 0, plunge: 60 });
});

it('derives the dip direction from the rounded strike', () => {
  expect(roundPlane({ strike: 269.96, dip: 30.04 })).toEqual({
    strike: 270,
    dip: 30,
    dipDirection: 0,
  });
});

it('matches the rake from mplstereonet 0.6.3', () => {
  expect(
    computeRake({ strike: 99.3035, dip: 73.0028 }, { trend: 262.0998, plunge: 44.0561 }),
  ).toBeCloseTo(133.354);
});

it('has no rake on a horizontal plane', () => {
  expect(computeRake({ strike: 0, dip: 0.4 }, { trend: 90, plunge: 0.4 })).toBeNull();
});

it('has no rake for a line more than 3° off the plane', () => {
  expect(computeRake({ strike: 0, dip: 30 }, { trend: 90, plunge: 33.1 })).toBeNull();
});

it('recovers any rake from its line', () => {
  const planeArbitrary = fc.record({
    strike: createAngleArbitrary(0, 360),
    dip: createAngleArbitrary(1, 90),
  });
  const property = fc.property(planeArbitrary, createAngleArbitrary(0, 180), (plane, rakeDeg) => {
    expect(computeRake(plane, computeLineFromRake(plane, rakeDeg))).toBeCloseTo(rakeDeg, 6);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
