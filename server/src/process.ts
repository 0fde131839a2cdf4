import type { Logger } from 'pino';

import type { AppOptions } from './app.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, so that a duplicate signal forwarded by npm does not interrupt the drain.
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Serves until SIGTERM or SIGINT. A failure to start logs one line and exits with code 1. */
export async function runServerProcess(createOptions: (logger: Logger) => AppOptions) {
  const logger = createLogger();

  // Node's default handler prints the error's message and properties, which can quote a request.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  let server;
  try {
    server = await startServer(createOptions(logger));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    // A startup error involves no request, so its message is safe to log.
    logger.fatal({ err: error.cause }, error.message);
    process.exit(1);
  }

  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server.port }, 'Server listening');

  await shutdownSignal;
  logger.info('Server draining');
  await server.stop();
  logger.info('Server stopped');
}
