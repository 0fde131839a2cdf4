import OpenAI from 'openai';

import type { LlmConfig } from '../config.js';
import { ApiError } from '../errors.js';
import type { Planner } from '../plan/planner.js';
import { parseCompletion } from './parse-completion.js';
import { buildMessages, RESPONSE_FORMAT } from './prompt.js';

// Bounds the cost of one request, with room for 60 steps.
const MAX_COMPLETION_TOKENS = 4096;

export function createLlmPlanner({ LLM_BASE_URL, LLM_MODEL, LLM_API_KEY }: LlmConfig): Planner {
  const client = new OpenAI({
    baseURL: LLM_BASE_URL,
    // The client requires a key. For an endpoint without one, a null header omits it.
    apiKey: LLM_API_KEY ?? 'unused',
    defaultHeaders: LLM_API_KEY === undefined ? { Authorization: null } : undefined,
    maxRetries: 0,
    // Its debug log holds request bodies.
    logLevel: 'off',
    // The user's text goes to the configured endpoint only.
    fetchOptions: { redirect: 'manual' },
  });

  return {
    async proposeSteps(request, signal) {
      const body = {
        model: LLM_MODEL,
        messages: buildMessages(request),
        response_format: RESPONSE_FORMAT,
        max_completion_tokens: MAX_COMPLETION_TOKENS,
      };
      const completion = await client.chat.completions
        .create(body, { signal })
        .catch((cause: unknown) => {
          throw new ApiError('upstream_failed', { cause });
        });
      return parseCompletion(completion);
    },
  };
}
