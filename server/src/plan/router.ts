import { Router } from 'express';

import { readJsonBody, validateBody } from '../http/body.js';
import { createDisconnectSignal } from '../http/disconnect-signal.js';
import type { RateLimiter } from '../rate-limit/rate-limiter.js';
import { createPlan } from './create-plan.js';
import type { Planner } from './planner.js';
import { planRequestSchema } from './schemas.js';

export function createPlanRouter(planner: Planner, rateLimiter: RateLimiter): Router {
  return Router().post('/v1/plan', readJsonBody, async (request, response) => {
    const planRequest = validateBody(planRequestSchema, request.body);
    await rateLimiter.consumePlanQuota(request.ip);
    response.json(await createPlan(planner, planRequest, createDisconnectSignal(response)));
  });
}
