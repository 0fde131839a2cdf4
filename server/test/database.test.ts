import { describe, expect, it } from 'vitest';

import journal from '../migrations/meta/_journal.json' with { type: 'json' };
import { migrateDatabase } from '../src/db/migrate.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { startMockLlm } from './support/mock-llm.js';
import { createTestDatabase, startTestServer } from './support/test-server.js';

const UNAVAILABLE_BODY = {
  error: { code: 'database_unavailable', message: 'The database is unavailable' },
};

async function startProxiedServer() {
  const llm = await startMockLlm();
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const environment = { DATABASE_URL: proxy.url };
  return {
    ...(await startTestServer({ database, environment, planner: llm.planner })),
    proxy,
    llm,
  };
}

describe('migrateDatabase', () => {
  it('applies each migration once when several instances run it at the same time', async () => {
    const database = await createTestDatabase();

    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(database.url)));

    const rows = await database.query('SELECT id FROM drizzle.__drizzle_migrations');
    expect(rows).toHaveLength(journal.entries.length);
  });
});

describe('without the database', () => {
  it('GET /healthz responds 200', async () => {
    const { http, proxy } = await startProxiedServer();
    proxy.stop();

    await http.get('/healthz').expect(200, { status: 'ok' });
  });

  it('GET /readyz responds 503', async () => {
    const { http, proxy } = await startProxiedServer();
    proxy.stop();

    await http.get('/readyz').expect(503, UNAVAILABLE_BODY);
  });

  it('POST /v1/plan responds 503 without calling the LLM', async () => {
    const { postPlan, proxy, llm } = await startProxiedServer();
    proxy.stop();

    await postPlan().expect(503, UNAVAILABLE_BODY);
    expect(llm.requests.length).toBe(0);
  });

  it('POST /v1/diagnostics responds 503', async () => {
    const { postDiagnostics, proxy } = await startProxiedServer();
    proxy.stop();

    await postDiagnostics().expect(503, UNAVAILABLE_BODY);
  });
});

describe('the server', () => {
  it('is ready while the database is reachable', async () => {
    const { http } = await startTestServer();

    await http.get('/readyz').expect(200, { status: 'ok' });
  });

  it('recovers after a database restart', async () => {
    const { postPlan, proxy, logEntries } = await startProxiedServer();
    proxy.stop();
    await expect
      .poll(() => logEntries)
      .toMatchObject([{ msg: 'An idle database connection was closed' }]);
    await postPlan().expect(503);

    await proxy.restart();

    await postPlan().expect(200);
  });

  it('replaces a connection whose query times out', async () => {
    const { postPlan, proxy } = await startProxiedServer();
    proxy.stallConnections();

    await postPlan().expect(503);
    await postPlan().expect(200);
  });
});
