import type { KeyValueStore } from '@/src/services/settings/KeyValueStore';

export function createFakeKeyValueStore(items: Record<string, string> = {}): KeyValueStore {
  return {
    getItem: async (key) => items[key] ?? null,
    async setItem(key, value) {
      items[key] = value;
    },
  };
}
