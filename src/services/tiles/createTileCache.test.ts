import range from 'lodash/range';

import { BLANK_TILE, createFakeTileSource } from '@/test/fakes/createFakeTileSource';
import { createFakeTileStore } from '@/test/fakes/createFakeTileStore';

import { createTileCache } from './createTileCache';

const { signal } = new AbortController();

it('does not store a body that is not an image', async () => {
  const store = createFakeTileStore();
  const source = createFakeTileSource(async () => new TextEncoder().encode('<html>Sign in</html>'));

  await expect(
    createTileCache(source, store).downloadTile({ z: 3, x: 1, y: 2 }, signal),
  ).rejects.toThrow('not a complete PNG');

  expect(await store.listTiles()).toEqual([]);
});

it('evicts the oldest tiles to stay under the size limit', async () => {
  const store = createFakeTileStore();
  const cache = createTileCache(createFakeTileSource(), store, 3 * BLANK_TILE.length);

  for (const x of range(6)) {
    await cache.downloadTile({ z: 3, x, y: 0 }, signal);
    await jest.advanceTimersByTimeAsync(1);
  }

  expect(await store.listTiles()).toMatchObject([{ key: '3/4/0' }, { key: '3/5/0' }]);
});
