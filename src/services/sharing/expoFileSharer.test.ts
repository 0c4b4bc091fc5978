import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileSharer } from './expoFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareChunks(chunks: string[]) {
  await expoFileSharer.shareFile({
    fileName: 'Pit #3 50%.csv',
    mimeType: 'text/csv',
    encoding: 'utf8',
    chunks,
  });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall ?? [''];
  return { uri, options };
}

it('shares an encoded file URI with its MIME type', async () => {
  expect(await shareChunks(['a'])).toMatchObject({
    uri: expect.stringMatching(/\/exports\/Pit%20%233%2050%25\.csv$/),
    options: { mimeType: 'text/csv' },
  });
});

it('replaces an earlier export of the same name', async () => {
  await shareChunks(['old']);

  const { uri } = await shareChunks(['header,', 'row']);

  expect(await new File(uri).text()).toBe('header,row');
});
