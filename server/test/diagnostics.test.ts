import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { useFakeDate } from './support/fake-timers.js';
import { INSTALL_ID } from './support/fixtures.js';
import { startTestServer } from './support/test-server.js';

const SELECT_ACTIVITY = 'SELECT activity_date::text, install_id FROM install_activity ORDER BY 1';

describe('POST /v1/diagnostics', () => {
  it('keeps one row for each UTC day on which an install reports', async () => {
    useFakeDate('2025-01-01T00:00:00Z');
    const { postDiagnostics, database } = await startTestServer();

    for (const timestamp of [
      '2025-01-01T00:00:00Z',
      '2025-01-01T23:59:59Z',
      '2025-01-02T00:00:00Z',
    ]) {
      vi.setSystemTime(timestamp);
      await postDiagnostics().expect(204);
    }

    expect(await database.query(SELECT_ACTIVITY)).toEqual([
      { activity_date: '2025-01-01', install_id: INSTALL_ID },
      { activity_date: '2025-01-02', install_id: INSTALL_ID },
    ]);
  });

  it('keeps a row for each install', async () => {
    const { postDiagnostics, database } = await startTestServer();

    await postDiagnostics().expect(204);
    await postDiagnostics({ installId: randomUUID() }).expect(204);

    expect(await database.query(SELECT_ACTIVITY)).toHaveLength(2);
  });

  it.each([
    ['an installId that is not a UUID', 'installId'],
    ['any key besides installId', 'deviceName'],
  ])('rejects %s', async (_, field) => {
    const { postDiagnostics } = await startTestServer();

    const response = await postDiagnostics({ [field]: 'My phone' }).expect(400);

    expect(response.body.error.field).toBe(field);
  });

  it('stores nothing above the per-client limit', async () => {
    const environment = { DIAGNOSTICS_CLIENT_LIMIT_PER_HOUR: '1' };
    const { postDiagnostics, database } = await startTestServer({ environment });
    await postDiagnostics().expect(204);

    await postDiagnostics({ installId: randomUUID() }).expect(429).expect('Retry-After', /^\d+$/);

    expect(await database.query(SELECT_ACTIVITY)).toHaveLength(1);
  });
});
