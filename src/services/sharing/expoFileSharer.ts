import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './FileSharer';

export const expoFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, encoding, chunks }) {
    // The file is left in the cache: the receiving app may read it after shareAsync resolves.
    const file = new File(Paths.cache, 'exports', fileName);
    file.create({ intermediates: true, overwrite: true });
    for (const chunk of chunks) file.write(chunk, { encoding, append: true });
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
