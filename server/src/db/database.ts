import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { ApiError } from '../errors.js';

const DATABASE_TIMEOUT_MS = 4000;

export type Database = ReturnType<typeof createDatabase>;

export function createDatabase(databaseUrl: string, logger: Logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without a listener, a dropped idle connection ends the process.
  pool.on('error', (error) => {
    logger.warn({ err: error }, 'An idle database connection was closed');
  });
  return drizzle(pool);
}

export function throwDatabaseUnavailable(cause: unknown): never {
  throw new ApiError('database_unavailable', { cause });
}
