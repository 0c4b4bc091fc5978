import isEqual from 'lodash/isEqual';

import type {
  FieldRecord,
  ProjectRecords,
  RecordDraft,
  RecordType,
} from '@/src/domain/records/types';

import type { Database } from './openDatabase';
import { insertProject, markProjectUpdated, selectActiveProject } from './projectQueries';
import { createRecordCache } from './recordCache';
import {
  deleteRecord,
  type RecordOfType,
  selectNewestRecords,
  selectRecord,
  upsertRecord,
} from './recordQueries';
import type { SqlConnection } from './SqlConnection';

const DEFAULT_PROJECT_NAME = 'Project 1';

export interface RecordRepository {
  /** Without projectId, adds to the active project, and creates "Project 1" when there is none. */
  addRecord(draft: RecordDraft, projectId?: string): Promise<FieldRecord>;
  getRecord(recordId: string): Promise<FieldRecord | null>;
  /**
   * Replaces the record with applyChanges(storedRecord) in one transaction. A changed projectId
   * moves it. Resolves to null when the record no longer exists.
   */
  updateRecord(
    recordId: string,
    applyChanges: (storedRecord: FieldRecord) => FieldRecord,
  ): Promise<FieldRecord | null>;
  deleteRecord(recordId: string): Promise<void>;
  /** Returns the same object until one of the project's records changes. */
  loadProjectRecords(projectId: string): Promise<ProjectRecords>;
  listNewestRecords<Type extends RecordType>(
    recordType: Type,
    projectId: string,
    limit: number,
  ): Promise<RecordOfType<Type>[]>;
}

export function createRecordRepository(
  database: Database,
  createId: () => string,
): RecordRepository {
  const recordCache = createRecordCache(database);

  async function resolveActiveProjectId(connection: SqlConnection): Promise<string> {
    const project =
      (await selectActiveProject(connection)) ??
      (await insertProject(connection, createId(), DEFAULT_PROJECT_NAME));
    return project.id;
  }

  async function markRecordChanged(connection: SqlConnection, record: FieldRecord): Promise<void> {
    recordCache.invalidateRecord(record);
    await markProjectUpdated(connection, record.projectId);
  }

  return {
    addRecord: (draft, requestedProjectId) =>
      database.write(async (connection) => {
        // Resolved inside the transaction: a queued project deletion may change the active project.
        const projectId = requestedProjectId ?? (await resolveActiveProjectId(connection));
        const record = { ...draft, id: createId(), projectId };
        await upsertRecord(connection, record);
        await markRecordChanged(connection, record);
        return record;
      }),

    getRecord: (recordId) => database.read((connection) => selectRecord(connection, recordId)),

    updateRecord: (recordId, applyChanges) =>
      database.write(async (connection) => {
        const storedRecord = await selectRecord(connection, recordId);
        if (!storedRecord) return null;
        const updatedRecord = applyChanges(storedRecord);
        if (isEqual(updatedRecord, storedRecord)) return storedRecord;

        await upsertRecord(connection, updatedRecord);
        // A move changes two projects.
        await markRecordChanged(connection, storedRecord);
        await markRecordChanged(connection, updatedRecord);
        return updatedRecord;
      }),

    deleteRecord: (recordId) =>
      database.write(async (connection) => {
        const record = await selectRecord(connection, recordId);
        if (!record) return;
        await deleteRecord(connection, record);
        await markRecordChanged(connection, record);
      }),

    loadProjectRecords: recordCache.loadProjectRecords,

    listNewestRecords: (recordType, projectId, limit) =>
      database.read((connection) =>
        selectNewestRecords(connection, recordType, { projectId, limit }),
      ),
  };
}
