import type { Tile } from '@/src/domain/map/tiles';
import type { TileSource } from '@/src/services/tiles/TileSource';

/** A PNG of one white pixel. */
export const BLANK_TILE = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  ),
  (character) => character.charCodeAt(0),
);

interface FakeTileSource extends TileSource {
  /** 'stalled' never answers. */
  connection: 'online' | 'offline' | 'stalled';
  requestCount: number;
}

export function createFakeTileSource(
  drawTile: (tile: Tile) => Promise<Uint8Array> = async () => BLANK_TILE,
): FakeTileSource {
  const source: FakeTileSource = {
    attribution: 'Generated preview tiles',
    connection: 'online',
    requestCount: 0,

    async fetchTile(tile, signal) {
      source.requestCount += 1;
      if (source.connection === 'online') return drawTile(tile);
      if (source.connection === 'stalled') {
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
      }
      throw new Error(`connection is ${source.connection}`);
    },
  };
  return source;
}
