import { describe, expect, it } from 'vitest';

import { sendValidPlan, stallBeforeHeaders, startMockLlm } from './support/mock-llm.js';
import {
  createProductionEnvironment,
  spawnEntryPoint,
  startServerProcess,
} from './support/server-process.js';
import { createTestDatabase, startTestServer } from './support/test-server.js';

type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

async function isOriginAllowed({ http }: ServerProcess, origin: string) {
  const { headers } = await http
    .options('/v1/plan')
    .set({ Origin: origin, 'Access-Control-Request-Method': 'POST' });
  return [origin, '*'].includes(headers['access-control-allow-origin'] ?? '');
}

describe('a failed production start', () => {
  async function readFailureOutput(overrides: object) {
    const environment = await createProductionEnvironment((await startMockLlm()).baseUrl);
    const { exitCode, outputLines } = spawnEntryPoint('src/index.ts', {
      ...environment,
      ...overrides,
    });
    expect(await exitCode).toBe(1);
    return outputLines;
  }

  it('names every missing variable in one line', async () => {
    const outputLines = await readFailureOutput({ LLM_BASE_URL: '', LLM_MODEL: '' });

    expect(outputLines).toEqual([
      expect.stringContaining('LLM_BASE_URL is required; LLM_MODEL is required'),
    ]);
  });

  it('names DATABASE_URL in one line when the database does not exist', async () => {
    const url = new URL('/starwend_missing', process.env.DATABASE_URL);

    const outputLines = await readFailureOutput({ DATABASE_URL: url.href });

    expect(outputLines).toEqual([expect.stringContaining('the database at DATABASE_URL')]);
  });

  it('names the port in one line when it is in use', async () => {
    const { port } = await startTestServer();

    const outputLines = await readFailureOutput({ PORT: String(port) });

    expect(outputLines).toEqual([expect.stringMatching(`EADDRINUSE.*${port}`)]);
  });
});

describe('the production entry point', () => {
  async function startProductionServer(reply = sendValidPlan) {
    const llm = await startMockLlm(reply);
    const environment = await createProductionEnvironment(llm.baseUrl);
    return { llm, server: await startServerProcess('src/index.ts', environment) };
  }

  it('completes a running request after SIGTERM and then exits', async () => {
    const { llm, server } = await startProductionServer(stallBeforeHeaders);
    const pendingResponse = Promise.resolve(server.postPlan().set('Connection', 'keep-alive'));
    const llmCall = await llm.firstCall;

    server.child.kill('SIGTERM');
    await server.waitForLogEntry('Server draining');
    sendValidPlan(llmCall.response);

    expect((await pendingResponse).status).toBe(200);
    expect(await server.exitCode).toBe(0);
  });

  it("does not allow the preview's origin", async () => {
    const { server } = await startProductionServer();

    expect(await isOriginAllowed(server, 'http://localhost:8082')).toBe(false);
  });
});

describe('the dev entry point', () => {
  async function startDevServer(environment = {}) {
    const database = await createTestDatabase();
    return startServerProcess('dev/index.ts', { DATABASE_URL: database.url, ...environment });
  }

  it('serves stand-in plans with only DATABASE_URL', async () => {
    const server = await startDevServer();

    await server.postPlan({ rhythmUnit: 'month', rhythmInterval: 1 }).expect(200, {
      checkpoints: [
        { title: 'Decide what done looks like', dueDate: '2025-02-01' },
        { title: 'Take on the hardest part', dueDate: '2025-03-01' },
        { title: 'Write a short story', dueDate: '2025-03-31' },
      ],
    });
  });

  it('logs that it uses the stand-in planner', async () => {
    const server = await startDevServer();

    expect(server.outputLines[0]).toContain('stand-in planner');
  });

  it('uses the LLM when LLM_BASE_URL is set', async () => {
    const llm = await startMockLlm();
    const server = await startDevServer({ LLM_BASE_URL: llm.baseUrl, LLM_MODEL: 'test-model' });

    await server.postPlan().expect(200);

    expect(llm.requests.length).toBe(1);
  });

  it('allows only origins on port 8082 by default', async () => {
    const server = await startDevServer();

    expect(await isOriginAllowed(server, 'http://localhost:8082')).toBe(true);
    expect(await isOriginAllowed(server, 'http://localhost:9000')).toBe(false);
  });

  it('allows PREVIEW_ORIGIN when it is set', async () => {
    const server = await startDevServer({ PREVIEW_ORIGIN: 'http://localhost:9000' });

    expect(await isOriginAllowed(server, 'http://localhost:9000')).toBe(true);
  });
});
