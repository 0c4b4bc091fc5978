import { screen } from '@testing-library/react-native';

import { advanceTime } from '../helpers/deviceState';
import { renderApp } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

async function armHandsFree() {
  const app = await renderApp();
  await pressButton('Hands-free capture');

  async function rotateDevice(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
      app.sensorSource.pose.strike += 5;
      await advanceTime(500);
    }
  }
  return { ...app, rotateDevice };
}

it('saves nothing in the 3 s for positioning and the 1 s of steadiness', async () => {
  const app = await armHandsFree();

  await advanceTime(3600);

  expect(app.readMeasurements()).toEqual([]);
});

it('saves exactly one record, with sound', async () => {
  const app = await armHandsFree();

  await advanceTime(10_000);

  expect(app.readMeasurements()).toMatchObject([{ dip: 30 }]);
  expect(app.captureSound.play).toHaveBeenCalledTimes(1);
});

it('waits until the device stops moving', async () => {
  const app = await armHandsFree();

  await app.rotateDevice(6000);
  expect(app.readMeasurements()).toEqual([]);

  await advanceTime(1000);
  expect(app.readMeasurements()).toMatchObject([{ strike: 109.9, isLowAccuracy: 0 }]);
});

it('ends with a message after 30 s of movement', async () => {
  const app = await armHandsFree();

  await app.rotateDevice(30_000);
  await advanceTime(2000);

  expect(screen.getByText(/was not steady in 30 s/)).toBeOnTheScreen();
  expect(app.readMeasurements()).toEqual([]);
});

it('can be cancelled', async () => {
  const app = await armHandsFree();

  await pressButton('Cancel');
  await advanceTime(5000);

  expect(app.readMeasurements()).toEqual([]);
});

it('ends on leaving the tab', async () => {
  const app = await armHandsFree();

  await openTab('Projects');
  await openTab('Compass');
  await advanceTime(6000);

  expect(app.readMeasurements()).toEqual([]);
});
