import { emulateKeyboard } from '../browser/devices';
import { getField, pressButton, selectOption, setSimulatorState } from '../browser/previewPage';
import { LONG_PROJECT_NAME, type Scene } from './Scene';

export const CAPTURE_SCENES: Scene[] = [
  { name: 'compass', expectedText: 'Steady' },
  {
    name: 'compass-saved',
    scenarios: ['empty'],
    prepare: (page) => pressButton(page, 'Capture'),
    expectedText: 'Undo',
  },
  { name: 'compass-line', prepare: (page) => selectOption(page, 'Line'), expectedText: 'Plunges' },
  {
    name: 'compass-horizontal',
    scenarios: ['flat'],
    prepare: (page) => selectOption(page, 'Plane'),
    expectedText: 'No dip direction',
  },
  {
    name: 'compass-starting',
    scenarios: ['empty', 'no-sensors', 'no-fix'],
    expectedText: 'Searching',
  },
  { name: 'compass-no-sensors', scenarios: ['no-sensors'], expectedText: 'sensors unavailable' },
  { name: 'compass-calibrate', scenarios: ['calibrate'], expectedText: 'figure eight' },
  { name: 'compass-denied', scenarios: ['denied'], expectedText: 'Steady' },
  {
    name: 'compass-outside-utm',
    async prepare(page) {
      await setSimulatorState(page, { location: 'polar' });
      await pressButton(page, /° S/);
      await selectOption(page, 'UTM');
      await pressButton(page, 'Close');
    },
    expectedText: 'outside UTM',
  },
  {
    name: 'compass-save-failed',
    scenarios: ['disk-full'],
    prepare: (page) => pressButton(page, 'Capture'),
    expectedText: 'Not saved',
  },
  {
    name: 'compass-hands-free',
    prepare: (page) => pressButton(page, 'Hands-free capture'),
    expectedText: 'Steady',
  },
  {
    name: 'compass-keyboard',
    projects: [{ name: LONG_PROJECT_NAME, records: [] }],
    async prepare(page) {
      await getField(page, 'Label').fill('Cleavage S2');
      await emulateKeyboard(page);
    },
    expectedText: 'Steady',
  },
  { name: 'compass-large-text', scenarios: ['large-text'], expectedText: 'Steady' },
  {
    name: 'compass-help',
    prepare: (page) => pressButton(page, 'How to measure'),
    expectedText: 'An overhang',
  },
  {
    name: 'compass-location',
    async prepare(page) {
      await setSimulatorState(page, { location: 'approximate' });
      await pressButton(page, /Approximate/);
    },
    expectedText: 'Age of fix',
  },
  {
    name: 'theodolite',
    scenarios: ['sighting'],
    tab: 'Theodolite',
    expectedText: 'Above the horizon',
  },
  {
    name: 'theodolite-nadir',
    scenarios: ['empty', 'flat'],
    tab: 'Theodolite',
    expectedText: 'Hold the device upright',
  },
  {
    name: 'theodolite-large-text',
    scenarios: ['sighting', 'large-text'],
    tab: 'Theodolite',
    prepare: (page) => pressButton(page, 'Capture'),
    expectedText: 'Undo',
  },
  { name: 'settings', prepare: (page) => pressButton(page, 'Settings'), expectedText: 'Credits' },
  {
    name: 'settings-invalid-declination',
    async prepare(page) {
      await pressButton(page, 'Settings');
      await selectOption(page, 'Manual');
      await getField(page, 'Declination').fill('120');
    },
    expectedText: 'must be between',
  },
  {
    name: 'settings-large-text',
    scenarios: ['large-text', 'no-fix'],
    prepare: (page) => pressButton(page, 'Settings'),
    expectedText: 'No position',
  },
  { name: 'storage-error', scenarios: ['storage-error'], expectedText: 'Couldn’t open' },
];
