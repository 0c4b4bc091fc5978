import { isMeasurement } from '@/src/domain/records/recordFields';
import type {
  FieldRecord,
  Measurement,
  ProjectRecords,
  RecordType,
  TraverseShot,
} from '@/src/domain/records/types';

import type { SqlConnection, SqlValue } from './SqlConnection';

const COMMON_COLUMNS: (keyof FieldRecord)[] = [
  'id',
  'projectId',
  'northRef',
  'declinationApplied',
  'lat',
  'lon',
  'altitude',
  'altitudeDatum',
  'accuracyM',
  'rmsDeviationDeg',
  'isLowAccuracy',
  'capturedAt',
  'editedAt',
  'notes',
];

const MEASUREMENT_COLUMNS: (keyof Measurement)[] = [
  ...COMMON_COLUMNS,
  'kind',
  'label',
  'strike',
  'dip',
  'dipDirection',
  'trend',
  'plunge',
  'azimuthRaw',
  'captureMethod',
];

const SHOT_COLUMNS: (keyof TraverseShot)[] = [
  ...COMMON_COLUMNS,
  'station',
  'target',
  'horizontalAngle',
  'verticalAngle',
];

/** Tables are named after the record types, and columns after the record fields. */
export const TABLE_COLUMNS: Record<RecordType, string[]> = {
  measurements: MEASUREMENT_COLUMNS,
  shots: SHOT_COLUMNS,
};

export type RecordOfType<Type extends RecordType> = ProjectRecords[Type][number];

function getTable(record: FieldRecord): RecordType {
  return isMeasurement(record) ? 'measurements' : 'shots';
}

function getColumnValues(record: FieldRecord): SqlValue[] {
  const values = isMeasurement(record)
    ? MEASUREMENT_COLUMNS.map((column) => record[column])
    : SHOT_COLUMNS.map((column) => record[column]);
  return values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

/** SQLite stores booleans as 0 and 1. Converts the row in place. */
function restoreBooleans<Row extends FieldRecord>(row: Row): Row {
  row.isLowAccuracy = Boolean(row.isLowAccuracy);
  return row;
}

async function selectRecords<Type extends RecordType>(
  connection: SqlConnection,
  table: Type,
  clauses: string,
  parameters: SqlValue[],
): Promise<RecordOfType<Type>[]> {
  // One JSON string crosses from SQLite to JavaScript faster than a value per cell.
  const fields = TABLE_COLUMNS[table].map((column) => `'${column}', ${column}`);
  const [{ json }] = await connection.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${fields.join()})) AS json
    FROM (SELECT * FROM ${table} ${clauses})`,
    parameters,
  );
  const records: RecordOfType<Type>[] = JSON.parse(json);
  return records.map(restoreBooleans);
}

export async function selectRecord(
  connection: SqlConnection,
  recordId: string,
): Promise<FieldRecord | null> {
  for (const table of ['measurements', 'shots'] as const) {
    // Not through JSON, which keeps 15 significant digits: updateRecord writes this record back.
    const record = await connection.getFirstAsync<FieldRecord>(
      `SELECT * FROM ${table} WHERE id = ?`,
      [recordId],
    );
    if (record) return restoreBooleans(record);
  }
  return null;
}

/** Returns up to `limit` records in capture order, starting after the record `after`. */
export function selectRecordPage<Type extends RecordType>(
  connection: SqlConnection,
  table: Type,
  { projectId, after, limit }: { projectId: string; after?: FieldRecord; limit: number },
): Promise<RecordOfType<Type>[]> {
  return selectRecords(
    connection,
    table,
    'WHERE projectId = ? AND (capturedAt, id) > (?, ?) ORDER BY capturedAt, id LIMIT ?',
    [projectId, after?.capturedAt ?? '', after?.id ?? '', limit],
  );
}

export function selectNewestRecords<Type extends RecordType>(
  connection: SqlConnection,
  table: Type,
  { projectId, limit }: { projectId: string; limit: number },
): Promise<RecordOfType<Type>[]> {
  return selectRecords(
    connection,
    table,
    'WHERE projectId = ? ORDER BY capturedAt DESC, id DESC LIMIT ?',
    [projectId, limit],
  );
}

export async function upsertRecord(connection: SqlConnection, record: FieldRecord): Promise<void> {
  const table = getTable(record);
  const columns = TABLE_COLUMNS[table];
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    getColumnValues(record),
  );
}

export async function deleteRecord(connection: SqlConnection, record: FieldRecord): Promise<void> {
  await connection.runAsync(`DELETE FROM ${getTable(record)} WHERE id = ?`, [record.id]);
}
