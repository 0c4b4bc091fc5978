import type { ProjectSummary } from '@/src/domain/records/types';
import type { Repository } from '@/src/services/database/openRepository';

import { type Query, useRepositoryQuery } from './useRepositoryQuery';

function loadProjects(repository: Repository): Promise<ProjectSummary[]> {
  return repository.listProjects();
}

export function useProjects(): Query<ProjectSummary[]> {
  return useRepositoryQuery(loadProjects);
}
