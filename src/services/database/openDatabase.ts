import { migrateSchema } from './schema';
import type { SqlConnection } from './SqlConnection';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Runs operations one at a time. In expo-sqlite, overlapping transactions corrupt each other, and
 * any other statement joins the transaction that is open.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs operation in one transaction, and notifies the subscribers after the commit. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  subscribe(onCommit: () => void): () => void;
}

function createQueuedDatabase(connection: SqlConnection): Database {
  const commitListeners = new Set<() => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const result = queueTail.then(() => operation(connection));
    // The caller receives the rejection; the queue continues.
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    let result!: Result;
    await connection.withTransactionAsync(async () => {
      result = await operation(connection);
    });
    commitListeners.forEach((onCommit) => onCommit());
    return result;
  }

  return {
    read: enqueueOperation,
    write: (operation) => enqueueOperation(() => runTransaction(operation)),
    subscribe(onCommit) {
      commitListeners.add(onCommit);
      return () => commitListeners.delete(onCommit);
    },
  };
}

/** Configures and migrates connection. Closes it on failure, and never deletes data. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    // With synchronous = FULL, a commit survives a power loss.
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
    );
    await migrateSchema(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createQueuedDatabase(connection);
}
