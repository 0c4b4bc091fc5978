import { computeDeclination } from './magneticModel';

// WMM2025 test values, by NOAA NCEI and the British Geological Survey.
it.each([
  ['2025-07-02', 6, -36, -137, 20.28],
  ['2026-07-02', 43, 17, 52, 1.19],
  ['2027-07-02', 60, 27, 65, 1.85],
  ['2029-07-02', 64, 22, -132, 10.23],
])('matches the published declination on %s at %i km', (date, altitudeKm, lat, lon, expected) => {
  const declinationDeg = computeDeclination(
    { lat, lon, altitude: altitudeKm * 1000 },
    new Date(date),
  );

  expect(Math.abs(declinationDeg - expected)).toBeLessThan(0.01);
});
