import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { activeProjectIdAtom } from '@/src/atoms/project';
import type { ProjectRecords, RecordType } from '@/src/domain/records/types';
import type { RecordOfType } from '@/src/services/database/recordQueries';

import { type Query, useRepositoryQuery } from './useRepositoryQuery';

const NO_RECORDS: ProjectRecords = { measurements: [], shots: [] };

export function useRecords(projectId: string | null): Query<ProjectRecords> {
  return useRepositoryQuery(
    useCallback(
      async (repository) => (projectId ? repository.loadProjectRecords(projectId) : NO_RECORDS),
      [projectId],
    ),
  );
}

/** Returns up to `limit` records of the active project, newest first. */
export function useNewestRecords<Type extends RecordType>(
  recordType: Type,
  limit: number,
): Query<RecordOfType<Type>[]> {
  const projectId = useAtomValue(activeProjectIdAtom);

  return useRepositoryQuery(
    useCallback(
      async (repository) =>
        projectId ? repository.listNewestRecords(recordType, projectId, limit) : [],
      [limit, projectId, recordType],
    ),
  );
}
