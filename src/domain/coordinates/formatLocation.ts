import type { Coordinates, LocationFormat } from './types';
import { convertToUtm, type UtmCoordinates } from './utm';

const NO_LOCATION_TEXT = 'no location';

export const LOCATION_FORMAT_LABELS: Record<LocationFormat, string> = {
  latlon: 'Lat/lon',
  utm: 'UTM',
};

function formatCoordinate(
  valueDeg: number,
  positiveSuffix: string,
  negativeSuffix: string,
): string {
  const magnitude = Math.abs(valueDeg).toFixed(6);
  const isNegative = valueDeg < 0 && Number(magnitude) > 0;
  return `${magnitude}° ${isNegative ? negativeSuffix : positiveSuffix}`;
}

function formatLatLon({ lat, lon }: Coordinates): string {
  return `${formatCoordinate(lat, 'N', 'S')}, ${formatCoordinate(lon, 'E', 'W')}`;
}

function formatUtm({ zone, band, easting, northing }: UtmCoordinates): string {
  return `${zone}${band} ${Math.round(easting)}E ${Math.round(northing)}N`;
}

/** Accepts a fix or a record. Returns "no location" when lat and lon are null. */
export function formatLocation(
  { lat, lon }: { lat: number | null; lon: number | null },
  locationFormat: LocationFormat,
): string {
  if (lat === null || lon === null) return NO_LOCATION_TEXT;
  if (locationFormat === 'latlon') return formatLatLon({ lat, lon });

  const utm = convertToUtm({ lat, lon });
  return utm ? formatUtm(utm) : `${formatLatLon({ lat, lon })} (outside UTM)`;
}

export function formatDistance(distanceM: number): string {
  if (distanceM >= 1000) return `${Number((distanceM / 1000).toFixed(1))} km`;
  // External GNSS receivers report accuracies below one metre.
  return `${distanceM < 1 ? Number(distanceM.toFixed(2)) : Math.round(distanceM)} m`;
}

export function formatAccuracy(accuracyM: number): string {
  return `±${formatDistance(accuracyM)}`;
}
