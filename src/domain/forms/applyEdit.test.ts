import { createSampleMeasurement } from '@/dev/samples/sampleDrafts';

import { createMeasurementAngles } from '../records/recordFields';
import { applyEdit } from './applyEdit';

it('keeps typed angles magnetic when a late fix made the stored record true', () => {
  const storedRecord = { ...createSampleMeasurement(), id: 'a', projectId: 'p' };
  const original = { ...storedRecord, northRef: 'magnetic', declinationApplied: 0 } as const;
  const fields = {
    ...createMeasurementAngles({ strike: 50, dip: 30 }, null),
    label: '',
    notes: '',
  };

  const record = applyEdit(storedRecord, {
    original,
    fields,
    projectId: 'p',
    editedAt: new Date(),
  });

  expect(record).toMatchObject({ strike: 50, northRef: 'magnetic', declinationApplied: 0 });
});
