import last from 'lodash/last';
import sortedIndexBy from 'lodash/sortedIndexBy';

import { isMeasurement } from '@/src/domain/records/recordFields';
import type { FieldRecord, ProjectRecords, RecordType } from '@/src/domain/records/types';

import type { Database } from './openDatabase';
import { type RecordOfType, selectRecord, selectRecordPage } from './recordQueries';

/** Each page is one queued operation, so a capture waits for at most one page. */
const PAGE_SIZE = 2000;

/** Holds the records of the last loaded project for all tabs, and rereads only changed records. */
interface RecordCache {
  loadProjectRecords(projectId: string): Promise<ProjectRecords>;
  invalidateRecord(record: FieldRecord): void;
}

interface CacheEntry {
  projectId: string;
  records: Promise<ProjectRecords>;
  invalidIds: Set<string>;
}

async function readTable<Type extends RecordType>(
  database: Database,
  table: Type,
  projectId: string,
): Promise<RecordOfType<Type>[]> {
  const records: RecordOfType<Type>[] = [];
  let page: RecordOfType<Type>[];
  do {
    const query = { projectId, after: last(records), limit: PAGE_SIZE };
    page = await database.read((connection) => selectRecordPage(connection, table, query));
    records.push(...page);
  } while (page.length === PAGE_SIZE);
  return records;
}

async function readProject(database: Database, projectId: string): Promise<ProjectRecords> {
  return {
    measurements: await readTable(database, 'measurements', projectId),
    shots: await readTable(database, 'shots', projectId),
  };
}

function insertInCaptureOrder<Item extends FieldRecord>(records: Item[], record: Item): void {
  const index = sortedIndexBy(records, record, ({ capturedAt, id }) => capturedAt + id);
  records.splice(index, 0, record);
}

async function rereadInvalidRecords(
  database: Database,
  { projectId, records, invalidIds }: CacheEntry,
): Promise<ProjectRecords> {
  const cachedRecords = await records;
  if (invalidIds.size === 0) return cachedRecords;

  const measurements = cachedRecords.measurements.filter(({ id }) => !invalidIds.has(id));
  const shots = cachedRecords.shots.filter(({ id }) => !invalidIds.has(id));
  for (const recordId of invalidIds) {
    const record = await database.read((connection) => selectRecord(connection, recordId));
    if (record?.projectId !== projectId) continue;
    if (isMeasurement(record)) insertInCaptureOrder(measurements, record);
    else insertInCaptureOrder(shots, record);
  }
  return { measurements, shots };
}

export function createRecordCache(database: Database): RecordCache {
  let entry: CacheEntry | null = null;

  return {
    async loadProjectRecords(projectId) {
      const records =
        entry?.projectId === projectId
          ? rereadInvalidRecords(database, entry)
          : readProject(database, projectId);
      entry = { projectId, records, invalidIds: new Set() };
      try {
        return await records;
      } catch (error) {
        entry = null;
        throw error;
      }
    },

    invalidateRecord(record) {
      if (entry?.projectId === record.projectId) entry.invalidIds.add(record.id);
    },
  };
}
