import { createSampleShot } from '@/dev/samples/sampleDrafts';

import { createMapItems } from './mapItems';

it.each([
  ['the same name 22 m apart', { station: 'st1', lat: 45.0002 }, 1],
  ['the same name 33 m apart', { station: 'ST1', lat: 45.0003 }, 2],
  ['different names at one position', { station: 'ST2', lat: 45 }, 2],
])('groups two shots with %s', (_name, secondShot, expectedCount) => {
  const shots = [{ station: 'ST1', lat: 45 }, secondShot].map((fields) => ({
    ...createSampleShot(fields),
    id: 'a',
    projectId: 'p',
  }));

  expect(createMapItems({ measurements: [], shots }).items).toHaveLength(expectedCount);
});
