import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import type { SensorReading } from '@/src/domain/capture/sensorReading';
import {
  computeLineOrientation,
  computePlaneOrientation,
} from '@/src/domain/orientation/deviceOrientation';
import { Accelerometer, DeviceMotion, Magnetometer } from '@/test/fakes/fakeExpoSensors';
import { emitPose, INCLINED_POSE } from '@/test/fixtures/sensorPayloads';
import { createApproximateMatchers } from '@/test/helpers/angleAssertions';
import { PHONE_WINDOW, setWindowSize, TABLET_WINDOW } from '@/test/helpers/deviceState';

import { createExpoSensorSource } from './createExpoSensorSource';

jest.mock('expo-sensors', () => jest.requireActual('@/test/fakes/fakeExpoSensors'));
jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));

let unsubscribe: () => void;

async function collectReadings() {
  const readings: SensorReading[] = [];
  unsubscribe = createExpoSensorSource().subscribe({
    onReading: (reading) => readings.push(reading),
    getExpectedIntensityUt: () => 50,
  });
  await jest.advanceTimersByTimeAsync(16);
  return readings;
}

beforeEach(() => {
  setWindowSize(PHONE_WINDOW);
  jest.mocked(watchHeadingAsync).mockRejectedValue(new Error('Simulated missing permission'));
  jest.mocked(getOrientationAsync).mockResolvedValue(Orientation.PORTRAIT_UP);
});

afterEach(() => unsubscribe());

it('ignores a repeated sample', async () => {
  const readings = await collectReadings();

  emitPose(INCLINED_POSE);
  emitPose(INCLINED_POSE);

  expect(readings).toHaveLength(1);
});

it.each([
  ['no rotation', undefined],
  ['a NaN alpha', { alpha: NaN, beta: 0, gamma: 0, timestamp: 1 }],
])('ignores a payload with %s', async (_name, rotation) => {
  const readings = await collectReadings();

  emitPose(INCLINED_POSE, { rotation });

  expect(readings).toEqual([]);
});

it('emits nothing without a magnetometer', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
  const readings = await collectReadings();

  emitPose(INCLINED_POSE);

  expect(readings).toEqual([]);
});

it('leaves no listener when it is stopped during its asynchronous start', async () => {
  const pendingReadings = collectReadings();

  unsubscribe();
  await pendingReadings;

  expect(
    [Accelerometer, DeviceMotion, Magnetometer].map((sensor) => sensor.getListenerCount()),
  ).toEqual([0, 0, 0]);
});

it('reports high accuracy when the system heading is unavailable', async () => {
  const readings = await collectReadings();

  emitPose(INCLINED_POSE);

  expect(readings[0].headingAccuracy).toBe('high');
});

it('uses the system heading accuracy on iOS only', async () => {
  jest.mocked(watchHeadingAsync).mockImplementation(async (onHeading) => {
    onHeading({ accuracy: 1, magHeading: 0, trueHeading: 0 });
    return { remove: jest.fn() };
  });
  const readings = await collectReadings();

  emitPose(INCLINED_POSE);

  expect(readings[0].headingAccuracy).toBe(Platform.select({ ios: 'low', android: 'high' }));
});

it('keeps the physical long axis when the interface is in landscape', async () => {
  setWindowSize(TABLET_WINDOW);
  jest.mocked(getOrientationAsync).mockResolvedValue(Orientation.LANDSCAPE_LEFT);
  const readings = await collectReadings();

  emitPose(INCLINED_POSE, { orientation: -90 });

  expect(readings[0].interfaceRotationDeg).toBe(270);
  expect(computeLineOrientation(readings[0].matrix, 0).trend).toBeCloseTo(161.005);
});

if (Platform.OS === 'android') {
  it('measures from the accelerometer and magnetometer without a gyroscope', async () => {
    DeviceMotion.isAvailableAsync.mockResolvedValueOnce(false);
    const readings = await collectReadings();

    emitPose(INCLINED_POSE, { rotation: undefined });

    expect(computePlaneOrientation(readings[0].matrix, 0)).toMatchObject(
      createApproximateMatchers({ strike: 125, dip: 30 }),
    );
  });

  it.each([
    [0, TABLET_WINDOW, 270],
    [90, { width: 820, height: 1180 }, 0],
  ])(
    'takes x as the long axis of a landscape tablet at display rotation %i',
    async (orientation, size, expectedRotationDeg) => {
      setWindowSize(size);
      const readings = await collectReadings();

      emitPose(INCLINED_POSE, { orientation });

      expect(readings[0].interfaceRotationDeg).toBe(expectedRotationDeg);
      expect(computeLineOrientation(readings[0].matrix, 0)).toEqual(
        createApproximateMatchers({ trend: 259.095, plunge: 22.521 }),
      );
    },
  );
}
