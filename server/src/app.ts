import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { ServerConfig } from './config.js';
import type { Database } from './db/database.js';
import { createDiagnosticsRouter } from './diagnostics/router.js';
import { ApiError } from './errors.js';
import { createHealthRouter } from './health/router.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import type { Planner } from './plan/planner.js';
import { createPlanRouter } from './plan/router.js';
import { createRateLimiter } from './rate-limit/rate-limiter.js';

export interface AppOptions {
  config: ServerConfig;
  planner: Planner;
  logger: Logger;
  /** Runs before the routes. */
  middleware?: RequestHandler[];
}

export function createApp(database: Database, options: AppOptions): Express {
  const { config, planner, logger, middleware = [] } = options;
  const rateLimiter = createRateLimiter(database, config);

  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('etag');

  app.use(createRequestLogger(logger), helmet(), ...middleware);
  app.use(createPlanRouter(planner, rateLimiter));
  app.use(createDiagnosticsRouter(database, rateLimiter));
  app.use(createHealthRouter(database));
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
