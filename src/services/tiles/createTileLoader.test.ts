import { BLANK_TILE, createFakeTileSource } from '@/test/fakes/createFakeTileSource';
import { createFakeTileStore } from '@/test/fakes/createFakeTileStore';

import { createTileCache } from './createTileCache';
import { createTileLoader } from './createTileLoader';

const DAY_MS = 86_400_000;

/** Shows tile 5/8/8, with one file already in the cache. */
async function showTile({
  cachedKey = '5/8/8',
  cachedBytes = BLANK_TILE,
  ageMs = 0,
  isOffline = false,
}) {
  const source = createFakeTileSource();
  const store = createFakeTileStore();
  const onChange = jest.fn();
  source.connection = isOffline ? 'offline' : 'online';
  await store.writeTile(cachedKey, cachedBytes);
  jest.setSystemTime(Date.now() + ageMs);

  const loader = createTileLoader(createTileCache(source, store), onChange);
  loader.setVisibleTiles([{ z: 5, x: 8, y: 8 }]);
  await jest.advanceTimersByTimeAsync(100);
  return { source, store, loader, layer: onChange.mock.lastCall[0] };
}

it('does not request a tile that was cached seven days ago', async () => {
  const { source } = await showTile({ ageMs: 7 * DAY_MS });

  expect(source.requestCount).toBe(0);
});

it('shows an expired tile offline without reporting a failure', async () => {
  const { layer } = await showTile({ ageMs: 90 * DAY_MS, isOffline: true });

  expect(layer).toMatchObject({ images: [{ key: '5/8/8' }], hasFailure: false });
});

it('shows a cached ancestor offline and reports the failure', async () => {
  const { layer } = await showTile({ cachedKey: '2/1/1', isOffline: true });

  expect(layer).toMatchObject({ images: [{ key: '2/1/1' }], hasFailure: true });
});

it('replaces a corrupt cached tile', async () => {
  const { store } = await showTile({ cachedBytes: BLANK_TILE.slice(0, 30) });

  expect((await store.readTile('5/8/8'))?.bytes).toEqual(BLANK_TILE);
});

it('treats a corrupt cached tile as missing when offline', async () => {
  const { layer } = await showTile({ cachedBytes: BLANK_TILE.slice(0, 30), isOffline: true });

  expect(layer).toMatchObject({ images: [], hasFailure: true });
});

it('stops retrying a tile that is no longer visible', async () => {
  const { source, loader } = await showTile({ cachedKey: '0/0/0', isOffline: true });

  loader.setVisibleTiles([]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(source.requestCount).toBe(1);
});
