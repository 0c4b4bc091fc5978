import clamp from 'lodash/clamp';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import type { Size } from '../drawing/points';
import { type MapCamera, MAX_ZOOM } from './camera';
import { convertToWorld, getWorldSize } from './webMercator';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Returns "z/x/y", which is also the tile's path in the cache. */
export function getTileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function getParentTile({ z, x, y }: Tile): Tile {
  return { z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

/** Returns only the tiles in view: OpenStreetMap's usage policy forbids prefetching. */
export function listVisibleTiles(camera: MapCamera, viewport: Size): Tile[] {
  // Native maps request this zoom or a higher one, and fall back to lower ones in the cache.
  const z = clamp(Math.floor(camera.zoom), 0, MAX_ZOOM);
  const tileCount = 2 ** z;
  const center = convertToWorld(camera);

  function listIndexes(centerCoordinate: number, length: number): number[] {
    const halfSpan = length / 2 / getWorldSize(camera.zoom);
    return range(
      Math.floor((centerCoordinate - halfSpan) * tileCount),
      Math.ceil((centerCoordinate + halfSpan) * tileCount),
    );
  }

  const columns = listIndexes(center.x, viewport.width).map((x) => (x + tileCount) % tileCount);
  const rows = listIndexes(center.y, viewport.height).filter((y) => y >= 0 && y < tileCount);
  return rows.flatMap((y) => uniq(columns).map((x) => ({ z, x, y })));
}
