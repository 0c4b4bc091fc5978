import { screen } from '@testing-library/react-native';

import { createSampleMeasurement, createSampleShot } from '@/dev/samples/sampleDrafts';
import type { RecordDraft } from '@/src/domain/records/types';

import { renderApp } from '../helpers/renderApp';
import { openNewestRecord, pressButton, selectOption, typeText } from '../helpers/userActions';

const BOTH_RECORD = createSampleMeasurement({
  plane: { strike: 0, dip: 30 },
  line: { trend: 90, plunge: 30 },
});

async function openEditForm(record: RecordDraft = BOTH_RECORD) {
  const app = await renderApp({
    projects: [
      { name: 'Adit', records: [] },
      { name: 'Pit', records: [record] },
    ],
  });
  await openNewestRecord();
  return app;
}

it('recomputes the dip direction from an edited strike', async () => {
  const app = await openEditForm(createSampleMeasurement());

  typeText('Strike', ' 300,5° ');
  await pressButton('Save');

  expect(app.readMeasurements()).toMatchObject([{ strike: 300.5, dipDirection: 30.5 }]);
});

it('shows the change in the table', async () => {
  await openEditForm();

  typeText('Label', 'Fault');
  await pressButton('Save');

  expect(screen.getByLabelText(/^Label Fault Edited/)).toBeOnTheScreen();
});

it('keeps invalid text in its field', async () => {
  await openEditForm();

  typeText('Dip', '4 5');
  await pressButton('Save');

  expect(screen.getByLabelText('Dip')).toHaveDisplayValue('4 5');
  expect(screen.getByText(/^Dip must be a number/)).toBeOnTheScreen();
});

it('does not set editedAt when the values are unchanged', async () => {
  const app = await openEditForm();

  typeText('Dip', '030.0');
  await pressButton('Save');

  expect(app.readMeasurements()).toMatchObject([{ editedAt: null }]);
});

it('keeps isLowAccuracy when the notes are cleared', async () => {
  const app = await openEditForm(
    createSampleMeasurement({ isLowAccuracy: true, notes: 'Low accuracy' }),
  );

  typeText('Notes', '');
  await pressButton('Save');

  expect(app.readMeasurements()).toMatchObject([{ isLowAccuracy: 1, notes: '' }]);
});

it('drops the line of a Both record', async () => {
  const app = await openEditForm();

  await selectOption('Plane');
  await pressButton('Save');

  expect(app.readMeasurements()).toMatchObject([
    { kind: 'plane', strike: 0, trend: null, plunge: null },
  ]);
});

it('shows the misfit when an edit leaves the line off its plane', async () => {
  await openEditForm();

  typeText('Dip', '60');

  expect(screen.getByText('The line is 30° off its plane')).toBeOnTheScreen();
});

it('moves the line with the plane when the rake is kept', async () => {
  const app = await openEditForm();
  typeText('Dip', '60');

  await pressButton('Keep rake 90°');
  await pressButton('Save');

  expect(app.readMeasurements()).toMatchObject([{ dip: 60, trend: 90, plunge: 60 }]);
});

it('edits a shot, including the sign of its vertical angle', async () => {
  const app = await openEditForm(createSampleShot());

  typeText('Target', 'Cairn');
  await pressButton('Change sign');
  await pressButton('Save');

  expect(app.readShots()).toMatchObject([{ target: 'Cairn', verticalAngle: -20 }]);
});

it('moves a record to another project', async () => {
  const app = await openEditForm();
  await pressButton(/Move to another project/);

  await selectOption(/Adit/);
  await pressButton('Save');

  expect(app.readMeasurements()).toMatchObject([
    { projectId: app.readProjects()[0].id, editedAt: null },
  ]);
});

it('deletes a record after confirmation and returns to the table', async () => {
  const app = await openEditForm();
  typeText('Label', 'unsaved text');
  await pressButton('Delete record');

  await pressButton('Delete');

  expect(app.readMeasurements()).toEqual([]);
  expect(screen.getByText(/^No data yet/)).toBeOnTheScreen();
});

describe('leaving with unsaved changes', () => {
  async function leaveAfterTyping() {
    const app = await openEditForm();
    typeText('Label', 'Fault');
    await pressButton('Back');
    return app;
  }

  it('keeps the typed text on "Keep editing"', async () => {
    await leaveAfterTyping();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Fault');
  });

  it('closes the form without saving on "Discard"', async () => {
    const app = await leaveAfterTyping();

    await pressButton('Discard');

    expect(screen.queryByText('Edit record')).toBeNull();
    expect(app.readMeasurements()).toMatchObject([{ label: '' }]);
  });
});
