import { createFoldSurvey } from '@/dev/samples/sampleProjects';

import { getField, pressButton } from '../browser/previewPage';
import type { Scene } from './Scene';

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
];
