import { once } from 'node:events';

import { describe, expect, it, vi } from 'vitest';

import type { PlanStep } from '../src/plan/planner.js';
import { useFakeTimeouts } from './support/fake-timers.js';
import {
  createErrorReply,
  sendValidPlan,
  stallBeforeHeaders,
  stallInBody,
  startMockLlm,
} from './support/mock-llm.js';
import { startTestServer } from './support/test-server.js';

async function requestCheckpoints(steps: PlanStep[]) {
  const server = await startTestServer({ planner: { proposeSteps: async () => steps } });
  const response = await server.postPlan().expect(200);
  return response.body.checkpoints;
}

/** Sends a plan request and returns once the LLM has received it. */
async function startPendingPlan(reply = stallBeforeHeaders) {
  const llm = await startMockLlm(reply);
  const server = await startTestServer({ planner: llm.planner });
  useFakeTimeouts();
  const request = server.postPlan();
  const pendingResponse = Promise.resolve(request);
  const { response: llmResponse } = await llm.firstCall;
  return { request, pendingResponse, llmResponse };
}

describe('POST /v1/plan', () => {
  it("returns the LLM's steps as dated checkpoints", async () => {
    const { planner } = await startMockLlm();
    const server = await startTestServer({ planner });

    await server.postPlan().expect(200, {
      checkpoints: [
        { title: 'Draft the outline', dueDate: '2025-01-15' },
        { title: 'Submit the story', dueDate: '2025-03-31' },
      ],
    });
  });

  it('clamps due dates to the requested range', async () => {
    const checkpoints = await requestCheckpoints([
      { title: 'Early', dayOffset: -5 },
      { title: 'Late', dayOffset: Number.MAX_SAFE_INTEGER },
    ]);

    expect(checkpoints).toMatchObject([{ dueDate: '2025-01-01' }, { dueDate: '2025-03-31' }]);
  });

  it('sorts checkpoints by due date', async () => {
    const checkpoints = await requestCheckpoints([
      { title: 'Second', dayOffset: 20 },
      { title: 'First', dayOffset: 3 },
    ]);

    expect(checkpoints).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
  });

  it('keeps the first 60 steps', async () => {
    const steps = Array.from({ length: 61 }, (_, index) => ({
      title: `Step ${index + 1}`,
      dayOffset: index,
    }));

    const checkpoints = await requestCheckpoints(steps);

    expect(checkpoints).toHaveLength(60);
    expect(checkpoints.at(-1).title).toBe('Step 60');
  });

  it('truncates a title to 80 code points', async () => {
    const [checkpoint] = await requestCheckpoints([{ title: '🌟'.repeat(81), dayOffset: 1 }]);

    expect(checkpoint.title).toBe('🌟'.repeat(80));
  });

  it('joins the lines of a title', async () => {
    const [checkpoint] = await requestCheckpoints([
      { title: 'Draft\n  the outline', dayOffset: 1 },
    ]);

    expect(checkpoint.title).toBe('Draft the outline');
  });

  it.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
    'computes the same due date in the time zone %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      const [checkpoint] = await requestCheckpoints([{ title: 'Revise', dayOffset: 70 }]);

      expect(checkpoint.dueDate).toBe('2025-03-12');
    },
  );

  it('responds 502 when the LLM fails', async () => {
    const { planner } = await startMockLlm(createErrorReply(429));
    const server = await startTestServer({ planner });

    const response = await server.postPlan().expect(502);

    expect(response.body).toEqual({
      error: { code: 'upstream_failed', message: expect.any(String) },
    });
  });

  it('responds 500 to an unexpected error', async () => {
    const planner = { proposeSteps: () => Promise.reject(new TypeError('Internal detail')) };
    const server = await startTestServer({ planner });

    await server.postPlan().expect(500, {
      error: { code: 'internal_error', message: 'The server failed unexpectedly' },
    });
  });
});

describe('a pending plan request', () => {
  it('succeeds when the LLM replies just within 25 s', async () => {
    const { pendingResponse, llmResponse } = await startPendingPlan();

    vi.advanceTimersByTime(24_999);
    sendValidPlan(llmResponse);

    expect((await pendingResponse).status).toBe(200);
  });

  it.each([
    ['before its headers', stallBeforeHeaders],
    ['in its body', stallInBody],
  ])('responds 504 after 25 s when the LLM stalls %s', async (_, reply) => {
    const { pendingResponse } = await startPendingPlan(reply);

    vi.advanceTimersByTime(25_000);

    const { status, body } = await pendingResponse;
    expect([status, body.error.code]).toEqual([504, 'upstream_timeout']);
  });

  it('closes the LLM connection when the client disconnects', async () => {
    const { request, pendingResponse, llmResponse } = await startPendingPlan();

    request.abort();
    await Promise.allSettled([pendingResponse, once(llmResponse, 'close')]);

    expect(llmResponse).toMatchObject({ destroyed: true, writableEnded: false });
  });
});
