import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '../device';
import { createTaskQueue } from '../task-queue';
import { applyMigrations } from './migrate';
import migrationScripts from './migrations/bundle.json' with { type: 'json' };
import { runInTransaction } from './transaction';

/** Drizzle's query builder. It is valid only inside the operation that receives it. */
export type Session = SqliteRemoteDatabase;

/**
 * One connection behind a queue, so that no statement joins another operation's transaction.
 * An operation that awaits another `Database` call deadlocks: pass its `Session` down instead.
 */
export interface Database {
  runQuery<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
  runTransaction<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
}

/** Migrates the database. If that fails, the connection is closed and the data is unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    // A migration that rebuilds a table drops it, which would cascade with foreign keys on.
    await connection.executeScript('PRAGMA foreign_keys = OFF');
    await applyMigrations(connection, migrationScripts);
    await connection.executeScript('PRAGMA foreign_keys = ON');
    // Deleted text must stay neither in free pages nor in a write-ahead log.
    await connection.executeScript('PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE');
    // A search reads every entry, and 5,000 of them exceed the default cache of 2,000 KiB.
    await connection.executeScript('PRAGMA cache_size = -16000');
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueueTask = createTaskQueue();
  const session = drizzle(async (sql, parameters: SqlValue[], method) => {
    if (method === 'get') throw new Error('Method "get" is unsupported: select with limit(1)');
    return { rows: await connection.executeStatement(sql, parameters) };
  });

  return {
    runQuery: (operation) => enqueueTask(() => operation(session)),
    runTransaction: (operation) =>
      enqueueTask(() => runInTransaction(connection, () => operation(session))),
  };
}
