import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { getTileKey, type Tile } from '@/src/domain/map/tiles';

import { createFailureLogger } from '../createFailureLogger';
import { isCompleteImage } from './isCompleteImage';
import type { TileSource } from './TileSource';
import type { TileFile, TileStore } from './TileStore';

const MAX_CACHE_BYTES = 100 * 1024 * 1024;
/** Eviction leaves this fraction of the limit free, and runs again when that has been filled. */
const HEADROOM_RATIO = 0.1;

export interface TileCache {
  /** Resolves to null for a missing or unreadable file. A corrupt file is deleted. */
  findTile(tile: Tile): Promise<TileFile | null>;
  downloadTile(tile: Tile, signal: AbortSignal): Promise<TileFile>;
}

async function evictOldestTiles(store: TileStore, maxByteCount: number): Promise<void> {
  const files = await store.listTiles();
  let byteCount = sumBy(files, 'byteCount');
  for (const file of sortBy(files, 'modifiedAt')) {
    if (byteCount <= maxByteCount) return;
    await store.deleteTile(file.key);
    byteCount -= file.byteCount;
  }
}

export function createTileCache(
  source: TileSource,
  store: TileStore,
  maxByteCount = MAX_CACHE_BYTES,
): TileCache {
  // The stored size is unknown at first, so the first download starts an eviction.
  let headroomBytes = 0;

  return {
    async findTile(tile) {
      const key = getTileKey(tile);
      try {
        const storedTile = await store.readTile(key);
        if (!storedTile) return null;
        if (isCompleteImage(storedTile.bytes)) return storedTile.file;
        await store.deleteTile(key);
      } catch (error) {
        console.warn(`Failed to read tile ${key}`, error);
      }
      return null;
    },

    async downloadTile(tile, signal) {
      const key = getTileKey(tile);
      const bytes = await source.fetchTile(tile, signal);
      if (!isCompleteImage(bytes)) throw new Error(`tile ${key} is not a complete PNG or JPEG`);
      const file = await store.writeTile(key, bytes);

      headroomBytes -= bytes.length;
      if (headroomBytes < 0) {
        headroomBytes = maxByteCount * HEADROOM_RATIO;
        evictOldestTiles(store, maxByteCount - headroomBytes).catch(
          createFailureLogger('Failed to evict tiles'),
        );
      }
      return file;
    },
  };
}
