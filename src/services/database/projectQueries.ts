import type { Project, ProjectSummary } from '@/src/domain/records/types';
import { getComparisonKey, parseText } from '@/src/domain/validation/parseText';

import type { SqlConnection } from './SqlConnection';

const PROJECT_COLUMNS = 'id, name, createdAt, updatedAt, isActive';
const NEWEST_FIRST = 'ORDER BY createdAt DESC, rowid DESC';

type Row<Entity> = Omit<Entity, 'isActive'> & { isActive: number };

export class DuplicateProjectNameError extends Error {
  constructor(readonly existingName: string) {
    super(`name must be unique, but a project named "${existingName}" exists`);
  }
}

/**
 * Returns the trimmed name. Throws when it is invalid or belongs to a project other than projectId.
 */
async function validateName(
  connection: SqlConnection,
  projectId: string,
  typedName: string,
): Promise<string> {
  const { value: name, error } = parseText(typedName, 'projectName');
  if (error !== undefined) throw new RangeError(`name "${typedName}" is invalid: ${error}`);

  // nameKey replaces COLLATE NOCASE, which folds ASCII only.
  const duplicate = await connection.getFirstAsync<{ name: string }>(
    'SELECT name FROM projects WHERE nameKey = ? AND id != ?',
    [getComparisonKey(name), projectId],
  );
  if (duplicate) throw new DuplicateProjectNameError(duplicate.name);
  return name;
}

export async function selectProjects(connection: SqlConnection): Promise<ProjectSummary[]> {
  const rows = await connection.getAllAsync<Row<ProjectSummary>>(
    `SELECT ${PROJECT_COLUMNS},
      (SELECT COUNT(*) FROM measurements WHERE projectId = projects.id) AS measurementCount,
      (SELECT COUNT(*) FROM shots WHERE projectId = projects.id) AS shotCount
    FROM projects ${NEWEST_FIRST}`,
    [],
  );
  return rows.map((row) => ({ ...row, isActive: row.isActive === 1 }));
}

export async function selectActiveProject(connection: SqlConnection): Promise<Project | null> {
  const row = await connection.getFirstAsync<Row<Project>>(
    `SELECT ${PROJECT_COLUMNS} FROM projects WHERE isActive = 1`,
    [],
  );
  return row && { ...row, isActive: true };
}

export async function activateProject(connection: SqlConnection, projectId: string): Promise<void> {
  await connection.runAsync('UPDATE projects SET isActive = 0 WHERE isActive = 1', []);
  const { changes } = await connection.runAsync('UPDATE projects SET isActive = 1 WHERE id = ?', [
    projectId,
  ]);
  if (changes === 0) throw new RangeError(`projectId "${projectId}" does not exist`);
}

/** The inserted project becomes the active one. */
export async function insertProject(
  connection: SqlConnection,
  id: string,
  typedName: string,
): Promise<Project> {
  const name = await validateName(connection, id, typedName);
  const createdAt = new Date().toISOString();
  await connection.runAsync(
    `INSERT INTO projects (${PROJECT_COLUMNS}, nameKey) VALUES (?, ?, ?, ?, 0, ?)`,
    [id, name, createdAt, createdAt, getComparisonKey(name)],
  );
  await activateProject(connection, id);
  return { id, name, createdAt, updatedAt: createdAt, isActive: true };
}

export async function markProjectUpdated(
  connection: SqlConnection,
  projectId: string,
): Promise<void> {
  await connection.runAsync('UPDATE projects SET updatedAt = ? WHERE id = ?', [
    new Date().toISOString(),
    projectId,
  ]);
}

export async function updateProjectName(
  connection: SqlConnection,
  projectId: string,
  typedName: string,
): Promise<void> {
  const name = await validateName(connection, projectId, typedName);
  await connection.runAsync('UPDATE projects SET name = ?, nameKey = ? WHERE id = ?', [
    name,
    getComparisonKey(name),
    projectId,
  ]);
  await markProjectUpdated(connection, projectId);
}

/** Records are deleted by cascade. When no project is left active, the newest one is activated. */
export async function deleteProject(connection: SqlConnection, projectId: string): Promise<void> {
  await connection.runAsync('DELETE FROM projects WHERE id = ?', [projectId]);
  await connection.runAsync(
    `UPDATE projects SET isActive = 1
    WHERE id = (SELECT id FROM projects ${NEWEST_FIRST} LIMIT 1)
      AND NOT EXISTS (SELECT 1 FROM projects WHERE isActive = 1)`,
    [],
  );
}
