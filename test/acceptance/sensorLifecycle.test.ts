import { screen } from '@testing-library/react-native';

import * as captureLayout from '@/src/components/capture/CaptureLayout';
import * as compassReadouts from '@/src/components/compass/CompassReadouts';
import * as dialCard from '@/src/components/compass/DialCard';

import { advanceTime, setAppState } from '../helpers/deviceState';
import { renderApp, ZERO_DECLINATION } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

it('stops the sensors and releases the wake lock on another tab', async () => {
  const app = await renderApp();

  await openTab('Projects');

  expect(app.sensorSource.subscriberCount).toBe(0);
  expect(app.display.releaseWakeLock).toHaveBeenCalledTimes(1);
});

it('stops the sensors in the background', async () => {
  const app = await renderApp();

  setAppState('background');

  expect(app.sensorSource.subscriberCount).toBe(0);
});

it('does not use the samples of the 0.5 s after a resume', async () => {
  const app = await renderApp({ settings: ZERO_DECLINATION });
  setAppState('background');
  setAppState('active');

  await pressButton('Capture');
  await advanceTime(199);
  app.sensorSource.pose = { strike: 200, dip: 70, rake: 90 };
  await advanceTime(700);

  expect(app.readMeasurements()).toMatchObject([
    { strike: 200, dip: 70, rmsDeviationDeg: 0, isLowAccuracy: 0 },
  ]);
});

it('saves nothing and says why when the sensors stop mid-use', async () => {
  const app = await renderApp();
  app.sensorSource.isEmitting = false;
  await advanceTime(600);

  await pressButton('Capture');
  await advanceTime(1500);

  expect(app.readMeasurements()).toEqual([]);
  expect(screen.getByText('Nothing saved. The motion sensors gave no reading.')).toBeOnTheScreen();
});

it('disables Capture with an explanation after 2 s without a sample', async () => {
  await renderApp({ sensor: { isEmitting: false }, elapsedMs: 2300 });

  expect(screen.getByRole('button', { name: 'Capture' })).toBeDisabled();
  expect(screen.getByText('Motion sensors unavailable')).toBeOnTheScreen();
});

it('enables Capture when samples return', async () => {
  const app = await renderApp({ sensor: { isEmitting: false }, elapsedMs: 2300 });

  app.sensorSource.isEmitting = true;
  await advanceTime(200);

  expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
});

it('renders only the readouts, ten times, for a second of samples at 60 Hz', async () => {
  const spies = [
    jest.spyOn(compassReadouts, 'CompassReadouts'),
    jest.spyOn(captureLayout, 'CaptureLayout'),
    jest.spyOn(dialCard, 'DialCard'),
  ];
  await renderApp({ sensor: { noiseDeg: 1 } });
  spies.forEach((spy) => spy.mockClear());

  for (let step = 0; step < 200; step++) await advanceTime(5);

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([10, 0, 0]);
});
