import clamp from 'lodash/clamp';

import type { Coordinates } from '../coordinates/types';
import type { Point, Size } from '../drawing/points';
import {
  computeScreenOffset,
  convertFromWorld,
  convertToWorld,
  getWorldSize,
  TILE_SIZE,
} from './webMercator';

export const MAX_ZOOM = 19;
/** Shows a position with its surroundings. */
export const LOCAL_ZOOM = 16;

/** Keeps fitted points clear of the map's controls and notices. */
const FIT_PADDING = 80;

/** At zoom 0 the world is 256 points wide. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

/** Returns the lowest whole zoom at which the world is wider than the viewport. */
export function getMinZoom(viewport: Size): number {
  return Math.floor(Math.log2(viewport.width / TILE_SIZE)) + 1;
}

/** Returns the shortest interval around the globe that contains all of sortedX. */
function findShortestInterval(sortedX: Float64Array): { start: number; length: number } {
  let interval = { start: sortedX[0], length: sortedX[sortedX.length - 1] - sortedX[0] };
  for (let index = 1; index < sortedX.length; index++) {
    const length = 1 - (sortedX[index] - sortedX[index - 1]);
    if (length < interval.length) interval = { start: sortedX[index], length };
  }
  return interval;
}

/** Returns the camera that shows all points, which must not be empty. */
export function fitCamera(points: readonly Coordinates[], viewport: Size): MapCamera {
  const worldPoints = points.map(convertToWorld);
  const horizontal = findShortestInterval(new Float64Array(worldPoints.map(({ x }) => x)).sort());
  const top = worldPoints.reduce((min, { y }) => Math.min(min, y), Infinity);
  const bottom = worldPoints.reduce((max, { y }) => Math.max(max, y), -Infinity);
  const worldSize = Math.min(
    Math.max(1, viewport.width - 2 * FIT_PADDING) / horizontal.length,
    Math.max(1, viewport.height - 2 * FIT_PADDING) / (bottom - top),
  );
  const isSinglePosition = worldSize === Infinity;
  const zoom = isSinglePosition ? LOCAL_ZOOM : Math.log2(worldSize / TILE_SIZE);

  return {
    ...convertFromWorld({ x: horizontal.start + horizontal.length / 2, y: (top + bottom) / 2 }),
    zoom: clamp(zoom, getMinZoom(viewport), MAX_ZOOM),
  };
}

/** Shows the project, else the user's position, else the world. */
export function getDefaultCamera(
  points: readonly Coordinates[],
  position: Coordinates | null,
  viewport: Size,
): MapCamera {
  if (points.length > 0) return fitCamera(points, viewport);
  if (position) return { lat: position.lat, lon: position.lon, zoom: LOCAL_ZOOM };
  return {
    lat: 0,
    lon: 0,
    zoom: Math.max(getMinZoom(viewport), Math.log2(viewport.height / TILE_SIZE)),
  };
}

/** Pans until point is at most maxOffset right of and below the centre. Returns null if it is. */
export function revealPoint(
  camera: MapCamera,
  point: Coordinates,
  maxOffset: Point,
): MapCamera | null {
  const center = convertToWorld(camera);
  const offset = computeScreenOffset(convertToWorld(point), center, camera.zoom);
  if (offset.x <= maxOffset.x && offset.y <= maxOffset.y) return null;

  const worldSize = getWorldSize(camera.zoom);
  const x = center.x + Math.max(0, offset.x - maxOffset.x) / worldSize;
  const y = center.y + Math.max(0, offset.y - maxOffset.y) / worldSize;
  return { ...convertFromWorld({ x, y }), zoom: camera.zoom };
}
