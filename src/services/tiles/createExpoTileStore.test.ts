import { BLANK_TILE } from '@/test/fakes/createFakeTileSource';

import { createExpoTileStore } from './createExpoTileStore';

it('writes a tile at {z}/{x}/{y} with no extension', async () => {
  const store = createExpoTileStore();

  const { uri } = await store.writeTile('3/1/2', BLANK_TILE);

  expect(uri).toBe(`${store.directoryUri}/3/1/2`);
});

it('reads a tile that an earlier launch wrote', async () => {
  await createExpoTileStore().writeTile('3/1/2', BLANK_TILE);

  expect((await createExpoTileStore().readTile('3/1/2'))?.bytes).toEqual(BLANK_TILE);
});

it('lists a written tile and no temporary file', async () => {
  const store = createExpoTileStore();
  await store.writeTile('3/1/2', BLANK_TILE);

  const pendingFiles = store.listTiles();
  await jest.advanceTimersByTimeAsync(100);

  expect(await pendingFiles).toMatchObject([{ key: '3/1/2', byteCount: BLANK_TILE.length }]);
});
