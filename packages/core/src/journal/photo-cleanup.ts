import type { Session } from '../db/database';
import { journalDraftTable, photoStampTable } from '../db/tables';
import type { Services } from '../device';
import { createTaskQueue } from '../task-queue';
import { PHOTO_DIRECTORY } from './schema';

export type PhotoCleanupServices = Pick<Services, 'database' | 'fileStore'>;

// A file is written before its row. A cleanup between the two writes would delete that file.
const enqueueTask = createTaskQueue();

async function selectReferencedPaths(session: Session): Promise<Set<string>> {
  const photos = await session.select({ path: photoStampTable.localUri }).from(photoStampTable);
  const drafts = await session
    .select({ paths: journalDraftTable.photoPaths })
    .from(journalDraftTable);
  return new Set([...photos.map(({ path }) => path), ...drafts.flatMap(({ paths }) => paths)]);
}

async function deleteUnreferencedFiles({ database, fileStore }: PhotoCleanupServices) {
  const referencedPaths = await database.runQuery(selectReferencedPaths);
  const storedPaths = await fileStore.listFiles(PHOTO_DIRECTORY);
  const unreferencedPaths = storedPaths.filter((path) => !referencedPaths.has(path));
  await Promise.allSettled(unreferencedPaths.map((path) => fileStore.deleteFile(path)));
}

/**
 * Runs `operation` exclusively against other photo file work. Afterwards, also on failure, deletes
 * the files that no row or draft references. A nested call, or one in a transaction, deadlocks.
 */
export function runWithPhotoCleanup<Result>(
  services: PhotoCleanupServices,
  operation: () => Promise<Result>,
): Promise<Result> {
  return enqueueTask(async () => {
    try {
      return await operation();
    } finally {
      // The next cleanup deletes whatever this one leaves behind.
      await deleteUnreferencedFiles(services).catch(() => undefined);
    }
  });
}

/**
 * Deletes the unreferenced photos and the temporary copies that an interrupted import, backup or
 * restore left behind. If the database read fails, every photo stays.
 */
export function deleteOrphanedFiles(services: PhotoCleanupServices): Promise<void> {
  const { fileStore } = services;
  return runWithPhotoCleanup(services, () => fileStore.clearCache().catch(() => undefined));
}
