import { useStore } from 'jotai';

import { settingsAtom } from '@/src/atoms/settings';
import type { Settings } from '@/src/domain/settings/settings';
import { saveSettings } from '@/src/services/settings/settingsStorage';

import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that applies changes at once and stores them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { keyValueStore } = useServices();
  const store = useStore();
  const { runWithErrorToast } = useToast();

  return (changes) => {
    const settings = { ...store.get(settingsAtom), ...changes };
    store.set(settingsAtom, settings);
    void runWithErrorToast('Couldn’t store this setting. It will reset when Dipmark closes.', () =>
      saveSettings(keyValueStore, settings),
    );
  };
}
