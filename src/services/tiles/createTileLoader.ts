import { millisecondsInDay } from 'date-fns/constants';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { getParentTile, getTileKey, type Tile } from '@/src/domain/map/tiles';

import type { TileCache } from './createTileCache';
import type { TileFile } from './TileStore';

const DOWNLOAD_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 5000;
const NOTIFICATION_DELAY_MS = 60;
/** An older tile is still shown while a new one downloads, or when that fails. */
const MAX_TILE_AGE_MS = 30 * millisecondsInDay;
/** The same depth as the offline mode of react-native-maps. */
const MAX_FALLBACK_LEVEL_COUNT = 3;

export interface TileImage extends TileFile {
  tile: Tile;
}

export interface TileLayer {
  /** The visible tiles, and ancestors of the missing ones, lowest zoom first. */
  images: TileImage[];
  downloadCount: number;
  /** A visible tile is not cached, and its download has failed. */
  hasFailure: boolean;
}

interface TileLoader {
  /** Loads these tiles, and cancels the downloads of all others. */
  setVisibleTiles(tiles: Tile[]): void;
}

interface TileRequest {
  tile: Tile;
  image: TileImage | null;
  hasFailed: boolean;
  /** Aborts the download, or clears the retry timer. */
  cancel?(): void;
}

async function findNearestImage(cache: TileCache, requestedTile: Tile): Promise<TileImage | null> {
  const minZoom = Math.max(0, requestedTile.z - MAX_FALLBACK_LEVEL_COUNT);
  for (let tile = requestedTile; tile.z >= minZoom; tile = getParentTile(tile)) {
    const file = await cache.findTile(tile);
    if (file) return { ...file, tile };
  }
  return null;
}

export function createTileLoader(
  cache: TileCache,
  onChange: (layer: TileLayer) => void,
): TileLoader {
  const requests = new Map<string, TileRequest>();
  let downloadCount = 0;
  let isNotificationScheduled = false;

  function scheduleNotification(): void {
    if (isNotificationScheduled) return;
    isNotificationScheduled = true;
    setTimeout(() => {
      isNotificationScheduled = false;
      const visibleRequests = [...requests.values()];
      const images = visibleRequests.flatMap(({ image }) => image ?? []);
      onChange({
        images: sortBy(uniqBy(images, 'key'), ['tile.z', 'key']),
        downloadCount,
        hasFailure: visibleRequests.some((request) => request.hasFailed),
      });
    }, NOTIFICATION_DELAY_MS);
  }

  function isVisible(request: TileRequest): boolean {
    return requests.get(getTileKey(request.tile)) === request;
  }

  async function downloadImage(request: TileRequest): Promise<void> {
    const { tile } = request;
    const controller = new AbortController();
    const timeoutTimer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
    request.cancel = () => controller.abort();
    try {
      request.image = { ...(await cache.downloadTile(tile, controller.signal)), tile };
      request.hasFailed = false;
      downloadCount += 1;
    } catch {
      request.hasFailed = request.image?.tile.z !== tile.z;
    }
    clearTimeout(timeoutTimer);
    if (!isVisible(request)) return;

    scheduleNotification();
    if (request.hasFailed) {
      const retryTimer = setTimeout(() => downloadImage(request), RETRY_DELAY_MS);
      request.cancel = () => clearTimeout(retryTimer);
    }
  }

  async function loadTile(tile: Tile): Promise<void> {
    const request: TileRequest = { tile, image: null, hasFailed: false };
    requests.set(getTileKey(tile), request);
    const image = await findNearestImage(cache, tile);
    if (!isVisible(request)) return;

    request.image = image;
    scheduleNotification();
    const isCurrent = image?.tile.z === tile.z && Date.now() - image.modifiedAt <= MAX_TILE_AGE_MS;
    if (!isCurrent) await downloadImage(request);
  }

  return {
    setVisibleTiles(tiles) {
      const visibleKeys = new Set(tiles.map(getTileKey));
      for (const [key, request] of requests) {
        if (visibleKeys.has(key)) continue;
        requests.delete(key);
        request.cancel?.();
      }
      tiles.filter((tile) => !requests.has(getTileKey(tile))).forEach(loadTile);
    },
  };
}
