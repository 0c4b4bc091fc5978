import { screen } from '@testing-library/react-native';

import { createSampleShot } from '@/dev/samples/sampleDrafts';

import { advanceTime } from '../helpers/deviceState';
import { renderApp, SENSOR_STARTUP_MS } from '../helpers/renderApp';
import { openTab, pressButton, typeText } from '../helpers/userActions';

async function openTheodolite(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Theodolite');
  await advanceTime(SENSOR_STARTUP_MS);
  return app;
}

it('creates "Project 1" on the first shot', async () => {
  const app = await openTheodolite();

  await pressButton('Capture');

  expect(app.readProjects()).toMatchObject([{ name: 'Project 1' }]);
});

it('keeps the station between shots', async () => {
  const app = await openTheodolite();
  typeText('Station', 'A');

  await pressButton('Capture');
  await pressButton('Capture');

  expect(app.readShots()).toMatchObject([{ station: 'A' }, { station: 'A' }]);
});

it('moves to the last target in one tap', async () => {
  const app = await openTheodolite();
  typeText('Target', 'B');
  await pressButton('Capture');

  await pressButton('Next station');
  await pressButton('Capture');

  expect(app.readShots()).toMatchObject([
    { station: '1', target: 'B' },
    { station: 'B', target: '' },
  ]);
});

it('continues from the station of the last stored shot', async () => {
  await openTheodolite({ records: [createSampleShot({ station: 'ST4' })] });

  expect(screen.getByLabelText('Station')).toHaveDisplayValue('ST4');
});

it('requires a station', async () => {
  const app = await openTheodolite();
  typeText('Station', '  ');

  await pressButton('Capture');

  expect(screen.getByText('Enter a station')).toBeOnTheScreen();
  expect(app.readShots()).toEqual([]);
});

it('removes a shot on Undo', async () => {
  const app = await openTheodolite();
  await pressButton('Capture');

  await pressButton('Undo');

  expect(app.readShots()).toEqual([]);
});

it('asks to hold the device upright near the nadir', async () => {
  await openTheodolite({ sensor: { pose: { strike: 0, dip: 3, rake: 0 } } });

  expect(screen.getByText('Hold the device upright')).toBeOnTheScreen();
});
