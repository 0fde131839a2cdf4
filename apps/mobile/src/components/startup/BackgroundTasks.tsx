import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useReminderSync } from '../../hooks/useReminderSync';
import { useReminderTaps } from '../../hooks/useReminderTaps';
import { useStartupFileCleanup } from '../../hooks/useStartupFileCleanup';

/** The work that runs for as long as the app does, whichever screen is open. */
export function BackgroundTasks() {
  useStartupFileCleanup();
  useReminderSync();
  useReminderTaps();
  useDiagnostics();
  return null;
}
