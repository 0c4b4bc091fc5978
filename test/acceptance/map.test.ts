import { screen, within } from '@testing-library/react-native';
import times from 'lodash/times';

import { createSampleMeasurement, createSampleShot } from '@/dev/samples/sampleDrafts';
import { NativeMapSurface } from '@/src/components/map/surfaces/NativeMapSurface';
import { TileMapSurface } from '@/src/components/map/surfaces/TileMapSurface';
import type { RecordDraft } from '@/src/domain/records/types';

import { advanceTime } from '../helpers/deviceState';
import { renderApp } from '../helpers/renderApp';
import { openTab, pressButton } from '../helpers/userActions';

jest.mock('react-native-maps', () => jest.requireActual('../fakes/fakeNativeMaps'));

const BANNER = 'Map tiles unavailable offline';

describe.each([
  ['NativeMapSurface', NativeMapSurface],
  ['TileMapSurface', TileMapSurface],
])('on %s', (_name, MapSurface) => {
  async function openMap(
    records: RecordDraft[] = [createSampleMeasurement()],
    connection = 'online',
  ) {
    const app = await renderApp({ records, services: { MapSurface } });
    Object.assign(app.tileSource, { connection });
    await openTab('Map');
    return app;
  }

  it('opens the Edit form from a symbol’s summary', async () => {
    await openMap();
    await pressButton('Plane, 045/30');

    await pressButton('Edit');

    expect(screen.getByLabelText('Strike')).toHaveDisplayValue('45');
  });

  it('rotates a magnetic record to true north', async () => {
    const plane = { strike: 355.1, dip: 30 };
    await openMap([
      createSampleMeasurement({ plane, northRef: 'magnetic', declinationApplied: 0 }),
    ]);

    const symbol = screen.getByTestId('symbol-plane', { includeHiddenElements: true });

    expect(symbol.props.d).toBe('M0 15L0 -15M0 0L6 0');
  });

  it('zooms in on a tapped cluster until its records separate', async () => {
    await openMap(
      [45, 45.001, 46].map((lat) => createSampleMeasurement({ lat, label: `At ${lat}` })),
    );

    await pressButton('Group of 2 records');
    await advanceTime(500);

    expect(screen.getByLabelText('At 45.001, 045/30')).toBeOnTheScreen();
  });

  it('reaches a record through the list of a cluster that never separates', async () => {
    await openMap(times(20, (index) => createSampleMeasurement({ label: `Joint ${index + 1}` })));

    await pressButton('Group of 20 records');
    await pressButton(/Joint 19/);

    expect(within(screen.getByTestId('record-summary')).getByText('Joint 19')).toBeOnTheScreen();
  });

  it('lists the shots of a station', async () => {
    await openMap([createSampleShot({ target: 'A' }), createSampleShot({ target: 'B' })]);

    await pressButton('Station 1');

    expect(screen.getByText('2 records here')).toBeOnTheScreen();
  });

  it('changes the scale bar with the zoom buttons', async () => {
    await openMap();
    expect(screen.getByText('100 m')).toBeOnTheScreen();

    await pressButton('Zoom in');
    await advanceTime(500);

    expect(screen.getByText('50 m')).toBeOnTheScreen();
  });

  it('opens on the user’s position when the project is empty', async () => {
    await openMap([]);

    expect(screen.getByText('Nothing on the map yet')).toBeOnTheScreen();
    expect(screen.getByText('100 m')).toBeOnTheScreen();
  });

  it('shows the banner when tiles time out', async () => {
    await openMap(undefined, 'stalled');
    expect(screen.queryByText(BANNER)).toBeNull();

    await advanceTime(10_200);

    expect(screen.getByText(BANNER)).toBeOnTheScreen();
  });

  it('removes the banner by itself when the network returns', async () => {
    const app = await openMap(undefined, 'offline');

    app.tileSource.connection = 'online';
    await advanceTime(5200);

    expect(screen.queryByText(BANNER)).toBeNull();
  });

  it('uses cached tiles offline after a restart', async () => {
    const app = await openMap();
    app.tileSource.connection = 'offline';

    await app.restartApp();
    await openTab('Map');

    expect(screen.queryByText(BANNER)).toBeNull();
  });
});
