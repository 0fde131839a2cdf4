import { describe, expect, it } from 'vitest';

import { startMockLlm } from './support/mock-llm.js';
import { createProductionEnvironment, startServerProcess } from './support/server-process.js';

/** Starts two processes on one empty database, and sends each 100 plan requests at once. */
async function countConcurrentStatuses(overrides: object, getAddress: (index: number) => string) {
  const llm = await startMockLlm();
  const environment = {
    ...(await createProductionEnvironment(llm.baseUrl)),
    TRUST_PROXY: '1',
    ...overrides,
  };
  const instances = await Promise.all([
    startServerProcess('src/index.ts', environment),
    startServerProcess('src/index.ts', environment),
  ]);

  const responses = await Promise.all(
    instances.flatMap(({ postPlan }) =>
      Array.from({ length: 100 }, (_, index) =>
        postPlan().set('X-Forwarded-For', getAddress(index)),
      ),
    ),
  );

  const countStatus = (status: number) =>
    responses.filter((response) => response.status === status).length;
  return { admitted: countStatus(200), rejected: countStatus(429), llmCalls: llm.requests.length };
}

describe('two instances under 200 concurrent requests', () => {
  it('admit exactly the per-client limit', async () => {
    const counts = await countConcurrentStatuses(
      { PLAN_CLIENT_LIMIT_PER_HOUR: '20' },
      () => '203.0.113.1',
    );

    expect(counts).toEqual({ admitted: 20, rejected: 180, llmCalls: 20 });
  });

  it('admit exactly the global limit', async () => {
    const counts = await countConcurrentStatuses(
      { PLAN_GLOBAL_LIMIT_PER_DAY: '50' },
      (index) => `203.0.113.${index}`,
    );

    expect(counts).toEqual({ admitted: 50, rejected: 150, llmCalls: 50 });
  });
});
