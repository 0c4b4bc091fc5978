import { screen } from '@testing-library/react-native';

import type { Settings } from '@/src/domain/settings/settings';

import { renderApp } from '../helpers/renderApp';
import {
  openActiveProject,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '../helpers/userActions';

async function openAddReading(settings: Partial<Settings> = {}) {
  const app = await renderApp({ records: [], settings: { measurementKind: 'plane', ...settings } });
  await openActiveProject();
  await pressButton('Add reading');
  return app;
}

function savePlane(strike: string, dip: string) {
  typeText('Strike', strike);
  typeText('Dip', dip);
  return pressButton('Save');
}

it('stores typed angles without declination or sensor fields', async () => {
  const app = await openAddReading();

  await savePlane('045', '30');

  expect(app.readMeasurements()).toMatchObject([
    {
      strike: 45,
      northRef: 'true',
      captureMethod: 'manual',
      declinationApplied: null,
      azimuthRaw: null,
      rmsDeviationDeg: null,
      lat: 45.542188,
    },
  ]);
});

it('stores the chosen north reference', async () => {
  const app = await openAddReading();
  await selectOption('Magnetic north');

  await savePlane('45', '30');

  expect(app.readMeasurements()).toMatchObject([
    { strike: 45, northRef: 'magnetic', declinationApplied: 0 },
  ]);
});

it('leaves out the location on request', async () => {
  const app = await openAddReading();
  await pressControl('switch', /Attach current location/);

  await savePlane('45', '30');

  expect(app.readMeasurements()).toMatchObject([{ lat: null, lon: null }]);
});

it('converts a rake to trend and plunge', async () => {
  const app = await openAddReading({ measurementKind: 'both' });
  await selectOption('Rake from strike');
  typeText('Rake', '78');

  await savePlane('232', '68');

  expect(app.readMeasurements()).toMatchObject([{ kind: 'both', trend: 292.4, plunge: 65.1 }]);
});

it('is offered when the sensors are unavailable', async () => {
  const app = await renderApp({
    sensor: { isEmitting: false },
    settings: { measurementKind: 'plane' },
    elapsedMs: 2300,
  });
  await pressButton('Add reading');

  await savePlane('360', '0');

  expect(app.readMeasurements()).toMatchObject([{ strike: 0, dip: 0 }]);
});

describe('in dip direction notation', () => {
  it('stores dip direction 045 as strike 315', async () => {
    const app = await openAddReading({ planeNotation: 'dipDirection' });

    typeText('Dip direction', '045');
    typeText('Dip', '30');
    await pressButton('Save');

    expect(app.readMeasurements()).toMatchObject([{ strike: 315, dipDirection: 45 }]);
    expect(screen.getByLabelText(/Dip dir\/dip 045\/30/)).toBeOnTheScreen();
  });

  it('names the notation in the readout and the toast', async () => {
    await renderApp({ settings: { planeNotation: 'dipDirection' } });

    await pressButton('Capture');

    expect(screen.getByText('Dip dir/dip')).toBeOnTheScreen();
    expect(screen.getByText('Saved dip dir 140/30 · 098/23')).toBeOnTheScreen();
  });
});
