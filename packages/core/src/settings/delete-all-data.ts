import { sql } from 'drizzle-orm';

import { goalTable } from '../db/tables';
import type { Services } from '../device';
import { PHOTO_DIRECTORY, runWithPhotoCleanup } from '../journal';
import { reconcileReminders, type ReminderServices } from '../reminders';
import { DEFAULT_SETTINGS } from './schema';
import { updateSettings } from './storage';

/**
 * Returns the app to its first-launch state. If the rows cannot be deleted, nothing changes.
 * After them, every step runs even if another fails, and the first failure is thrown.
 */
export async function deleteAllData(
  services: ReminderServices & Pick<Services, 'fileStore'>,
): Promise<void> {
  const { createId, database, fileStore, notifier } = services;

  async function assertNoPhotoFiles() {
    const { length: fileCount } = await fileStore.listFiles(PHOTO_DIRECTORY);
    if (fileCount > 0) throw new Error(`${fileCount} files remain in ${PHOTO_DIRECTORY}`);
  }

  await runWithPhotoCleanup(services, () =>
    database.runTransaction((session) => session.delete(goalTable)),
  );

  const steps = [
    updateSettings(services, { ...DEFAULT_SETTINGS, installId: createId() }),
    reconcileReminders(services).finally(() => notifier.dismissAllNotifications()),
    fileStore.clearCache(),
    assertNoPhotoFiles(),
    // secure_delete zeroes the freed pages. VACUUM also rewrites the others and shrinks the file.
    database.runQuery((session) => session.run(sql`vacuum`)),
  ];
  await Promise.allSettled(steps);
  await Promise.all(steps);
}
