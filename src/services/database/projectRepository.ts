import type { Project, ProjectSummary } from '@/src/domain/records/types';

import type { Database } from './openDatabase';
import {
  activateProject,
  deleteProject,
  insertProject,
  selectActiveProject,
  selectProjects,
  updateProjectName,
} from './projectQueries';

export interface ProjectRepository {
  /** Returns the newest project first. */
  listProjects(): Promise<ProjectSummary[]>;
  getActiveProject(): Promise<Project | null>;
  /** Activates the new project. Rejects with DuplicateProjectNameError when name is in use. */
  createProject(name: string): Promise<Project>;
  /** Rejects with DuplicateProjectNameError when another project has the name. */
  renameProject(projectId: string, name: string): Promise<void>;
  setActiveProject(projectId: string): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
}

export function createProjectRepository(
  database: Database,
  createId: () => string,
): ProjectRepository {
  return {
    listProjects: () => database.read(selectProjects),
    getActiveProject: () => database.read(selectActiveProject),
    createProject: (name) =>
      database.write((connection) => insertProject(connection, createId(), name)),
    renameProject: (projectId, name) =>
      database.write((connection) => updateProjectName(connection, projectId, name)),
    setActiveProject: (projectId) =>
      database.write((connection) => activateProject(connection, projectId)),
    deleteProject: (projectId) =>
      database.write((connection) => deleteProject(connection, projectId)),
  };
}
