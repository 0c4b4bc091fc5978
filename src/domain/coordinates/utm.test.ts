import { createApproximateMatchers } from '@/test/helpers/angleAssertions';

import { convertToUtm, getEpsgCode } from './utm';

// Expected values from GeographicLib GeoConvert 2.1.2.
it.each([
  ['south of the Norway zone', 55.999999, 5.999999, 31, 'U', 687071.382, 6210141.213],
  ['east of the Norway zone', 63.999999, 12, 33, 'V', 353304.767, 7100466.938],
  ['south of Svalbard', 71.999999, 8.999999, 32, 'W', 499999.966, 7988932.392],
  ['a Svalbard zone boundary', 72, 33, 37, 'X', 293363.504, 7999233.637],
  ['north of Svalbard', 83.9, 19, 33, 'X', 547417.761, 9318576.658],
  ['just south of the equator', -0.000001, 36.8, 37, 'M', 255134.499, 9999999.889],
  ['the antimeridian', -45, -180, 1, 'G', 263553.974, 5012670.495],
  ['exactly 84°N', 84, -120.5, 10, 'X', 529166.196, 9328726.755],
  ['exactly 80°S', -80, -120.5, 10, 'C', 548449.87, 1117373.055],
])('converts %s', (_name, lat, lon, zone, band, easting, northing) => {
  expect(convertToUtm({ lat, lon })).toEqual({
    zone,
    band,
    ...createApproximateMatchers({ easting, northing }),
  });
});

it('puts Bergen in the widened zone 32', () => {
  expect(convertToUtm({ lat: 60.39, lon: 5.32 })?.zone).toBe(32);
});

it('puts longitude 180° in zone 1', () => {
  expect(convertToUtm({ lat: -45, lon: 180 })?.zone).toBe(1);
});

it.each([84.000001, -80.000001])('returns null at latitude %d', (lat) => {
  expect(convertToUtm({ lat, lon: 15 })).toBeNull();
});

it.each([
  ['S', 32618],
  ['M', 32718],
])('gives zone 18%s the EPSG code %i', (band, expected) => {
  expect(getEpsgCode({ zone: 18, band, easting: 0, northing: 0 })).toBe(expected);
});
