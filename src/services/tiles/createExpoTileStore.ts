import { Directory, File, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';

import { pngBase64 as gridPngBase64 } from '@/assets/grid-tile.json';

import { waitForNextFrame } from '../display/waitForNextFrame';
import type { TileFile, TileStore } from './TileStore';

function describeFile(key: string, file: File): TileFile {
  return { key, uri: file.uri, byteCount: file.size, modifiedAt: file.lastModified ?? 0 };
}

async function listFiles(directory: Directory, keyPrefix: string): Promise<TileFile[]> {
  // Listing is synchronous, so it reads one directory a frame.
  await waitForNextFrame();
  const files: TileFile[] = [];
  for (const entry of directory.list()) {
    const key = keyPrefix + entry.name;
    if (entry instanceof File) files.push(describeFile(key, entry));
    else files.push(...(await listFiles(entry, `${key}/`)));
  }
  return files;
}

/** Native maps need the grid as a file, and Android packs bundled images into resources. */
function writeGridTile(): string {
  const file = new File(Paths.cache, 'grid-tile.png');
  try {
    file.create({ overwrite: true });
    file.write(gridPngBase64, { encoding: 'base64' });
  } catch (error) {
    console.warn('Failed to write the grid tile', error);
  }
  return file.uri;
}

export function createExpoTileStore(): TileStore {
  // In the documents directory, tiles would use up Android's 25 MB backup quota for the database.
  const directory = new Directory(Paths.cache, 'tiles');

  return {
    directoryUri: directory.uri.replace(/\/$/, ''),
    gridTileUri: writeGridTile(),

    async readTile(key) {
      const file = new File(directory, key);
      return file.exists ? { file: describeFile(key, file), bytes: await file.bytes() } : null;
    },

    async writeTile(key, bytes) {
      // The native map reads the directory at any time, and must never see a partial file.
      const temporaryFile = new File(directory, uniqueId(`${key}.partial`));
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(bytes);
      const file = new File(directory, key);
      await temporaryFile.move(file, { overwrite: true });
      return describeFile(key, file);
    },

    async deleteTile(key) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    },

    listTiles: () => listFiles(directory, ''),
  };
}
