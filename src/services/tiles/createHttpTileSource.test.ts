import { fetch } from 'expo/fetch';

import { createHttpTileSource } from './createHttpTileSource';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

function fetchWithResponse(status: number, headers: Record<string, string> = {}) {
  jest.mocked(fetch).mockResolvedValue({
    status,
    headers: new Headers(headers),
    arrayBuffer: async () => new ArrayBuffer(1),
  });
  const source = createHttpTileSource({
    urlTemplate: 'https://tiles.example/{z}/{y}/{x}',
    attribution: '',
  });
  return source.fetchTile({ z: 3, x: 1, y: 2 }, new AbortController().signal);
}

it('requests the URL of the template with the app’s User-Agent', async () => {
  await fetchWithResponse(200);

  expect(jest.mocked(fetch).mock.lastCall).toMatchObject([
    'https://tiles.example/3/2/1',
    { headers: { 'User-Agent': expect.stringMatching(/^Dipmark\/\d/) } },
  ]);
});

it('rejects a status other than 200', async () => {
  await expect(fetchWithResponse(429)).rejects.toThrow('received 429');
});

it('rejects a response with an x-blocked header', async () => {
  await expect(fetchWithResponse(200, { 'x-blocked': 'Access denied' })).rejects.toThrow(
    'x-blocked',
  );
});
