import { randomUUID } from 'node:crypto';

import cors from 'cors';
import type { Logger } from 'pino';
import { z } from 'zod';

import { llmConfigSchema, parseConfig, serverConfigSchema } from '../src/config.js';
import { createLlmPlanner } from '../src/llm/llm-planner.js';
import type { Planner } from '../src/plan/planner.js';
import { runServerProcess } from '../src/process.js';
import { createFakePlanner } from './fake-planner.js';

// Any host, because the preview is opened as localhost and by the computer's LAN address.
const DEFAULT_PREVIEW_ORIGIN = /^http:\/\/[^/]+:8082$/;

const devConfigSchema = serverConfigSchema.extend({
  // A new secret on each start also resets the per-client limits.
  RATE_LIMIT_HMAC_SECRET: serverConfigSchema.shape.RATE_LIMIT_HMAC_SECRET.default(randomUUID()),
  PREVIEW_ORIGIN: z.url('must be an origin, such as http://localhost:8082').optional(),
});

function selectPlanner(logger: Logger): Planner {
  if (process.env.LLM_BASE_URL) return createLlmPlanner(parseConfig(llmConfigSchema, process.env));

  logger.warn('LLM_BASE_URL is not set: plans come from a deterministic stand-in planner');
  return createFakePlanner();
}

await runServerProcess((logger) => {
  const config = parseConfig(devConfigSchema, process.env);
  return {
    config,
    logger,
    planner: selectPlanner(logger),
    middleware: [cors({ origin: [config.PREVIEW_ORIGIN ?? DEFAULT_PREVIEW_ORIGIN] })],
  };
});
