import { sql } from 'drizzle-orm';
import { Router } from 'express';

import { throwDatabaseUnavailable, type Database } from '../db/database.js';
import type { HealthResponse } from './schemas.js';

const HEALTHY_RESPONSE: HealthResponse = { status: 'ok' };

export function createHealthRouter(database: Database): Router {
  return Router()
    .get('/healthz', (_request, response) => {
      response.json(HEALTHY_RESPONSE);
    })
    .get('/readyz', async (_request, response) => {
      await database.execute(sql`SELECT 1`).catch(throwDatabaseUnavailable);
      response.json(HEALTHY_RESPONSE);
    });
}
