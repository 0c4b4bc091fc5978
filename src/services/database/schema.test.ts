import { readFileSync } from 'node:fs';

import { createSqliteConnection } from '@/test/fakes/createSqliteConnection';
import { createTestRepository } from '@/test/helpers/createTestRepository';

function openVersion1Fixture() {
  const connection = createSqliteConnection();
  connection.sqlite.exec(readFileSync('test/fixtures/schema-v1.sql', 'utf8'));
  return createTestRepository(connection);
}

it('opens every project of a version 1 database', async () => {
  const repository = await openVersion1Fixture();

  expect(await repository.listProjects()).toMatchObject([
    { name: 'École 断层', isActive: true, measurementCount: 3, shotCount: 1 },
    { name: 'Empty', isActive: false, measurementCount: 0, shotCount: 0 },
  ]);
});

it('opens every record of a version 1 database', async () => {
  const repository = await openVersion1Fixture();

  expect(await repository.loadProjectRecords('sample-1')).toMatchObject({
    measurements: [
      { kind: 'both', strike: 45, dip: 30, trend: 135, plunge: 30, lat: 45.542188, label: 'S0' },
      { kind: 'plane', dip: 0, northRef: 'magnetic', lat: null, isLowAccuracy: true },
      { kind: 'line', captureMethod: 'manual', declinationApplied: null, notes: 'It\'s "steep"' },
    ],
    shots: [{ station: '1', horizontalAngle: 214.6, verticalAngle: -20 }],
  });
});

it('migrates a version 1 database to the same schema as a new one', async () => {
  const [migrated, created] = [await openVersion1Fixture(), await createTestRepository()].map(
    ({ connection }) =>
      connection.sqlite.prepare('SELECT name, sql FROM sqlite_master ORDER BY name').all(),
  );

  expect(migrated).toEqual(created);
});
