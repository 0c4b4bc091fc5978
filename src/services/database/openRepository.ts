import { type Database, openDatabase } from './openDatabase';
import { createProjectRepository, type ProjectRepository } from './projectRepository';
import { createRecordRepository, type RecordRepository } from './recordRepository';
import type { SqlConnection } from './SqlConnection';

export type Repository = ProjectRepository & RecordRepository & Pick<Database, 'subscribe'>;

export async function openRepository(
  connection: SqlConnection,
  createId: () => string,
): Promise<Repository> {
  const database = await openDatabase(connection);

  return {
    ...createProjectRepository(database, createId),
    ...createRecordRepository(database, createId),
    subscribe: database.subscribe,
  };
}
