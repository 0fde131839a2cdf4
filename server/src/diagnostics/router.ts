import { Router } from 'express';

import type { Database } from '../db/database.js';
import { readJsonBody, validateBody } from '../http/body.js';
import type { RateLimiter } from '../rate-limit/rate-limiter.js';
import { recordInstallActivity } from './record-install-activity.js';
import { diagnosticsRequestSchema } from './schemas.js';

export function createDiagnosticsRouter(database: Database, rateLimiter: RateLimiter): Router {
  return Router().post('/v1/diagnostics', readJsonBody, async (request, response) => {
    const { installId } = validateBody(diagnosticsRequestSchema, request.body);
    await rateLimiter.consumeDiagnosticsQuota(request.ip);
    await recordInstallActivity(database, installId);
    response.status(204).end();
  });
}
