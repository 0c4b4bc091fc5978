/** WGS84, in decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Position extends Coordinates {
  /** Metres. */
  altitude: number | null;
}

/** iOS reports altitude above mean sea level, and Android above the WGS84 ellipsoid. */
export type AltitudeDatum = 'msl' | 'ellipsoid';

export interface LocationFix extends Position {
  altitudeDatum: AltitudeDatum | null;
  accuracyM: number | null;
  /** Unix time of the fix itself, in milliseconds. */
  timestamp: number;
}

export type LocationFormat = 'latlon' | 'utm';
