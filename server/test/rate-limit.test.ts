import { describe, expect, it, vi } from 'vitest';

import { computeClientKey } from '../src/rate-limit/client-key.js';
import { useFakeDate } from './support/fake-timers.js';
import { HMAC_SECRET } from './support/fixtures.js';
import { startMockLlm } from './support/mock-llm.js';
import { startTestServer } from './support/test-server.js';

const FIRST_ADDRESS = '203.0.113.1';
const SECOND_ADDRESS = '203.0.113.2';

/** Starts a server behind one proxy that admits one plan per client and hour. */
async function startLimitedServer(overrides = {}) {
  const llm = await startMockLlm();
  const environment = { TRUST_PROXY: '1', PLAN_CLIENT_LIMIT_PER_HOUR: '1', ...overrides };
  const server = await startTestServer({ planner: llm.planner, environment });
  const postPlanFrom = (address: string) => server.postPlan().set('X-Forwarded-For', address);
  return { ...server, llm, postPlanFrom };
}

describe('the per-client plan limit', () => {
  it('responds 429 with the seconds left in the window', async () => {
    useFakeDate('2025-01-01T10:00:00Z');
    const server = await startLimitedServer();
    await server.postPlan().expect(200);

    vi.setSystemTime('2025-01-01T10:45:00Z');
    const response = await server.postPlan().expect(429).expect('Retry-After', '900');

    expect(response.body).toEqual({ error: { code: 'rate_limited', message: expect.any(String) } });
  });

  it('does not call the LLM for a rejected request', async () => {
    const server = await startLimitedServer();

    await server.postPlan().expect(200);
    await server.postPlan().expect(429);

    expect(server.llm.requests.length).toBe(1);
  });

  it('resets after an hour', async () => {
    useFakeDate('2025-01-01T10:00:00Z');
    const server = await startLimitedServer();
    await server.postPlan().expect(200);

    vi.setSystemTime('2025-01-01T11:00:00Z');

    await server.postPlan().expect(200);
  });

  it('does not count an invalid request', async () => {
    const server = await startLimitedServer();

    await server.postPlan({ title: '' }).expect(400);
    await server.postPlan().expect(200);
  });

  it('does not count a diagnostics request', async () => {
    const server = await startLimitedServer();

    await server.postDiagnostics().expect(204);
    await server.postPlan().expect(200);
  });

  it('counts each client separately', async () => {
    const { postPlanFrom } = await startLimitedServer();

    await postPlanFrom(FIRST_ADDRESS).expect(200);
    await postPlanFrom(SECOND_ADDRESS).expect(200);
  });

  it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const { postPlanFrom } = await startLimitedServer({ TRUST_PROXY: undefined });

    await postPlanFrom(FIRST_ADDRESS).expect(200);
    await postPlanFrom(SECOND_ADDRESS).expect(429);
  });

  it('ignores addresses that the client prepends to X-Forwarded-For', async () => {
    const { postPlanFrom } = await startLimitedServer();

    await postPlanFrom(FIRST_ADDRESS).expect(200);
    await postPlanFrom(`${SECOND_ADDRESS}, ${FIRST_ADDRESS}`).expect(429);
  });
});

describe('the global plan limit', () => {
  async function exhaustGlobalLimit(timestamp: string) {
    useFakeDate(timestamp);
    const server = await startLimitedServer({ PLAN_GLOBAL_LIMIT_PER_DAY: '1' });
    await server.postPlanFrom(FIRST_ADDRESS).expect(200);
    return server;
  }

  it('responds 429 to any client with the seconds until midnight UTC', async () => {
    const { postPlanFrom } = await exhaustGlobalLimit('2025-01-01T22:00:00Z');

    await postPlanFrom(SECOND_ADDRESS).expect(429).expect('Retry-After', '7200');
  });

  it('resets at midnight UTC', async () => {
    const { postPlanFrom } = await exhaustGlobalLimit('2025-01-01T23:59:59.999Z');

    vi.setSystemTime('2025-01-02T00:00:00Z');

    await postPlanFrom(SECOND_ADDRESS).expect(200);
  });

  it('does not count a request that the per-client limit rejects', async () => {
    const { postPlanFrom } = await startLimitedServer({ PLAN_GLOBAL_LIMIT_PER_DAY: '2' });
    await postPlanFrom(FIRST_ADDRESS).expect(200);
    await postPlanFrom(FIRST_ADDRESS).expect(429);

    await postPlanFrom(SECOND_ADDRESS).expect(200);
  });
});

describe('computeClientKey', () => {
  const computeKey = (address: string) => computeClientKey(HMAC_SECRET, address);

  it('depends on the secret', () => {
    expect(computeClientKey('another-secret', FIRST_ADDRESS)).not.toBe(computeKey(FIRST_ADDRESS));
  });

  it('treats an IPv4-mapped address as its IPv4 address', () => {
    expect(computeKey(`::ffff:${FIRST_ADDRESS}`)).toBe(computeKey(FIRST_ADDRESS));
  });

  it('is equal within an IPv6 /64 network', () => {
    expect(computeKey('2001:db8:0:1::1')).toBe(computeKey('2001:DB8:0:1:ffff::2'));
  });

  it('differs between IPv6 /64 networks', () => {
    expect(computeKey('2001:db8:0:1::1')).not.toBe(computeKey('2001:db8:0:2::1'));
  });
});
