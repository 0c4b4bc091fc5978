import { screen } from '@testing-library/react-native';

import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';

import { createFakeKeyValueStore } from '../fakes/createFakeKeyValueStore';
import { advanceTime } from '../helpers/deviceState';
import { renderApp, ZERO_DECLINATION } from '../helpers/renderApp';
import { silenceConsole } from '../helpers/silenceConsole';
import {
  openActiveProject,
  openNewestRecord,
  openTab,
  pressButton,
  typeText,
} from '../helpers/userActions';

const records = [createSampleMeasurement()];

silenceConsole('warn');

describe('a write that fails', () => {
  async function captureOnFullDisk() {
    const app = await renderApp({ settings: ZERO_DECLINATION });
    app.connection.failingSqlPattern = /INTO measurements/;
    await pressButton('Capture');
    return app;
  }

  it('is reported, with no sound and no partial data', async () => {
    const app = await captureOnFullDisk();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(app.captureSound.play).not.toHaveBeenCalled();
    expect(app.readProjects()).toEqual([]);
  });

  it('keeps every reading for Retry', async () => {
    const app = await captureOnFullDisk();
    app.sensorSource.pose = { strike: 200, dip: 70, rake: 90 };
    await advanceTime(1000);
    await pressButton('Capture');
    await pressButton('Retry');
    app.connection.failingSqlPattern = null;

    await pressButton('Retry');

    expect(app.readMeasurements()).toMatchObject([{ strike: 45 }, { strike: 200 }]);
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('can be discarded after confirmation', async () => {
    await captureOnFullDisk();
    await pressButton('Discard unsaved readings');

    await pressButton('Discard');

    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('keeps the Edit form open with its text', async () => {
    const app = await renderApp({ records });
    await openNewestRecord();
    typeText('Notes', 'Ripple marks');
    app.connection.failingSqlPattern = /INTO measurements/;

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ripple marks');
  });
});

describe('a database that does not open', () => {
  it('opens with its records after Retry', async () => {
    const app = await renderApp({ records });
    app.connection.failingSqlPattern = /user_version/;
    await app.restartApp();
    expect(screen.getByText('Couldn’t open your records')).toBeOnTheScreen();
    app.connection.failingSqlPattern = null;

    await pressButton('Retry');
    await openActiveProject();

    expect(screen.getByText('045/30')).toBeOnTheScreen();
  });

  it('asks for an update, and keeps the records, when its version is newer', async () => {
    const app = await renderApp({ records });
    app.connection.sqlite.pragma('user_version = 99');

    await app.restartApp();

    expect(screen.getByText(/newer version of Dipmark/)).toBeOnTheScreen();
    expect(app.readMeasurements()).toHaveLength(1);
  });
});

it('loads the records on Retry after a read fails', async () => {
  const app = await renderApp({ records });
  app.connection.failingSqlPattern = /FROM measurements/;
  await openTab('Stereonet');
  app.connection.failingSqlPattern = null;

  await pressButton('Retry');

  expect(screen.getByLabelText('Stereonet of 1 plane and 0 lines')).toBeOnTheScreen();
});

it('captures with the defaults when the stored settings are corrupt', async () => {
  const keyValueStore = createFakeKeyValueStore({ settings: '{"northRef', lastFix: '[1]' });
  const app = await renderApp({ services: { keyValueStore } });

  await pressButton('Capture');

  expect(app.readMeasurements()).toMatchObject([{ kind: 'both', northRef: 'true' }]);
});

it('confirms a capture when the sound fails', async () => {
  const app = await renderApp();
  app.captureSound.play.mockRejectedValue(new Error('Simulated audio failure'));

  await pressButton('Capture');

  expect(screen.getByText(/^Saved /)).toBeOnTheScreen();
});

it('reports a CSV share that fails', async () => {
  const app = await renderApp({ records });
  app.fileSharer.shareFile.mockRejectedValue(new Error('Simulated share failure'));
  await openActiveProject();

  await pressButton('Export');

  expect(screen.getByText(/^Couldn’t export/)).toBeOnTheScreen();
});

it('reports an image export that fails', async () => {
  const app = await renderApp({ records });
  app.viewRasterizer.capturePng.mockRejectedValue(new Error('Simulated snapshot failure'));
  await openTab('Stereonet');

  await pressButton('Export image');

  expect(screen.getByText(/^Couldn’t export the image/)).toBeOnTheScreen();
});

it('keeps a record after a restart during its Undo toast', async () => {
  const app = await renderApp();
  await pressButton('Capture');

  await app.restartApp();
  await openActiveProject();

  expect(screen.getByText('050/30')).toBeOnTheScreen();
});

describe('a render error', () => {
  silenceConsole('error');

  it('shows an error screen, from which Retry returns to Compass', async () => {
    function FailingSurface(): never {
      throw new Error('Simulated render failure');
    }
    await renderApp({ services: { MapSurface: FailingSurface } });
    await openTab('Map');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen();
  });
});
