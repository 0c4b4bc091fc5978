import { pngBase64 as gridPngBase64 } from '@/assets/grid-tile.json';
import type { TileFile, TileStore } from '@/src/services/tiles/TileStore';

/** Keeps tiles in memory, and gives them data URIs. */
export function createFakeTileStore(): TileStore {
  const tiles = new Map<string, { file: TileFile; bytes: Uint8Array }>();

  return {
    directoryUri: 'file:///cache/tiles',
    gridTileUri: `data:image/png;base64,${gridPngBase64}`,
    readTile: async (key) => tiles.get(key) ?? null,
    listTiles: async () => Array.from(tiles.values(), ({ file }) => file),

    async writeTile(key, bytes) {
      const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
      const uri = `data:image/png;base64,${base64}`;
      const file = { key, uri, byteCount: bytes.length, modifiedAt: Date.now() };
      tiles.set(key, { file, bytes });
      return file;
    },

    async deleteTile(key) {
      tiles.delete(key);
    },
  };
}
