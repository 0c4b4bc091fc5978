import Sqlite from 'better-sqlite3';

import type { SqlConnection } from '@/src/services/database/SqlConnection';

interface TestConnection extends SqlConnection {
  sqlite: Sqlite.Database;
  /** Statements that match this pattern reject. */
  failingSqlPattern: RegExp | null;
}

/** Real in-memory SQLite behind the expo-sqlite methods that the app uses. */
export function createSqliteConnection(): TestConnection {
  const sqlite = new Sqlite(':memory:');
  // expo-sqlite's default. better-sqlite3 turns it on, which would hide a missing pragma.
  sqlite.pragma('foreign_keys = OFF');

  function prepareStatement(sql: string) {
    if (connection.failingSqlPattern?.test(sql)) throw new Error('Simulated SQLITE_IOERR');
    return sqlite.prepare(sql);
  }

  const connection: TestConnection = {
    sqlite,
    failingSqlPattern: null,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => prepareStatement(sql).run(parameters),
    getAllAsync: async <Row>(sql: string, parameters: unknown[]) =>
      prepareStatement(sql).all(parameters) as Row[],
    getFirstAsync: async <Row>(sql: string, parameters: unknown[]) =>
      (prepareStatement(sql).get(parameters) as Row | undefined) ?? null,
    // The data must outlive the connection, as a file does.
    closeAsync: async () => undefined,

    async withTransactionAsync(task) {
      try {
        sqlite.exec('BEGIN');
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
  return connection;
}
