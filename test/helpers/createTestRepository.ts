import { openRepository } from '@/src/services/database/openRepository';

import { createSequentialId } from '../fakes/createSequentialId';
import { createSqliteConnection } from '../fakes/createSqliteConnection';

export async function createTestRepository(connection = createSqliteConnection()) {
  return { ...(await openRepository(connection, createSequentialId)), connection };
}
