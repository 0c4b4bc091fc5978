import * as Location from 'expo-location';
import once from 'lodash/once';
import { Linking, Platform } from 'react-native';

import type { LocationFix } from '@/src/domain/coordinates/types';

import { createFailureLogger } from '../createFailureLogger';
import { createSubscriptionGroup, type Subscription } from '../createSubscriptionGroup';
import {
  canReceiveFixes,
  type LocationAccess,
  type LocationListener,
  type LocationProvider,
} from './LocationProvider';

/** Android reports no event when location services are switched in the quick settings. */
const ACCESS_POLL_INTERVAL_MS = 5000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance suppresses updates while the user stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

const logFailure = createFailureLogger('Failed to query expo-location');

/** An invalid accuracy is negative on iOS and 0 on Android. */
function isValidAccuracy(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > 0;
}

/** Mocked locations are accepted, because external GNSS receivers deliver their fixes that way. */
function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const altitude = isValidAccuracy(coords.altitudeAccuracy) ? coords.altitude : null;
  const platformDatum = Platform.OS === 'ios' ? 'msl' : 'ellipsoid';

  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altitude,
    altitudeDatum: altitude === null ? null : platformDatum,
    accuracyM: isValidAccuracy(coords.accuracy) ? coords.accuracy : null,
    // Satellite time can be ahead of the device clock, and the fix must still expire.
    timestamp: Math.min(timestamp, Date.now()),
  };
}

async function readAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

function watchFixes(onFix: LocationListener['onFix'], onError: () => void): Subscription {
  const subscriptions = createSubscriptionGroup();

  function emitFix(location: Location.LocationObject | null): void {
    if (location) onFix(convertToFix(location));
  }

  Location.watchPositionAsync(WATCH_OPTIONS, emitFix, onError).then(subscriptions.add, onError);
  Location.getLastKnownPositionAsync().then(emitFix, logFailure);
  return subscriptions;
}

export function createExpoLocationProvider(): LocationProvider {
  // The system dialog backgrounds the app, which subscribes again on resume. Ask once per launch.
  const requestPermission = once(Location.requestForegroundPermissionsAsync);

  function subscribe({ onAccess, onFix }: LocationListener): () => void {
    let watch: Subscription | null = null;
    let isStopped = false;

    function stopWatch(): void {
      watch?.remove();
      watch = null;
    }

    /** Also restarts a watch that has failed. */
    async function refreshAccess(): Promise<void> {
      await requestPermission().catch(logFailure);
      const access = await readAccess();
      if (isStopped) return;

      onAccess(access);
      if (canReceiveFixes(access)) watch ??= watchFixes(onFix, stopWatch);
      else stopWatch();
    }

    refreshAccess().catch(logFailure);
    const timer = setInterval(() => refreshAccess().catch(logFailure), ACCESS_POLL_INTERVAL_MS);

    return () => {
      isStopped = true;
      clearInterval(timer);
      stopWatch();
    };
  }

  return {
    subscribe,
    openSystemSettings: (access) =>
      access === 'servicesOff' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
