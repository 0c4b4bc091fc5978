import type { LocationFormat } from '../coordinates/types';
import { convertToUtm } from '../coordinates/utm';
import { hasLocation } from './recordFields';
import type { SortKey } from './sortRecords';
import type { RecordLocation } from './types';

/** Returns a key that ignores case and accents, and orders "S2" before "S10". */
export function createNaturalKey(text: string): string {
  // Keys replace Intl.Collator, which on Hermes calls into the platform for every comparison.
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(16, '0'));
}

export function getTextSortKey(text: string): SortKey {
  return text === '' ? null : createNaturalKey(text);
}

/** Orders by the azimuth as displayed, in whole degrees, and then by the inclination. */
export function getOrientationSortKey(
  azimuthDeg: number | null,
  inclinationDeg: number | null,
): SortKey {
  if (azimuthDeg === null || inclinationDeg === null) return null;
  return (Math.round(azimuthDeg) % 360) * 100 + inclinationDeg;
}

/** Orders by what the format shows first: the latitude, or the UTM zone and then the easting. */
export function getLocationSortKey(location: RecordLocation, format: LocationFormat): SortKey {
  const utm = format === 'utm' && hasLocation(location) ? convertToUtm(location) : null;
  return utm ? utm.zone * 1_000_000 + utm.easting : location.lat;
}
