import type { ProjectSummary } from '../records/types';
import { formatCount } from './formatCount';
import { formatRelativeDate } from './formatDate';

export function getRecordCount(project: ProjectSummary): number {
  return project.measurementCount + project.shotCount;
}

export function formatRecordCount(project: ProjectSummary): string {
  return formatCount(getRecordCount(project), 'record');
}

/** Returns "31 records · Today 14:52". */
export function formatProjectSummary(project: ProjectSummary): string {
  return `${formatRecordCount(project)} · ${formatRelativeDate(project.updatedAt)}`;
}
