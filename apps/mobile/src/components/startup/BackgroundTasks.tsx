import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useStartupPhotoCleanup } from '../../hooks/useJournal';
import { useReminderSync } from '../../hooks/useReminderSync';
import { useReminderTaps } from '../../hooks/useReminderTaps';

/** The work that runs for as long as the app does, whichever screen is open. */
export function BackgroundTasks() {
  useStartupPhotoCleanup();
  useReminderSync();
  useReminderTaps();
  useDiagnostics();
  return null;
}
