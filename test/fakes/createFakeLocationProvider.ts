import type { LocationFix } from '@/src/domain/coordinates/types';
import {
  canReceiveFixes,
  type LocationAccess,
  type LocationProvider,
} from '@/src/services/location/LocationProvider';

const FIX_INTERVAL_MS = 1000;

/** Without a timestamp, each emitted fix has the current time. */
type FakeFix = Omit<LocationFix, 'timestamp'> & { timestamp?: number };

/** In UTM, 33T 512345E 5043196N. */
export const DEFAULT_FIX: FakeFix = {
  lat: 45.542188,
  lon: 15.158126,
  altitude: 412,
  altitudeDatum: 'msl',
  accuracyM: 4,
};

interface FakeLocationProvider extends LocationProvider {
  access: LocationAccess;
  fix: FakeFix | null;
  settingsOpenCount: number;
}

/** Reports its fields on subscription and then once a second. They can be changed at any time. */
export function createFakeLocationProvider(): FakeLocationProvider {
  const provider: FakeLocationProvider = {
    access: 'granted',
    fix: DEFAULT_FIX,
    settingsOpenCount: 0,

    subscribe({ onAccess, onFix }) {
      function reportState(): void {
        const { access, fix } = provider;
        onAccess(access);
        if (canReceiveFixes(access) && fix) onFix({ timestamp: Date.now(), ...fix });
      }

      reportState();
      const timer = setInterval(reportState, FIX_INTERVAL_MS);
      return () => clearInterval(timer);
    },

    async openSystemSettings() {
      provider.settingsOpenCount += 1;
    },
  };
  return provider;
}
