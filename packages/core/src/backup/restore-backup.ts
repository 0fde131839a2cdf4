import type { Services } from '../device';
import { createPhotoPath, runWithPhotoCleanup, type PhotoStamp } from '../journal';
import { updateSettings } from '../settings';
import { explainWriteFailure } from './errors';
import { MAX_PHOTO_BYTE_COUNT } from './manifest';
import type { OpenedBackup } from './open-backup';
import { reportProgress, type BackupTaskOptions } from './progress';
import { replaceAllRows } from './storage';
import { readZipEntry } from './zip/entry';

type RestoreServices = Pick<Services, 'createId' | 'database' | 'fileStore' | 'keyValueStore'>;

interface RestoreResult {
  /** If false, the goals and the journal are restored and the preferences are unchanged. */
  arePreferencesRestored: boolean;
}

async function replaceGoalsAndJournal(
  { createId, database, fileStore }: RestoreServices,
  { file, manifest: { goals, entries }, intactPhotos }: OpenedBackup,
  options: BackupTaskOptions,
): Promise<void> {
  // New paths leave the current files untouched until the transaction has committed.
  const photos = entries.flatMap((entry) =>
    entry.photos.map(({ id }, position): PhotoStamp => {
      return { id, entryId: entry.id, localUri: createPhotoPath(createId()), position };
    }),
  );

  for (const [index, { id, localUri }] of photos.entries()) {
    await reportProgress(options, { step: 'photos', index, totalCount: photos.length });
    // A damaged photo keeps its row without a file, which shows as a placeholder.
    const zipEntry = intactPhotos.get(id);
    if (!zipEntry) continue;
    await fileStore.writeFile(localUri, await readZipEntry(file, zipEntry, MAX_PHOTO_BYTE_COUNT));
  }

  await reportProgress(options, { step: 'writing' });
  await database.runTransaction((session) =>
    replaceAllRows(session, { goals, entries, photos }, options),
  );
}

/** Replaces every goal and entry, and then the preferences. If it rejects, nothing has changed. */
export async function restoreBackup(
  services: RestoreServices,
  backup: OpenedBackup,
  options: BackupTaskOptions = {},
): Promise<RestoreResult> {
  await runWithPhotoCleanup(services, async () => {
    try {
      await replaceGoalsAndJournal(services, backup, options);
    } catch (error) {
      throw await explainWriteFailure(services.fileStore, error);
    }
  });

  try {
    await updateSettings(services, backup.manifest.preferences);
    return { arePreferencesRestored: true };
  } catch {
    return { arePreferencesRestored: false };
  }
}
