import type { Page } from '@playwright/test';

import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';

import { emulateKeyboard } from '../browser/devices';
import {
  getButton,
  getField,
  openTab,
  pressButton,
  selectOption,
  setSimulatorState,
} from '../browser/previewPage';
import { LONG_PROJECT_NAME, type Scene } from './Scene';

const LONG_TEXT_PROJECT = {
  name: LONG_PROJECT_NAME,
  records: [
    createSampleMeasurement({
      label: 'Slickensided fault in the quarry’s floor',
      plane: { strike: 0, dip: 30 },
      line: { trend: 90, plunge: 30 },
      isLowAccuracy: true,
      editedAt: '2027-01-09T11:00:00.000Z',
    }),
  ],
};

async function openDetail(page: Page) {
  await openTab(page, 'Projects');
  await pressButton(page, /Active/);
}

async function openFirstRecord(page: Page) {
  await openDetail(page);
  await getButton(page, /Accuracy ±/)
    .first()
    .click();
}

async function openMenu(page: Page) {
  await openTab(page, 'Projects');
  await pressButton(page, 'Options for North pit, bench 420');
}

export const PROJECT_SCENES: Scene[] = [
  { name: 'projects', tab: 'Projects', expectedText: 'Coast section' },
  {
    name: 'projects-empty',
    scenarios: ['empty'],
    tab: 'Projects',
    expectedText: 'No projects yet',
  },
  {
    name: 'projects-large-text',
    scenarios: ['large-text'],
    tab: 'Projects',
    expectedText: 'Active',
  },
  {
    name: 'projects-long-text',
    projects: [LONG_TEXT_PROJECT],
    tab: 'Projects',
    expectedText: 'Active',
  },
  {
    name: 'projects-loading',
    async prepare(page) {
      await setSimulatorState(page, { storage: 'stalled' });
      await openTab(page, 'Projects');
    },
    expectedText: 'Loading projects',
  },
  {
    name: 'projects-error',
    async prepare(page) {
      await setSimulatorState(page, { storage: 'unreadable' });
      await openTab(page, 'Projects');
    },
    expectedText: 'Couldn’t load the projects',
  },
  { name: 'projects-menu', prepare: openMenu, expectedText: 'Export KML' },
  {
    name: 'projects-rename-duplicate',
    async prepare(page) {
      await openMenu(page);
      await pressButton(page, 'Rename');
      await getField(page, 'Project name').fill('kestrel ridge');
      await pressButton(page, 'Rename');
      await emulateKeyboard(page);
    },
    expectedText: 'already exists',
  },
  {
    name: 'projects-delete',
    async prepare(page) {
      await openMenu(page);
      await pressButton(page, 'Delete project');
    },
    expectedText: '284 records will be deleted',
  },
  {
    name: 'projects-picker',
    prepare: (page) => pressButton(page, /change project/),
    expectedText: 'Coast section',
  },
  { name: 'table', prepare: openDetail, expectedText: 'Low accuracy' },
  {
    name: 'table-long-text',
    projects: [LONG_TEXT_PROJECT],
    prepare: openDetail,
    expectedText: 'Edited',
  },
  {
    name: 'table-large-text',
    scenarios: ['large-text'],
    prepare: openDetail,
    expectedText: 'Measurements',
  },
  {
    name: 'table-empty',
    projects: [{ name: 'South face', records: [] }],
    prepare: openDetail,
    expectedText: 'No data yet',
  },
  {
    name: 'table-shots',
    async prepare(page) {
      await openDetail(page);
      await selectOption(page, /Traverse shots/);
    },
    expectedText: 'Target',
  },
  {
    name: 'export-files',
    async prepare(page) {
      await openDetail(page);
      await pressButton(page, 'Export');
    },
    expectedText: '7 traverse shots',
  },
  {
    name: 'export-progress',
    async prepare(page) {
      await openMenu(page);
      await setSimulatorState(page, { storage: 'stalled' });
      await pressButton(page, /Export KML/);
    },
    expectedText: 'Preparing the file',
  },
  { name: 'edit', prepare: openFirstRecord, expectedText: 'Steadiness' },
  {
    name: 'edit-large-text',
    scenarios: ['large-text'],
    prepare: openFirstRecord,
    expectedText: 'Steadiness',
  },
  {
    name: 'edit-invalid',
    async prepare(page) {
      await openFirstRecord(page);
      await getField(page, 'Plunge').fill('95');
      await pressButton(page, 'Save');
      await getField(page, 'Plunge').focus();
      await emulateKeyboard(page);
    },
    expectedText: 'must be between',
  },
  {
    name: 'edit-misfit',
    projects: [LONG_TEXT_PROJECT],
    async prepare(page) {
      await openFirstRecord(page);
      await getField(page, 'Dip').fill('60');
    },
    expectedText: '30° off its plane',
  },
  {
    name: 'edit-discard',
    async prepare(page) {
      await openFirstRecord(page);
      await selectOption(page, 'Plane');
      await pressButton(page, 'Back');
    },
    expectedText: 'Discard your changes?',
  },
  {
    name: 'edit-move',
    async prepare(page) {
      await openFirstRecord(page);
      await pressButton(page, /Move to another project/);
    },
    expectedText: 'Move to project',
  },
  {
    name: 'edit-shot',
    async prepare(page) {
      await openDetail(page);
      await selectOption(page, /Traverse shots/);
      await getButton(page, /Station ST/)
        .first()
        .click();
    },
    expectedText: 'Vertical angle',
  },
  {
    name: 'add-reading',
    async prepare(page) {
      await openDetail(page);
      await pressButton(page, 'Add reading');
      await selectOption(page, 'Rake from strike');
    },
    expectedText: 'Attach current location',
  },
];
