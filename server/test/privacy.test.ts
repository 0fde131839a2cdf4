import { describe, expect, it, vi } from 'vitest';

import type { Planner } from '../src/plan/planner.js';
import { useFakeTimeouts } from './support/fake-timers.js';
import { INSTALL_ID, PLAN_REQUEST } from './support/fixtures.js';
import {
  createCompletionReply,
  createErrorReply,
  stallBeforeHeaders,
  startMockLlm,
  type Reply,
} from './support/mock-llm.js';
import { startTestServer } from './support/test-server.js';

// Short enough to appear whole in the excerpt that a JSON syntax error quotes.
const PRIVATE_TEXT = 'PRIVATE';
const CLIENT_ADDRESS = '203.0.113.77';
const PRIVATE_BODY = { ...PLAN_REQUEST, title: PRIVATE_TEXT, destination: PRIVATE_TEXT };

async function startAuditedServer(planner?: Planner) {
  const server = await startTestServer({ planner, environment: { TRUST_PROXY: '1' } });

  function postPrivateRequest(path = '/v1/plan', body: object | string = PRIVATE_BODY) {
    const headers = { 'X-Forwarded-For': CLIENT_ADDRESS, 'User-Agent': PRIVATE_TEXT };
    return server.http.post(path).type('json').set(headers).send(body);
  }

  /** Returns the private values that the log or a table holds once the request is logged. */
  async function findLeakedValues() {
    await expect.poll(() => server.logEntries.at(-1)).toHaveProperty('durationMs');
    const rows = await server.database.query(`SELECT schema_to_xml('public', true, false, '')`);
    const output = JSON.stringify([server.logEntries, rows]);
    return [PRIVATE_TEXT, CLIENT_ADDRESS, '127.0.0.1', INSTALL_ID].filter((value) =>
      output.includes(value),
    );
  }

  return { ...server, postPrivateRequest, findLeakedValues };
}

describe('no text or address reaches the log or a table', () => {
  const privatePlan = JSON.stringify({ steps: [{ title: PRIVATE_TEXT, dayOffset: 1 }] });

  it.each<[string, Reply, number]>([
    ['a plan', createCompletionReply({ content: privatePlan }), 200],
    ['a malformed plan', createCompletionReply({ content: `{"steps":${PRIVATE_TEXT}}` }), 502],
    ['a refusal', createCompletionReply({ refusal: PRIVATE_TEXT }), 502],
    [
      'an error that quotes the prompt',
      createErrorReply(400, { message: PRIVATE_TEXT, code: PRIVATE_TEXT }),
      502,
    ],
    ['a body that is not JSON', (response) => response.type('json').send(PRIVATE_TEXT), 502],
  ])('when the LLM returns %s', async (_, reply, expectedStatus) => {
    const server = await startAuditedServer((await startMockLlm(reply)).planner);

    await server.postPrivateRequest().expect(expectedStatus);

    expect(await server.findLeakedValues()).toEqual([]);
  });

  it.each([
    ['malformed JSON', '/v1/plan', `{"title":${PRIVATE_TEXT}}`, 400],
    ['an invalid field', '/v1/plan', { ...PRIVATE_BODY, rhythmUnit: PRIVATE_TEXT }, 400],
    ['an unknown field', '/v1/plan', { ...PRIVATE_BODY, [PRIVATE_TEXT]: true }, 400],
    ['an oversized body', '/v1/plan', { title: PRIVATE_TEXT.repeat(3000) }, 413],
    ['a query string', `/v1/plan?title=${PRIVATE_TEXT}`, PRIVATE_BODY, 200],
    ['an unknown path', `/${PRIVATE_TEXT}`, PRIVATE_BODY, 404],
  ])('when the request has %s', async (_, path, body, expectedStatus) => {
    const server = await startAuditedServer();

    await server.postPrivateRequest(path, body).expect(expectedStatus);

    expect(await server.findLeakedValues()).toEqual([]);
  });

  it.each([
    ['an error whose message resembles a stack frame', new Error(`Failed\n    at ${PRIVATE_TEXT}`)],
    ['an error with a cause', new Error('Failed', { cause: new Error(PRIVATE_TEXT) })],
    ['a string', PRIVATE_TEXT],
  ])('when the planner throws %s', async (_, error) => {
    const server = await startAuditedServer({ proposeSteps: () => Promise.reject(error) });

    await server.postPrivateRequest().expect(500);

    expect(await server.findLeakedValues()).toEqual([]);
  });

  it('when the LLM times out', async () => {
    const { planner } = await startMockLlm(() => vi.advanceTimersByTime(25_000));
    const server = await startAuditedServer(planner);
    useFakeTimeouts();

    await server.postPrivateRequest().expect(504);

    expect(await server.findLeakedValues()).toEqual([]);
  });

  it('when a query with parameters fails', async () => {
    const server = await startAuditedServer();
    await server.database.query('ALTER TABLE install_activity ADD CHECK (false)');

    await server.postPrivateRequest('/v1/diagnostics', { installId: INSTALL_ID }).expect(503);

    expect(await server.findLeakedValues()).toEqual([]);
  });
});

describe('the log', () => {
  const requestFields = {
    level: 'info',
    time: expect.any(String),
    method: 'POST',
    path: '/v1/plan',
    durationMs: expect.any(Number),
  };

  it('holds only the method, path, duration and status of a request', async () => {
    const server = await startTestServer();

    await server.postPlan();

    await expect
      .poll(() => server.logEntries)
      .toEqual([{ ...requestFields, status: 200, msg: 'Request completed' }]);
  });

  it('records a disconnect as an aborted request, not as an error', async () => {
    const llm = await startMockLlm(stallBeforeHeaders);
    const server = await startTestServer({ planner: llm.planner });
    const request = server.postPlan();

    await Promise.allSettled([request, llm.firstCall.then(() => request.abort())]);

    await expect
      .poll(() => server.logEntries)
      .toEqual([{ ...requestFields, msg: 'Request aborted' }]);
  });

  it('identifies an LLM failure by its type and HTTP status', async () => {
    const { planner } = await startMockLlm(createErrorReply(401));
    const server = await startTestServer({ planner });

    await server.postPlan().expect(502);

    expect(server.logEntries[0]).toMatchObject({
      level: 'error',
      err: { type: 'AuthenticationError', code: 401 },
    });
  });
});
