import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createExpoLocationProvider } from './createExpoLocationProvider';

jest.mock('expo-location');

const expoLocation = jest.mocked(Location);
const removeWatch = jest.fn();

async function subscribeToLocation(provider = createExpoLocationProvider()) {
  const listener = { onAccess: jest.fn(), onFix: jest.fn() };
  const unsubscribe = provider.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, unsubscribe };
}

function emitLocation(coordinateOverrides: object) {
  const [[, onLocation]] = expoLocation.watchPositionAsync.mock.calls;
  const coords = {
    latitude: 45,
    longitude: 15,
    accuracy: 4,
    altitude: 400,
    altitudeAccuracy: 9,
    heading: null,
    speed: null,
  };
  onLocation({
    coords: { ...coords, ...coordinateOverrides },
    timestamp: Date.now(),
    mocked: true,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  expoLocation.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

it('labels the altitude with the platform’s datum', async () => {
  const { onFix } = await subscribeToLocation();

  emitLocation({});

  expect(onFix.mock.lastCall).toMatchObject([
    { altitude: 400, altitudeDatum: Platform.select({ ios: 'msl', android: 'ellipsoid' }) },
  ]);
});

it.each([-1, 0])('converts an invalid accuracy of %i to null', async (accuracy) => {
  const { onFix } = await subscribeToLocation();

  emitLocation({ accuracy, altitudeAccuracy: accuracy });

  expect(onFix.mock.lastCall).toMatchObject([
    { accuracyM: null, altitude: null, altitudeDatum: null },
  ]);
});

it.each([
  [{ granted: false }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
])('reports the permission %j as %s', async (permission, expected) => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);

  const { onAccess } = await subscribeToLocation();

  expect(onAccess).toHaveBeenLastCalledWith(expected);
});

it('starts one watch after location services are turned on', async () => {
  expoLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  const { onAccess } = await subscribeToLocation();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onAccess.mock.calls.flat()).toEqual(['servicesOff', 'granted', 'granted']);
  expect(expoLocation.watchPositionAsync).toHaveBeenCalledTimes(1);
});

it('asks for permission once per launch', async () => {
  const provider = createExpoLocationProvider();

  await subscribeToLocation(provider);
  await subscribeToLocation(provider);

  expect(expoLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('removes the watch when unsubscribed', async () => {
  const { unsubscribe } = await subscribeToLocation();

  unsubscribe();

  expect(removeWatch).toHaveBeenCalledTimes(1);
});
