import { screen } from '@testing-library/react-native';

import { DEFAULT_FIX } from '../fakes/createFakeLocationProvider';
import { advanceTime, setAppState } from '../helpers/deviceState';
import { renderApp } from '../helpers/renderApp';
import { openNewestRecord, pressButton, selectOption, typeText } from '../helpers/userActions';

it('does not store a 12-hour-old fix as the location', async () => {
  const fix = { ...DEFAULT_FIX, timestamp: Date.now() - 12 * 3_600_000 };
  const app = await renderApp({ location: { fix } });

  await pressButton('Capture');

  expect(screen.getByText('no location')).toBeOnTheScreen();
  expect(app.readMeasurements()).toMatchObject([{ lat: null, lon: null, northRef: 'true' }]);
});

it('stores no location after permission was revoked in the background', async () => {
  const app = await renderApp();
  setAppState('background');
  app.locationProvider.access = 'denied';
  setAppState('active');

  await pressButton('Capture');
  await advanceTime(1000);

  expect(app.readMeasurements()).toMatchObject([{ lat: null, dip: 30 }]);
});

describe('a late fix', () => {
  async function captureBeforeFix(fix: typeof DEFAULT_FIX | null = null) {
    const app = await renderApp({ location: { fix } });
    await pressButton('Capture');

    async function deliverFix() {
      app.locationProvider.fix = DEFAULT_FIX;
      await advanceTime(1100);
    }
    return { ...app, deliverFix };
  }

  it('adds the location and the declination 5 s after the capture, without marking an edit', async () => {
    const app = await captureBeforeFix();
    await advanceTime(5000);

    await app.deliverFix();

    expect(app.readMeasurements()).toMatchObject([
      { lat: 45.542188, strike: 49.9, northRef: 'true', declinationApplied: 4.9, editedAt: null },
    ]);
  });

  it('replaces an approximate location', async () => {
    const app = await captureBeforeFix({ ...DEFAULT_FIX, lat: 45.5, accuracyM: 2000 });

    await app.deliverFix();

    expect(app.readMeasurements()).toMatchObject([{ lat: 45.542188, accuracyM: 4 }]);
  });

  it('does not replace a precise location', async () => {
    const app = await captureBeforeFix({ ...DEFAULT_FIX, lat: 45.5, accuracyM: 8 });

    await app.deliverFix();

    expect(app.readMeasurements()).toMatchObject([{ lat: 45.5, accuracyM: 8 }]);
  });

  it('is ignored more than 30 s after the capture', async () => {
    const app = await captureBeforeFix();
    jest.setSystemTime(Date.now() + 31_000);

    await app.deliverFix();

    expect(app.readMeasurements()).toMatchObject([{ lat: null }]);
  });

  it('does not restore a record that was undone', async () => {
    const app = await captureBeforeFix();
    await pressButton('Undo');

    await app.deliverFix();

    expect(app.readMeasurements()).toEqual([]);
  });

  it('leaves an edited record unchanged', async () => {
    const app = await captureBeforeFix();
    await openNewestRecord();
    typeText('Strike', '50');
    await pressButton('Save');

    await app.deliverFix();

    expect(app.readMeasurements()).toMatchObject([{ strike: 50, lat: null, northRef: 'magnetic' }]);
  });

  it('is not overwritten by a form that was open when it arrived', async () => {
    const app = await captureBeforeFix();
    await openNewestRecord();
    await app.deliverFix();

    typeText('Label', 'S1');
    await pressButton('Save');

    expect(app.readMeasurements()).toMatchObject([{ label: 'S1', strike: 49.9, northRef: 'true' }]);
  });
});

describe('the location row', () => {
  it.each([
    [{ fix: null }, 'Searching for a fix…'],
    [{ access: 'denied' }, 'Location access is denied'],
    [{ access: 'servicesOff' }, 'Location services are off'],
    [{ fix: { ...DEFAULT_FIX, accuracyM: 101 } }, 'Approximate location'],
  ] as const)('names the state %j', async (location, expectedText) => {
    await renderApp({ location });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the system settings when permission is denied', async () => {
    const app = await renderApp({ location: { access: 'denied' } });

    await pressButton('Open settings');

    expect(app.locationProvider.settingsOpenCount).toBe(1);
  });

  it.each(['33T 512345E 5043196N', 'Northern', '412 m above sea level'])(
    'opens a sheet with "%s"',
    async (text) => {
      await renderApp();

      await pressButton(/45.542188° N/);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('switches the format from its sheet', async () => {
    await renderApp();
    await pressButton(/45.542188° N/);

    await selectOption('UTM');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /33T 512345E 5043196N/ })).toBeOnTheScreen();
  });
});
