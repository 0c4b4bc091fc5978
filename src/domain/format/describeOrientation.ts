import { isHorizontal, isVertical } from '../orientation/planeGeometry';
import type { Line, Plane } from '../orientation/types';
import type { PlaneNotation } from '../settings/settings';
import { formatAzimuth, getCompassPoint } from './formatAngles';

/** Returns "NE–SW", the same for both ends of the axis. */
function describeAxis(azimuthDeg: number): string {
  const firstEndDeg = (Math.round(azimuthDeg / 45) * 45) % 180;
  return [firstEndDeg, firstEndDeg + 180].map((end) => getCompassPoint(end).abbreviation).join('–');
}

/** Gives the azimuth that `notation` does not already show. */
export function describePlane(plane: Plane, notation: PlaneNotation): string {
  if (isHorizontal(plane.dip)) return 'No dip direction';
  if (isVertical(plane.dip)) return `Vertical, runs ${describeAxis(plane.strike)}`;

  const direction = getCompassPoint(plane.dipDirection).abbreviation;
  return notation === 'strike'
    ? `Dips ${direction}, toward ${formatAzimuth(plane.dipDirection)}°`
    : `Dips ${direction}, strike ${formatAzimuth(plane.strike)}°`;
}

export function describeLine({ trend, plunge }: Line): string {
  if (isVertical(plunge)) return 'Points straight down';
  if (isHorizontal(plunge)) return `Level, runs ${describeAxis(trend)}`;
  return `Plunges ${getCompassPoint(trend).name}`;
}

export function describeRake(rakeDeg: number): string {
  return `Rake ${Math.round(rakeDeg)}° from strike`;
}

export function describeVerticalAngle(verticalAngle: number): string {
  if (verticalAngle === 0) return 'Level';
  return verticalAngle > 0 ? 'Above the horizon' : 'Below the horizon';
}
