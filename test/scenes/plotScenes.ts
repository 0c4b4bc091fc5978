import { createSampleMeasurement, createSampleShot } from '@/dev/samples/sampleDrafts';
import { createFoldSurvey } from '@/dev/samples/sampleProjects';

import { getField, pressButton } from '../browser/previewPage';
import type { Scene } from './Scene';

/** One record of each map symbol, in a grid of three columns. */
const SYMBOL_PROJECT = {
  name: 'Quarry',
  records: [
    createSampleMeasurement({ plane: { strike: 0, dip: 42 } }),
    createSampleMeasurement({ plane: { strike: 120, dip: 90 } }),
    createSampleMeasurement({ plane: { strike: 0, dip: 0 } }),
    createSampleMeasurement({ plane: { strike: 39, dip: 34 }, line: { trend: 198, plunge: 13 } }),
    createSampleMeasurement({
      label: 'Dip-slip fault',
      plane: { strike: 30, dip: 60 },
      line: { trend: 120, plunge: 60 },
    }),
    createSampleMeasurement({ plane: null, line: { trend: 330, plunge: 25 } }),
    createSampleMeasurement({ plane: null, line: { trend: 70, plunge: 0 } }),
    createSampleMeasurement({ plane: null, line: { trend: 0, plunge: 90 } }),
    createSampleShot({ station: 'ST4' }),
  ].map((record, index) => ({
    ...record,
    lat: 45.5426 - 0.001 * Math.floor(index / 3),
    lon: 15.1575 + 0.0014 * (index % 3),
  })),
};

export const PLOT_SCENES: Scene[] = [
  { name: 'stereonet', tab: 'Stereonet', expectedText: 'Wulff net' },
  { name: 'stereonet-empty', scenarios: ['empty'], tab: 'Stereonet', expectedText: 'Open Compass' },
  {
    name: 'stereonet-large-text',
    scenarios: ['large-text'],
    tab: 'Stereonet',
    expectedText: 'Wulff net',
  },
  {
    name: 'stereonet-selected',
    tab: 'Stereonet',
    prepare: (page) => page.getByRole('img', { name: /Stereonet of/ }).click(),
    expectedText: /^Edit$/,
  },
  {
    name: 'stereonet-statistics',
    tab: 'Stereonet',
    prepare: (page) => pressButton(page, 'Statistics'),
    expectedText: 'Fold axis',
  },
  {
    name: 'stereonet-filtered',
    projects: [
      {
        name: 'Regional survey',
        records: createFoldSurvey({ count: 3000, seed: 6, radiusDeg: 0.2 }),
      },
    ],
    tab: 'Stereonet',
    async prepare(page) {
      await page.getByRole('checkbox', { name: /Lines/ }).click();
      await pressButton(page, 'Statistics');
      await getField(page, 'Filter by label').fill('east');
    },
    expectedText: '1,000 of 1,500 great circles',
  },
  { name: 'map', tab: 'Map', expectedText: 'no location not shown' },
  {
    name: 'map-empty',
    scenarios: ['empty', 'denied'],
    tab: 'Map',
    expectedText: 'Nothing on the map',
  },
  {
    name: 'map-offline',
    scenarios: ['offline'],
    projects: [SYMBOL_PROJECT],
    tab: 'Map',
    expectedText: 'Map tiles unavailable offline',
  },
  {
    name: 'map-selected',
    projects: [SYMBOL_PROJECT],
    tab: 'Map',
    prepare: (page) => pressButton(page, /Dip-slip fault/),
    expectedText: /^Edit$/,
  },
  {
    name: 'map-large-text',
    scenarios: ['offline', 'large-text'],
    projects: [SYMBOL_PROJECT],
    tab: 'Map',
    prepare: (page) => pressButton(page, /Dip-slip fault/),
    expectedText: /^Edit$/,
  },
  {
    name: 'map-outcrop',
    projects: [
      {
        name: 'Adit 3 face',
        records: createFoldSurvey({ count: 20, seed: 2, radiusDeg: 0.00001 }),
      },
    ],
    tab: 'Map',
    prepare: (page) => pressButton(page, 'Group of 20 records'),
    expectedText: '20 records here',
  },
];
