import { strToU8 } from 'fflate';
import { afterEach, expect, it, vi } from 'vitest';

import { parseManifest } from './parse-manifest';
import { exportArchive, readManifest } from '../../test/backup-archives';
import { buildGoal } from '../../test/goal-builders';

afterEach(() => vi.restoreAllMocks());

it('yields to the event loop after each goal on a slow device', async () => {
  const goals = Array.from({ length: 20 }, () => buildGoal());
  const manifest = { ...readManifest(await exportArchive()), goals, entries: [] };
  let nowMs = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');

  await parseManifest(strToU8(JSON.stringify(manifest)), {});

  expect(setTimeoutSpy.mock.calls.length).toBeGreaterThanOrEqual(goals.length);
});
