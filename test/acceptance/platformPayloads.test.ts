import { createExpoSensorSource } from '@/src/services/sensors/createExpoSensorSource';

import {
  emitPose,
  GIMBAL_LOCK_POSE,
  INCLINED_POSE,
  NAN_BETA_POSE,
} from '../fixtures/sensorPayloads';
import { advanceTime } from '../helpers/deviceState';
import { renderApp, SENSOR_STARTUP_MS, ZERO_DECLINATION } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

jest.mock('expo-sensors', () => jest.requireActual('../fakes/fakeExpoSensors'));

let payloadTimer: ReturnType<typeof setInterval>;

function renderWithPose(pose: typeof INCLINED_POSE) {
  payloadTimer = setInterval(() => emitPose(pose), 16);
  return renderApp({
    settings: ZERO_DECLINATION,
    services: { sensorSource: createExpoSensorSource() },
  });
}

afterEach(() => clearInterval(payloadTimer));

it('stores the plane and line of a payload that passes through the real adapter', async () => {
  const app = await renderWithPose(INCLINED_POSE);

  await pressButton('Capture');

  expect(app.readMeasurements()).toMatchObject([
    {
      strike: 125,
      dip: 30,
      dipDirection: 215,
      trend: 161,
      plunge: 18.7,
      azimuthRaw: 165,
      isLowAccuracy: 0,
    },
  ]);
});

it.each([
  ['gimbal lock', GIMBAL_LOCK_POSE, 35],
  ['a NaN beta', NAN_BETA_POSE, 30],
])('stores the heading of a level sight with %s', async (_name, pose, horizontalAngle) => {
  const app = await renderWithPose(pose);
  await openTab('Theodolite');
  await advanceTime(SENSOR_STARTUP_MS);

  await pressButton('Capture');

  expect(app.readShots()).toMatchObject([{ horizontalAngle, verticalAngle: 0 }]);
});
