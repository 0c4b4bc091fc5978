import type { Tile } from '@/src/domain/map/tiles';

export interface TileSource {
  /** The credit that the tiles' licence requires on the map. */
  attribution: string;
  /** Resolves to the encoded image. Rejects on any failure, and when signal aborts. */
  fetchTile(tile: Tile, signal: AbortSignal): Promise<Uint8Array>;
}
