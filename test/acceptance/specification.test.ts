import { screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import Papa from 'papaparse';
import { Path } from 'react-native-svg';

import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';
import { createSightPose } from '@/dev/sensors/deviceMatrices';
import { NativeMapSurface } from '@/src/components/map/surfaces/NativeMapSurface';
import { TileMapSurface } from '@/src/components/map/surfaces/TileMapSurface';

import { advanceTime } from '../helpers/deviceState';
import { renderApp, SENSOR_STARTUP_MS } from '../helpers/renderApp';
import {
  openActiveProject,
  openNewestRecord,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../helpers/userActions';

jest.mock('react-native-maps', () => jest.requireActual('../fakes/fakeNativeMaps'));

it('1. creates "Project 1" on the first capture, with a plane, a line and a location', async () => {
  const app = await renderApp();

  await pressButton('Capture');

  expect(app.readProjects()).toMatchObject([{ name: 'Project 1', isActive: 1 }]);
  expect(app.readMeasurements()).toMatchObject([
    { strike: 49.9, dip: 30, trend: 97.8, plunge: 23.2, lat: 45.542188, lon: 15.158126 },
  ]);
});

it('2. flags a flat device as horizontal', async () => {
  const app = await renderApp({ sensor: { pose: { strike: 10, dip: 0.2, rake: 0 } } });
  await selectOption('Plane');

  await pressButton('Capture');
  await openActiveProject();

  expect(app.readMeasurements()).toMatchObject([{ kind: 'plane', dip: 0.2, trend: null }]);
  expect(screen.getByLabelText(/Strike\/dip Horizontal/)).toBeOnTheScreen();
});

it('3. reads a wall that faces true east as dip 90, striking north–south', async () => {
  const app = await renderApp({ sensor: { pose: { strike: 355.1, dip: 90, rake: 270 } } });

  await pressButton('Capture');

  expect(app.readMeasurements()).toMatchObject([{ strike: 0, dip: 90, declinationApplied: 4.9 }]);
});

it('4. shows the location as UTM', async () => {
  await renderApp({ settings: { locationFormat: 'utm' } });

  expect(screen.getByText('33T 512345E 5043196N')).toBeOnTheScreen();
});

it('5. stores a vertical angle of +20 for a sight 20° above the horizon', async () => {
  const pose = createSightPose({ horizontalAngle: 210, verticalAngle: 20 });
  const app = await renderApp({ records: [], sensor: { pose } });
  await openTab('Theodolite');
  await advanceTime(SENSOR_STARTUP_MS);

  await pressButton('Capture');

  expect(app.readShots()).toMatchObject([
    { station: '1', horizontalAngle: 214.9, verticalAngle: 20 },
  ]);
});

describe('6. edit validation', () => {
  async function saveDip(text: string) {
    const app = await renderApp({ records: [createSampleMeasurement()] });
    await openNewestRecord();
    typeText('Dip', text);
    await pressButton('Save');
    return app;
  }

  it('rejects dip 95 and keeps the stored value', async () => {
    const app = await saveDip('95');

    expect(screen.getByText('Dip must be between 0 and 90')).toBeOnTheScreen();
    expect(app.readMeasurements()).toMatchObject([{ dip: 30, editedAt: null }]);
  });

  it('saves dip 45 and sets editedAt', async () => {
    const app = await saveDip('45');

    expect(app.readMeasurements()).toMatchObject([
      { dip: 45, editedAt: expect.stringMatching(/^2027-01-09T12:00/) },
    ]);
  });
});

describe('7. rename', () => {
  async function renameProjectA(name: string) {
    const app = await renderApp({
      projects: [
        { name: 'A', records: [] },
        { name: 'B', records: [] },
      ],
    });
    await openTab('Projects');
    await pressButton('Options for A');
    await pressButton('Rename');
    typeText('Project name', name);
    await pressButton('Rename');
    return app;
  }

  it('rejects "b" as a duplicate of "B"', async () => {
    const app = await renameProjectA('b');

    expect(screen.getByText('A project named “B” already exists')).toBeOnTheScreen();
    expect(app.readProjects()).toMatchObject([{ name: 'A' }, { name: 'B' }]);
  });

  it('leaves two projects after renaming A to C', async () => {
    const app = await renameProjectA('C');

    expect(app.readProjects()).toMatchObject([{ name: 'C' }, { name: 'B' }]);
  });
});

it('8. deletes a project with its records and activates another', async () => {
  const records = times(5, () => createSampleMeasurement());
  const app = await renderApp({
    projects: [
      { name: 'A', records: [] },
      { name: 'B', records },
    ],
  });
  await openTab('Projects');
  await pressButton('Options for B');
  await pressButton('Delete project');
  expect(screen.getByText(/its 5 records will be deleted/)).toBeOnTheScreen();

  await pressButton('Delete');

  expect(app.readProjects()).toMatchObject([{ name: 'A', isActive: 1 }]);
  expect(app.readMeasurements()).toEqual([]);
});

it('9. shares a CSV file with a header and three rows', async () => {
  const app = await renderApp({
    records: ['a', 'b', 'c'].map((label) => createSampleMeasurement({ label })),
  });
  await openActiveProject();

  await pressButton('Export');

  const [file] = app.getSharedFiles();
  expect(file).toMatchObject({
    fileName: 'Ridge_measurements_2027-01-09.csv',
    mimeType: 'text/csv',
  });
  expect(Papa.parse(file.chunks.join(''), { header: true, skipEmptyLines: true })).toMatchObject({
    errors: [],
    data: [{ label: 'a', strike: '45.0' }, { label: 'b' }, { label: 'c' }],
  });
});

describe('10. stereonet', () => {
  const records = [createSampleMeasurement({ plane: { strike: 90, dip: 30 } })];

  it('plots the pole of 090/30 due north at R·tan(15°)', async () => {
    await renderApp({ records });

    await openTab('Stereonet');

    const polePath = within(screen.getByTestId('net-poles')).UNSAFE_getByType(Path);
    expect(polePath.props.d).toMatch(/^M0 -2679m/);
  });

  it('shares a PNG of 2048 px', async () => {
    const app = await renderApp({ records });
    await openTab('Stereonet');

    await pressButton('Export image');

    expect(app.viewRasterizer.capturePng).toHaveBeenCalledWith(expect.anything(), 2048);
    expect(app.getSharedFiles()).toEqual([
      {
        fileName: 'Ridge_stereonet_2027-01-09.png',
        mimeType: 'image/png',
        encoding: 'base64',
        chunks: ['cG5n'],
      },
    ]);
  });
});

describe.each([
  ['NativeMapSurface', NativeMapSurface],
  ['TileMapSurface', TileMapSurface],
])('on %s', (_name, MapSurface) => {
  it('11. shows the banner and the symbols on an install that has never been online', async () => {
    const app = await renderApp({ services: { MapSurface } });
    app.tileSource.connection = 'offline';
    await pressButton('Capture');

    await openTab('Map');

    expect(screen.getByText('Map tiles unavailable offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Plane and line, 050/30 · 098/23')).toBeOnTheScreen();
  });

  it('12. saves a null location when permission is denied, and omits the record', async () => {
    const app = await renderApp({ services: { MapSurface }, location: { access: 'denied' } });

    await pressButton('Capture');
    await openTab('Map');

    expect(app.readMeasurements()).toMatchObject([{ lat: null, lon: null, accuracyM: null }]);
    expect(screen.queryByLabelText(/^Plane and line/)).toBeNull();
    expect(screen.getByText('1 record with no location not shown')).toBeOnTheScreen();
  });
});
