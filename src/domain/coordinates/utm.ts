import { normalizeSignedAngle, toRadians } from '../orientation/angles';
import type { Coordinates } from './types';

export interface UtmCoordinates {
  zone: number;
  /** Latitude band, C to X. It is not the hemisphere: band S is north of the equator. */
  band: string;
  easting: number;
  northing: number;
}

const MIN_LAT = -80;
const MAX_LAT = 84;
// One letter per 8° from 80°S. Band X spans 12°, so it appears twice.
const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWXX';

const SCALE_FACTOR = 0.9996;
const FALSE_EASTING_M = 500_000;
const SOUTHERN_FALSE_NORTHING_M = 10_000_000;

export const EQUATORIAL_RADIUS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY = Math.sqrt(FLATTENING * (2 - FLATTENING));

// Krüger's transverse Mercator series in the third flattening N, to third order (error < 1 mm).
const N = FLATTENING / (2 - FLATTENING);
const GRID_RADIUS_M =
  ((SCALE_FACTOR * EQUATORIAL_RADIUS_M) / (1 + N)) * (1 + N ** 2 / 4 + N ** 4 / 64);
const SERIES_COEFFICIENTS = [
  N / 2 - (2 * N ** 2) / 3 + (5 * N ** 3) / 16,
  (13 * N ** 2) / 48 - (3 * N ** 3) / 5,
  (61 * N ** 3) / 240,
];

/** lon is in [-180, 180). */
function getZone(lat: number, lon: number): number {
  const isSouthwestNorway = lat >= 56 && lat < 64 && lon >= 3 && lon < 12;
  if (isSouthwestNorway) return 32;

  // Svalbard uses zones 31, 33, 35 and 37, which meet at 9°E, 21°E and 33°E.
  const isSvalbard = lat >= 72 && lon >= 0 && lon < 42;
  if (isSvalbard) return 31 + 2 * Math.floor((lon + 3) / 12);

  return Math.floor(lon / 6) + 31;
}

/** Returns unrounded metres, or null when lat is outside [-80, 84]. */
export function convertToUtm({ lat, lon }: Coordinates): UtmCoordinates | null {
  if (lat < MIN_LAT || lat > MAX_LAT) return null;

  const zone = getZone(lat, normalizeSignedAngle(lon));
  const centralMeridianDeg = zone * 6 - 183;
  const lonOffsetRad = toRadians(lon - centralMeridianDeg);
  const sinLat = Math.sin(toRadians(lat));
  const tanConformalLat = Math.sinh(
    Math.atanh(sinLat) - ECCENTRICITY * Math.atanh(ECCENTRICITY * sinLat),
  );
  const sphericalY = Math.atan2(tanConformalLat, Math.cos(lonOffsetRad));
  const sphericalX = Math.atanh(Math.sin(lonOffsetRad) / Math.sqrt(1 + tanConformalLat ** 2));

  let x = sphericalX;
  let y = sphericalY;
  for (let index = 0; index < SERIES_COEFFICIENTS.length; index++) {
    const coefficient = SERIES_COEFFICIENTS[index];
    const harmonic = 2 * (index + 1);
    x += coefficient * Math.cos(harmonic * sphericalY) * Math.sinh(harmonic * sphericalX);
    y += coefficient * Math.sin(harmonic * sphericalY) * Math.cosh(harmonic * sphericalX);
  }

  return {
    zone,
    band: BAND_LETTERS[Math.floor(lat / 8) + 10],
    easting: FALSE_EASTING_M + GRID_RADIUS_M * x,
    northing: (lat < 0 ? SOUTHERN_FALSE_NORTHING_M : 0) + GRID_RADIUS_M * y,
  };
}

export function getEpsgCode({ zone, band }: UtmCoordinates): number {
  const isNorthernHemisphere = band >= 'N';
  return (isNorthernHemisphere ? 32600 : 32700) + zone;
}
