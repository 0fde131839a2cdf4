import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpTerminator } from 'http-terminator';

import { createApp, type AppOptions } from './app.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { startRetentionJob } from './db/retention.js';

// Longer than the planner's timeout, so that every running request is answered.
const DRAIN_TIMEOUT_MS = 30_000;

interface RunningServer {
  port: number;
  /** Refuses new connections, waits for running requests and closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer(options: AppOptions): Promise<RunningServer> {
  const { config, logger } = options;
  await migrateDatabase(config.DATABASE_URL);

  const database = createDatabase(config.DATABASE_URL, logger);
  const server = createServer(createApp(database, options));
  const terminator = createHttpTerminator({ server, gracefulTerminationTimeout: DRAIN_TIMEOUT_MS });
  await once(server.listen(config.PORT), 'listening');
  const stopRetentionJob = await startRetentionJob(database, logger);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      stopRetentionJob();
      await terminator.terminate();
      await database.$client.end();
    },
  };
}
