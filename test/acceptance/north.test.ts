import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderApp } from '../helpers/renderApp';
import { silenceConsole } from '../helpers/silenceConsole';
import { pressButton, selectOption, typeText } from '../helpers/userActions';

const HOUR_MS = 3_600_000;

it('agrees on the dial, the readouts and the record with manual declination +12°', async () => {
  const app = await renderApp({ settings: { declinationMode: 'manual', declinationDeg: 12 } });

  await pressButton('Capture');

  const card = screen.getByTestId('dial-card', { includeHiddenElements: true });
  expect(parseFloat(getAnimatedStyle(card).transform[0].rotate)).toBeCloseTo(-109);
  expect(screen.getByText('109°')).toBeOnTheScreen();
  expect(screen.getByText('057/30')).toBeOnTheScreen();
  expect(app.readMeasurements()).toMatchObject([
    { strike: 57, trend: 104.9, azimuthRaw: 97, declinationApplied: 12, northRef: 'true' },
  ]);
});

it('applies no declination with a magnetic north reference', async () => {
  const app = await renderApp({ settings: { northRef: 'magnetic' } });

  await pressButton('Capture');

  expect(app.readMeasurements()).toMatchObject([
    { strike: 45, declinationApplied: 0, northRef: 'magnetic' },
  ]);
});

it('records magnetic north when automatic declination has never had a position', async () => {
  const app = await renderApp({ location: { fix: null } });

  await pressButton('Capture');

  expect(screen.getByText('Magnetic N')).toBeOnTheScreen();
  expect(app.readMeasurements()).toMatchObject([{ declinationApplied: 0, northRef: 'magnetic' }]);
});

it('links "Magnetic N" to the declination setting', async () => {
  await renderApp({ location: { fix: null } });

  await pressButton(/^Magnetic N/);

  expect(screen.getByText(/Choose Manual to enter it/)).toBeOnTheScreen();
});

it.each([
  [23, 'true'],
  [25, 'magnetic'],
])('after a restart %i hours from the last fix, records %s north', async (hourCount, northRef) => {
  const app = await renderApp();
  app.locationProvider.fix = null;
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await app.restartApp();

  await pressButton('Capture');

  expect(app.readMeasurements()).toMatchObject([{ northRef, lat: null }]);
});

describe('manual declination', () => {
  async function openManualDeclination() {
    await renderApp();
    await pressButton('Settings');
    await selectOption('Manual');
  }

  it('starts from the model’s value', async () => {
    await openManualDeclination();

    expect(screen.getByLabelText('Declination')).toHaveDisplayValue('4.9');
  });

  it('accepts a west declination from a keypad without a minus key', async () => {
    await openManualDeclination();

    typeText('Declination', '12,5');
    await pressButton('Change sign');

    expect(screen.getByText('12.5° W')).toBeOnTheScreen();
  });

  it('does not keep a prefix of an out-of-range value', async () => {
    await openManualDeclination();

    ['1', '12', '120'].forEach((text) => typeText('Declination', text));

    expect(screen.getByText('Declination must be between −90 and 90')).toBeOnTheScreen();
    expect(screen.getByText('4.9° E')).toBeOnTheScreen();
  });
});

describe('after the magnetic model has expired', () => {
  silenceConsole('error');
  beforeEach(() => jest.setSystemTime(new Date('2030-06-01')));

  it('still captures from true north', async () => {
    const app = await renderApp();

    await pressButton('Capture');

    expect(app.readMeasurements()).toMatchObject([{ northRef: 'true' }]);
  });

  it('says so in Settings', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByText(/magnetic model has expired/)).toBeOnTheScreen();
  });
});
