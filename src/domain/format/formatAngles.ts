import { normalizeAzimuth, roundAngle, roundAzimuth } from '../orientation/angles';
import { isHorizontal, isVertical, roundLine, roundPlane } from '../orientation/planeGeometry';
import type { Line, StrikeDip } from '../orientation/types';
import type { PlaneNotation } from '../settings/settings';

export const MISSING_VALUE_TEXT = '–';

export const PLANE_NOTATION_LABELS: Record<PlaneNotation, string> = {
  strike: 'Strike/dip',
  dipDirection: 'Dip dir/dip',
};

export const LINE_NOTATION_LABEL = 'Trend/plunge';

const COMPASS_POINTS = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'northeast' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'southeast' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'southwest' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'northwest' },
];

export function getCompassPoint(azimuthDeg: number): { abbreviation: string; name: string } {
  return COMPASS_POINTS[Math.round(normalizeAzimuth(azimuthDeg) / 45) % COMPASS_POINTS.length];
}

/** Returns three digits, wrapped after rounding: 359.6 is "000". */
export function formatAzimuth(azimuthDeg: number): string {
  return String(Math.round(roundAzimuth(azimuthDeg)) % 360).padStart(3, '0');
}

function formatInclination(inclinationDeg: number): string {
  return String(Math.round(inclinationDeg)).padStart(2, '0');
}

/** Rounds to the stored precision first, so that a live value reads the same once it is saved. */
export function formatPlane(plane: StrikeDip, notation: PlaneNotation): string {
  const roundedPlane = roundPlane(plane);
  if (isHorizontal(roundedPlane.dip)) return 'Horizontal';
  return `${formatAzimuth(roundedPlane[notation])}/${formatInclination(roundedPlane.dip)}`;
}

export function formatLine(line: Line): string {
  const { trend, plunge } = roundLine(line);
  return isVertical(plunge) ? 'Vertical' : `${formatAzimuth(trend)}/${formatInclination(plunge)}`;
}

export function formatHorizontalAngle(angleDeg: number): string {
  return `${roundAzimuth(angleDeg).toFixed(1).padStart(5, '0')}°`;
}

export function formatSignedNumber(value: number, fractionDigitCount: number): string {
  const magnitude = Math.abs(value).toFixed(fractionDigitCount);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

export function formatVerticalAngle(angleDeg: number): string {
  return `${formatSignedNumber(roundAngle(angleDeg), 1)}°`;
}

export function formatDeclination(declinationDeg: number): string {
  const roundedDeg = roundAngle(declinationDeg);
  if (roundedDeg === 0) return '0.0°';
  return `${Math.abs(roundedDeg).toFixed(1)}° ${roundedDeg > 0 ? 'E' : 'W'}`;
}

export function formatDeviation(deviationDeg: number): string {
  return `±${deviationDeg.toFixed(1)}°`;
}
