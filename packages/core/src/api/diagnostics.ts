import { getToday } from '../dates';
import type { Services } from '../device';
import { loadSettings, updateSettings, type SettingsServices } from '../settings/storage';
import { createTaskQueue } from '../task-queue';
import { createApiClient } from './client';

type DiagnosticsServices = SettingsServices & Pick<Services, 'apiUrl' | 'clock'>;

// Two concurrent calls would otherwise both find that today has no attempt yet.
const enqueueTask = createTaskQueue();

/** Returns the `installId` to send, or `null` if diagnostics are off or today has an attempt. */
async function recordDailyAttempt(services: DiagnosticsServices): Promise<string | null> {
  const today = getToday(services.clock);
  const { diagnosticsOn, installId, lastDiagnosticsDate } = await loadSettings(services);
  if (!diagnosticsOn || lastDiagnosticsDate === today) return null;

  await updateSettings(services, { lastDiagnosticsDate: today });
  return installId;
}

/** Sends `{ installId }` at most once a day, if diagnostics are on. It never rejects. */
export async function sendDiagnostics(services: DiagnosticsServices): Promise<void> {
  if (services.apiUrl === null) return;

  try {
    const installId = await enqueueTask(() => recordDailyAttempt(services));
    if (installId === null) return;
    await createApiClient(services.apiUrl).POST('/v1/diagnostics', { body: { installId } });
  } catch {
    // A lost report costs the user nothing, so it is neither shown nor retried.
  }
}
