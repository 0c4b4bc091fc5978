import { z } from 'zod';

import type { LocationFix } from '@/src/domain/coordinates/types';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/src/domain/settings/settings';

import type { KeyValueStore } from './KeyValueStore';

const SETTINGS_KEY = 'settings';
const LAST_FIX_KEY = 'lastFix';

const locationFixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  altitude: z.number().nullable(),
  altitudeDatum: z.enum(['msl', 'ellipsoid']).nullable(),
  accuracyM: z.number().nullable(),
  timestamp: z.number(),
});

/** Returns null when the value is missing, unreadable or does not match schema. */
async function readJson<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await store.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  return (await readJson(store, SETTINGS_KEY, settingsSchema)) ?? DEFAULT_SETTINGS;
}

export function saveSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

/** The last fix is kept across restarts for automatic declination. */
export function loadLastFix(store: KeyValueStore): Promise<LocationFix | null> {
  return readJson(store, LAST_FIX_KEY, locationFixSchema);
}

export function saveLastFix(store: KeyValueStore, fix: LocationFix): Promise<void> {
  return store.setItem(LAST_FIX_KEY, JSON.stringify(fix));
}
