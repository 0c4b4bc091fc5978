import { screen } from '@testing-library/react-native';

import { createSampleMeasurement, createSampleShot } from '@/dev/samples/sampleDrafts';

import { advanceTime } from '../helpers/deviceState';
import { renderApp } from '../helpers/renderApp';
import {
  openActiveProject,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../helpers/userActions';

const TWO_PROJECTS = [
  { name: 'Adit', records: [] },
  { name: 'Pit', records: [] },
];

describe('the active project', () => {
  it('is switched from the header', async () => {
    await renderApp({ projects: TWO_PROJECTS });
    await pressButton('Pit, change project');

    await selectOption(/Adit/);

    expect(screen.getByLabelText('Adit, change project')).toBeOnTheScreen();
  });

  it('is the one that was just created in the picker', async () => {
    await renderApp({ projects: TWO_PROJECTS });
    await pressButton('Pit, change project');
    await pressButton('New project');

    typeText('Project name', '  South face ');
    await pressButton('Create project');

    expect(screen.getByLabelText('South face, change project')).toBeOnTheScreen();
  });

  it('is set from the project menu', async () => {
    const app = await renderApp({ projects: TWO_PROJECTS });
    await openTab('Projects');
    await pressButton('Options for Adit');

    await pressButton(/Set as active/);

    expect(app.readProjects()).toMatchObject([{ isActive: 1 }, { isActive: 0 }]);
  });

  it('is "No project" after the last one is deleted from its table', async () => {
    await renderApp({ records: [] });
    await openActiveProject();
    await pressButton('Project options');
    await pressButton('Delete project');

    await pressButton('Delete');

    expect(screen.getByLabelText('No project, change project')).toBeOnTheScreen();
  });
});

it('keeps a project when its deletion is cancelled', async () => {
  const app = await renderApp({ projects: TWO_PROJECTS });
  await openTab('Projects');
  await pressButton('Options for Pit');
  await pressButton('Delete project');

  await pressButton('Cancel');

  expect(app.readProjects()).toHaveLength(2);
});

describe('the record table', () => {
  async function openTable(...records: Parameters<typeof createSampleMeasurement>[0][]) {
    await renderApp({ records: [...records.map(createSampleMeasurement), createSampleShot()] });
    await openActiveProject();
  }

  function getRowLabels() {
    return screen
      .getAllByLabelText(/^Label /)
      .map((row) => row.props.accessibilityLabel.split(',')[0]);
  }

  it('has an empty state', async () => {
    await renderApp({ records: [] });

    await openActiveProject();

    expect(screen.getByText('No data yet — capture on the Compass tab.')).toBeOnTheScreen();
  });

  it('sorts "S2" before "S10", with empty labels last', async () => {
    await openTable({ label: 'S10' }, { label: '' }, { label: 'S2' });

    await pressButton('Sort by Label');

    expect(getRowLabels()).toEqual(['Label S2', 'Label S10', 'Label none']);
  });

  it('reverses the order on a second press', async () => {
    await openTable({ label: 'S10' }, { label: '' }, { label: 'S2' });

    await pressButton(/^Sort by Label/);
    await pressButton(/^Sort by Label/);

    expect(getRowLabels()).toEqual(['Label S10', 'Label S2', 'Label none']);
  });

  it.each([
    ['Edited', { editedAt: '2027-01-09T11:00:00.000Z' }],
    ['Low accuracy', { isLowAccuracy: true }],
    ['Magnetic N', { northRef: 'magnetic' }],
    ['Typed', { captureMethod: 'manual' }],
  ] as const)('marks a row as "%s"', async (mark, overrides) => {
    await openTable(overrides);

    expect(screen.getByText(mark)).toBeOnTheScreen();
  });

  it('toggles to the traverse shots', async () => {
    await openTable({});

    await selectOption('Traverse shots 1');

    expect(screen.getByLabelText(/Horizontal 214.6°, Vertical \+20.0°/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  const records = [createSampleMeasurement(), createSampleShot()];

  it('offers one CSV file per record kind', async () => {
    const app = await renderApp({ projects: [{ name: 'Pit 3/4: N & E [2]', records }] });
    await openActiveProject();
    await pressButton('Export');

    await pressButton(/1 measurement/);
    await pressButton(/1 traverse shot/);

    expect(app.getSharedFiles().map(({ fileName }) => fileName)).toEqual([
      'Pit 3_4_ N & E _2__measurements_2027-01-09.csv',
      'Pit 3_4_ N & E _2__traverse_2027-01-09.csv',
    ]);
  });

  it('shares nothing when a slow export is cancelled', async () => {
    const app = await renderApp({ records });
    await openTab('Projects');
    await pressButton('Options for Ridge');
    const { getAllAsync } = app.connection;
    app.connection.getAllAsync = async (sql, parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      return getAllAsync(sql, parameters);
    };
    await pressButton(/Export KML/);

    await pressButton('Cancel');
    await advanceTime(2000);

    expect(app.getSharedFiles()).toEqual([]);
  });

  it.each([
    [/Export GeoJSON/, 'Ridge_records_2027-01-09.geojson'],
    [/Export KML/, 'Ridge_records_2027-01-09.kml'],
  ])('shares %s from the project menu', async (action, fileName) => {
    const app = await renderApp({ records });
    await openTab('Projects');
    await pressButton('Options for Ridge');

    await pressButton(action);

    expect(app.getSharedFiles()).toMatchObject([{ fileName }]);
  });
});
