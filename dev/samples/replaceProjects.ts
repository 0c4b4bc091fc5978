import chunk from 'lodash/chunk';
import last from 'lodash/last';
import partition from 'lodash/partition';

import { isMeasurement } from '@/src/domain/records/recordFields';
import type { FieldRecord, RecordType } from '@/src/domain/records/types';
import { insertProject } from '@/src/services/database/projectQueries';
import { TABLE_COLUMNS } from '@/src/services/database/recordQueries';
import type { SqlConnection } from '@/src/services/database/SqlConnection';

import type { SampleProject } from './sampleDrafts';

const BATCH_SIZE = 2000;

async function insertRecords(
  connection: SqlConnection,
  table: RecordType,
  records: FieldRecord[],
): Promise<void> {
  const columns = TABLE_COLUMNS[table];
  const values = columns.map((column) => `value ->> '${column}'`);
  for (const batch of chunk(records, BATCH_SIZE)) {
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
      [JSON.stringify(batch)],
    );
  }
}

/** Replaces all stored projects. The last one becomes active. */
export function replaceProjects(
  connection: SqlConnection,
  projects: SampleProject[],
): Promise<void> {
  return connection.withTransactionAsync(async () => {
    await connection.execAsync(
      'DELETE FROM measurements; DELETE FROM shots; DELETE FROM projects;',
    );

    for (const [projectIndex, { name, records: drafts }] of projects.entries()) {
      const { id: projectId } = await insertProject(connection, `sample-${projectIndex}`, name);
      const records = drafts.map((draft, index): FieldRecord => ({
        ...draft,
        projectId,
        id: `${projectId}-${String(index).padStart(27, '0')}`,
      }));
      const [measurements, shots] = partition(records, isMeasurement);
      await insertRecords(connection, 'measurements', measurements);
      await insertRecords(connection, 'shots', shots);
      await connection.runAsync(
        'UPDATE projects SET updatedAt = COALESCE(?, updatedAt) WHERE id = ?',
        [last(records)?.capturedAt ?? null, projectId],
      );
    }
  });
}
