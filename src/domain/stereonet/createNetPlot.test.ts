import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';
import { createFoldSurvey } from '@/dev/samples/sampleProjects';

import type { MeasurementDraft } from '../records/types';
import { createNetPlot } from './createNetPlot';
import { filterByLabel } from './filterByLabel';
import { findRecordsNear } from './findRecordsNear';
import { formatCaption } from './formatCaption';
import { unifyNorthReference } from './unifyNorthReference';

const ALL_LAYERS = { planes: true, poles: true, lines: true };

function unifyDrafts(drafts: MeasurementDraft[]) {
  return unifyNorthReference(
    drafts.map((draft) => ({ ...draft, id: draft.label, projectId: 'p' })),
  );
}

it('merges the symbols of identical records', () => {
  const draft = createSampleMeasurement({ line: { trend: 135, plunge: 30 } });

  expect(createNetPlot(unifyDrafts([draft, draft]).items).paths).toEqual(
    createNetPlot(unifyDrafts([draft]).items).paths,
  );
});

describe('with 2,000 planes that alternate between two limbs', () => {
  const unified = unifyDrafts(createFoldSurvey({ count: 2000, seed: 1, radiusDeg: 0.1 }));
  const plot = createNetPlot(unified.items);

  it('says in the caption how many great circles are drawn', () => {
    expect(formatCaption(unified, plot, { layers: ALL_LAYERS, labelFilter: '' })).toEqual([
      'Wulff net · lower hemisphere · true north',
      '1,000 of 2,000 great circles drawn',
    ]);
  });

  it('draws both limbs equally', () => {
    expect(filterByLabel([...plot.greatCircleItems], 'East').length / 1000).toBeCloseTo(0.5, 1);
  });
});

describe('a touch near the centre', () => {
  const touch = { x: 0.01, y: 0, radius: 0.1 };
  const plot = createNetPlot(
    unifyDrafts([
      createSampleMeasurement({ label: 'wall', plane: { strike: 90, dip: 90 } }),
      createSampleMeasurement({ label: 'pipe', plane: null, line: { trend: 0, plunge: 90 } }),
      createSampleMeasurement({ label: 'bed', plane: { strike: 0, dip: 45 } }),
    ]).items,
  );

  it('finds a point symbol before a great circle that passes through it', () => {
    expect(findRecordsNear(plot, ALL_LAYERS, touch)).toEqual(['pipe', 'wall']);
  });

  it('ignores hidden layers', () => {
    expect(findRecordsNear(plot, { ...ALL_LAYERS, lines: false }, touch)).toEqual(['wall']);
  });
});

it('does not match the label "S10" with the filter "s1"', () => {
  const { items } = unifyDrafts(
    ['S1', 'S10', 'Cleavage S1'].map((label) => createSampleMeasurement({ label })),
  );

  expect(filterByLabel(items, ' s1').map(({ record }) => record.label)).toEqual([
    'S1',
    'Cleavage S1',
  ]);
});
