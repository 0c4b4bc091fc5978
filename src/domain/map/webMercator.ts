import type { Coordinates } from '../coordinates/types';
import { EQUATORIAL_RADIUS_M } from '../coordinates/utm';
import type { Point } from '../drawing/points';
import { normalizeSignedAngle, toDegrees, toRadians } from '../orientation/angles';

// World coordinates run from 0 to 1: x east from the antimeridian, and y south from 85.05°N.
// The 'worklet' directive lets the map's gestures call a function on the UI thread.

export const TILE_SIZE = 256;

const MAX_LAT = 85.051128;
const FULL_TURN_RAD = 2 * Math.PI;

export function convertToWorld({ lat, lon }: Coordinates): Point {
  const x = lon / 360 + 0.5;
  if (lat > MAX_LAT) return { x, y: 0 };
  if (lat < -MAX_LAT) return { x, y: 1 };
  return { x, y: 0.5 - Math.atanh(Math.sin(toRadians(lat))) / FULL_TURN_RAD };
}

export function convertFromWorld({ x, y }: Point): Coordinates {
  return {
    lat: toDegrees(Math.asin(Math.tanh(FULL_TURN_RAD * (0.5 - y)))),
    lon: normalizeSignedAngle((x - 0.5) * 360),
  };
}

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the offset in points from center to the nearest copy of worldPoint. */
export function computeScreenOffset(worldPoint: Point, center: Point, zoom: number): Point {
  'worklet';
  const worldSize = getWorldSize(zoom);
  const deltaX = worldPoint.x - center.x;
  return { x: (deltaX - Math.round(deltaX)) * worldSize, y: (worldPoint.y - center.y) * worldSize };
}

export function computeMetresPerPoint(lat: number, zoom: number): number {
  return (2 * Math.PI * EQUATORIAL_RADIUS_M * Math.cos(toRadians(lat))) / getWorldSize(zoom);
}
