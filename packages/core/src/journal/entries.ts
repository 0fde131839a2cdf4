import { eq } from 'drizzle-orm';

import { getTimestamp } from '../dates';
import type { Session } from '../db/database';
import { checkpointTable, goalTable, journalEntryTable, photoStampTable } from '../db/tables';
import type { Services } from '../device';
import { normalizeSearchText } from '../text';
import { deleteDraftRow } from './drafts';
import { runWithPhotoCleanup, type PhotoCleanupServices } from './photo-cleanup';
import { entryContentSchema, type EntryContent, type EntryTarget } from './schema';
import { selectEntry } from './storage';

async function assertJournalWritable(session: Session, checkpointId: string): Promise<void> {
  const [goal] = await session
    .select({ id: goalTable.id, status: goalTable.status })
    .from(checkpointTable)
    .innerJoin(goalTable, eq(goalTable.id, checkpointTable.goalId))
    .where(eq(checkpointTable.id, checkpointId));
  if (!goal) throw new Error(`No checkpoint has checkpointId ${checkpointId}`);
  if (goal.status === 'archived') {
    throw new Error(`Goal ${goal.id} has status "archived", so its journal is read-only`);
  }
}

/** Creates or replaces the entry and deletes its draft, in one transaction. Returns its ID. */
export function saveEntry(
  services: PhotoCleanupServices & Pick<Services, 'clock' | 'createId'>,
  target: EntryTarget,
  content: EntryContent,
): Promise<string> {
  const { clock, createId, database } = services;
  const { checkpointId } = target;

  return runWithPhotoCleanup(services, () =>
    database.runTransaction(async (session) => {
      const { text, photoPaths } = entryContentSchema.parse(content);
      await assertJournalWritable(session, checkpointId);

      const entryId = target.entryId ?? createId();
      const now = getTimestamp(clock);
      const fields = { text, searchText: normalizeSearchText(text), updatedAt: now };
      const photos = photoPaths.map((localUri, position) => ({
        id: createId(),
        entryId,
        localUri,
        position,
      }));

      await session
        .insert(journalEntryTable)
        .values({ ...fields, id: entryId, checkpointId, collapsed: false, createdAt: now })
        .onConflictDoUpdate({ target: journalEntryTable.id, set: fields });
      await session.delete(photoStampTable).where(eq(photoStampTable.entryId, entryId));
      if (photos.length > 0) await session.insert(photoStampTable).values(photos);
      await deleteDraftRow(session, target);
      return entryId;
    }),
  );
}

/** Deletes the entry with its draft and its photo files. Does nothing if it does not exist. */
export function deleteEntry(services: PhotoCleanupServices, entryId: string): Promise<void> {
  return runWithPhotoCleanup(services, () =>
    services.database.runTransaction(async (session) => {
      const entry = await selectEntry(session, entryId);
      if (!entry) return;

      await assertJournalWritable(session, entry.checkpointId);
      await session.delete(journalEntryTable).where(eq(journalEntryTable.id, entryId));
    }),
  );
}

/** `collapsed` is view state: it leaves `updatedAt` unchanged, and an archived goal allows it. */
export async function setEntryCollapsed(
  { database }: Pick<Services, 'database'>,
  entryId: string,
  collapsed: boolean,
): Promise<void> {
  await database.runTransaction((session) =>
    session.update(journalEntryTable).set({ collapsed }).where(eq(journalEntryTable.id, entryId)),
  );
}
