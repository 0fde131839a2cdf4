import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { startTestServer } from './support/test-server.js';

const SELECT_ACTIVITY_DATES = 'SELECT activity_date::text FROM install_activity';

describe('the retention job', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
    vi.setSystemTime('2025-01-01T10:00:00Z');
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  it('deletes install activity on the 90th day after it', async () => {
    const { postDiagnostics, database } = await startTestServer();
    await postDiagnostics().expect(204);
    vi.setSystemTime('2025-01-02T10:00:00Z');
    await postDiagnostics().expect(204);

    vi.setSystemTime('2025-04-01T10:00:00Z');
    vi.advanceTimersByTime(3_600_000);

    await expect
      .poll(() => database.query(SELECT_ACTIVITY_DATES))
      .toEqual([{ activity_date: '2025-01-02' }]);
  });

  it('deletes only the counters whose window has ended', async () => {
    const { postPlan, database } = await startTestServer();
    await postPlan().expect(200);

    vi.advanceTimersByTime(3_600_000);

    await expect
      .poll(() => database.query('SELECT key FROM rate_limit_counters'))
      .toEqual([{ key: 'plan-global:2025-01-01' }]);
  });

  it('also runs at startup', async () => {
    const { postDiagnostics, database } = await startTestServer();
    await postDiagnostics().expect(204);

    vi.setSystemTime('2026-01-01T10:00:00Z');
    await startTestServer({ database });

    expect(await database.query(SELECT_ACTIVITY_DATES)).toEqual([]);
  });
});
