import { fetch } from 'expo/fetch';

import { APP_VERSION } from '@/src/constants/app';

import type { TileSource } from './TileSource';

interface HttpTileOptions {
  /** Contains {z}, {x} and {y}. */
  urlTemplate: string;
  attribution: string;
}

export function createHttpTileSource({ urlTemplate, attribution }: HttpTileOptions): TileSource {
  return {
    attribution,

    async fetchTile(tile, signal) {
      const url = urlTemplate.replace(/\{([zxy])\}/g, (_, name: keyof typeof tile) =>
        String(tile[name]),
      );
      // OpenStreetMap requires a User-Agent that names the app.
      const headers = { 'User-Agent': `Dipmark/${APP_VERSION}` };
      const response = await fetch(url, { headers, signal });

      if (response.status !== 200)
        throw new Error(`status must be 200, received ${response.status}`);
      // A blocked client receives a valid image that shows an error message.
      if (response.headers.has('x-blocked')) throw new Error('response has an x-blocked header');
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
