import initSqlJs from 'sql.js';

import type { SqlConnection } from '../src/device';

export interface SqlJsConnection extends SqlConnection {
  /** Every statement and script executed so far. */
  executedSql: string[];
  /** Rejects each statement for which `shouldFail` returns true. `null` stops the failures. */
  setFailureCondition(shouldFail: ((sql: string) => boolean) | null): void;
  /** Returns the database file. sql.js resets the pragmas, so open the database again after it. */
  exportFile(): Uint8Array;
}

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openSqlJsConnection(file?: Uint8Array): Promise<SqlJsConnection> {
  const sqlite = new (await initSqlJs()).Database(file);
  const executedSql: string[] = [];
  let failureCondition: ((sql: string) => boolean) | null = null;

  function recordSql(sql: string) {
    if (failureCondition?.(sql)) throw new Error(`Injected failure in: ${sql}`);
    executedSql.push(sql);
  }

  return {
    executedSql,
    async executeScript(sql) {
      recordSql(sql);
      sqlite.exec(sql);
    },
    async executeStatement(sql, parameters) {
      recordSql(sql);
      return sqlite.exec(sql, parameters)[0]?.values ?? [];
    },
    // The data must outlive the connection, as a file does, so that a test can open it again.
    close: () => Promise.resolve(),
    setFailureCondition(shouldFail) {
      failureCondition = shouldFail;
    },
    exportFile: () => sqlite.export(),
  };
}
