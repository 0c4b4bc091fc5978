import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';

import { createRecordLocation } from '../records/recordFields';
import { unifyNorthReference } from './unifyNorthReference';

const MAGNETIC = { northRef: 'magnetic', declinationApplied: 0 } as const;
const MAGNETIC_WITHOUT_LOCATION = { ...MAGNETIC, ...createRecordLocation(null) };

function unifyRecords(...overrides: Parameters<typeof createSampleMeasurement>[0][]) {
  const { items, ...result } = unifyNorthReference(
    overrides.map((fields) => ({ ...createSampleMeasurement(fields), id: 'a', projectId: 'p' })),
  );
  return { ...result, strikes: items.map(({ angles }) => angles.strike) };
}

it('plots an all-magnetic project as stored', () => {
  expect(unifyRecords(MAGNETIC, MAGNETIC_WITHOUT_LOCATION)).toEqual({
    northRef: 'magnetic',
    strikes: [45, 45],
    omittedCount: 0,
  });
});

it('converts a located magnetic record in a mixed project with the model', () => {
  expect(unifyRecords({}, MAGNETIC)).toEqual({
    northRef: 'true',
    strikes: [45, 49.9],
    omittedCount: 0,
  });
});

it('converts a record without a location with the declination nearest in time', () => {
  const { strikes } = unifyRecords(
    { capturedAt: '2027-01-09T08:00:00.000Z', declinationApplied: 3 },
    MAGNETIC_WITHOUT_LOCATION,
    { capturedAt: '2027-01-09T11:00:00.000Z', declinationApplied: 7 },
  );

  expect(strikes).toEqual([45, 52, 45]);
});

it('omits a record without a location when the true records are all typed', () => {
  expect(
    unifyRecords({ captureMethod: 'manual', declinationApplied: null }, MAGNETIC_WITHOUT_LOCATION),
  ).toEqual({
    northRef: 'true',
    strikes: [45],
    omittedCount: 1,
  });
});
