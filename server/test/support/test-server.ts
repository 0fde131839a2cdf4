import { onTestFinished } from 'vitest';

import { createFakePlanner } from '../../dev/fake-planner.js';
import { parseConfig, serverConfigSchema } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createApiClient } from './api-client.js';
import { HMAC_SECRET } from './fixtures.js';
import { createTemporaryDatabase } from './temporary-database.js';
import type { Planner } from '../../src/plan/planner.js';

interface TestServerOptions {
  planner?: Planner;
  environment?: NodeJS.ProcessEnv;
  database?: Awaited<ReturnType<typeof createTestDatabase>>;
}

export async function createTestDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  return database;
}

/** Runs the server in this process until the current test ends, by default on a new database. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { planner = createFakePlanner(), database = await createTestDatabase() } = options;
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: database.url,
    RATE_LIMIT_HMAC_SECRET: HMAC_SECRET,
    PORT: '0',
    ...options.environment,
  });
  const logEntries: object[] = [];
  const logger = createLogger({ write: (line) => logEntries.push(JSON.parse(line)) });

  const { port, stop } = await startServer({ config, planner, logger });
  onTestFinished(stop);
  return { ...createApiClient(port), port, database, logEntries };
}
