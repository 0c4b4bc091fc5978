import { useStore } from 'jotai';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';

import {
  addFixAtom,
  locationAccessAtom,
  recentFixAtom,
  refreshFixAgeAtom,
} from '@/src/atoms/location';
import { createFailureLogger } from '@/src/services/createFailureLogger';
import { saveLastFix } from '@/src/services/settings/settingsStorage';

import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

const AGE_REFRESH_INTERVAL_MS = 1000;
const PERSIST_INTERVAL_MS = 60_000;

/** Feeds the location atoms while the app is active. */
export function useLocationTracking(): void {
  const { locationProvider, keyValueStore } = useServices();
  const store = useStore();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isAppActive) return;

    const persistRecentFix = throttle(() => {
      const fix = store.get(recentFixAtom);
      if (!fix) return;
      saveLastFix(keyValueStore, fix).catch(createFailureLogger('Failed to store the last fix'));
    }, PERSIST_INTERVAL_MS);

    store.set(refreshFixAgeAtom);
    const timer = setInterval(() => store.set(refreshFixAgeAtom), AGE_REFRESH_INTERVAL_MS);
    const unsubscribe = locationProvider.subscribe({
      onAccess: (access) => store.set(locationAccessAtom, access),
      onFix(fix) {
        store.set(addFixAtom, fix);
        persistRecentFix();
      },
    });

    return () => {
      unsubscribe();
      clearInterval(timer);
      persistRecentFix.flush();
    };
  }, [isAppActive, keyValueStore, locationProvider, store]);
}
