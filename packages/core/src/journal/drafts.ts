import { desc, eq, getTableColumns, ne } from 'drizzle-orm';

import { getTimestamp } from '../dates';
import type { Session } from '../db/database';
import { checkpointTable, goalTable, journalDraftTable } from '../db/tables';
import type { Services } from '../device';
import { runWithPhotoCleanup, type PhotoCleanupServices } from './photo-cleanup';
import { isSameEntryContent, type EntryContent, type EntryTarget } from './schema';
import { selectEntry } from './storage';

export interface EntryEditorState {
  savedContent: EntryContent;
  /** `null` if there are no unsaved changes. */
  draftContent: EntryContent | null;
}

export interface EntryDraft extends EntryTarget, EntryContent {
  id: string;
}

function getDraftId({ checkpointId, entryId }: EntryTarget): string {
  return entryId ?? checkpointId;
}

async function selectSavedContent(
  session: Session,
  { checkpointId, entryId }: EntryTarget,
): Promise<EntryContent | null> {
  if (entryId === null) return { text: '', photoPaths: [] };

  const entry = await selectEntry(session, entryId);
  if (entry?.checkpointId !== checkpointId) return null;
  return { text: entry.text, photoPaths: entry.photoPaths };
}

async function selectEditorState(
  session: Session,
  target: EntryTarget,
): Promise<EntryEditorState | null> {
  const savedContent = await selectSavedContent(session, target);
  if (!savedContent) return null;

  const [draftContent = null] = await session
    .select({ text: journalDraftTable.text, photoPaths: journalDraftTable.photoPaths })
    .from(journalDraftTable)
    .where(eq(journalDraftTable.id, getDraftId(target)));
  return { savedContent, draftContent };
}

export async function deleteDraftRow(session: Session, target: EntryTarget): Promise<void> {
  await session.delete(journalDraftTable).where(eq(journalDraftTable.id, getDraftId(target)));
}

/** Returns `null` if the checkpoint has no entry with `target.entryId`. */
export function loadEntryEditorState(
  { database }: Pick<Services, 'database'>,
  target: EntryTarget,
): Promise<EntryEditorState | null> {
  return database.runQuery((session) => selectEditorState(session, target));
}

/**
 * Merges `changes` into the draft, so that typing cannot overwrite a concurrent photo import.
 * The text is not validated: a note above the limit must also survive a restart.
 */
export function updateEntryDraft(
  { clock, database }: Pick<Services, 'clock' | 'database'>,
  target: EntryTarget,
  changes: Partial<EntryContent>,
): Promise<void> {
  return database.runTransaction(async (session) => {
    const state = await selectEditorState(session, target);
    if (!state) throw new Error(`No entry matches target ${JSON.stringify(target)}`);

    const content = { ...(state.draftContent ?? state.savedContent), ...changes };
    if (isSameEntryContent(content, state.savedContent)) return deleteDraftRow(session, target);

    const fields = { ...content, updatedAt: getTimestamp(clock) };
    await session
      .insert(journalDraftTable)
      .values({ ...target, ...fields, id: getDraftId(target) })
      .onConflictDoUpdate({ target: journalDraftTable.id, set: fields });
  });
}

/** Replaces the draft's photos. A removed photo keeps its file while the saved entry has it. */
export function setDraftPhotos(
  services: PhotoCleanupServices & Pick<Services, 'clock'>,
  target: EntryTarget,
  photoPaths: string[],
): Promise<void> {
  return runWithPhotoCleanup(services, () => updateEntryDraft(services, target, { photoPaths }));
}

/** Deletes the draft and the photo files that only it references. */
export function discardEntryDraft(
  services: PhotoCleanupServices,
  target: EntryTarget,
): Promise<void> {
  return runWithPhotoCleanup(services, () =>
    services.database.runTransaction((session) => deleteDraftRow(session, target)),
  );
}

/** Returns the drafts that can be edited, most recently changed first. */
export function listEntryDrafts({ database }: Pick<Services, 'database'>): Promise<EntryDraft[]> {
  return database.runQuery((session) =>
    session
      .select(getTableColumns(journalDraftTable))
      .from(journalDraftTable)
      .innerJoin(checkpointTable, eq(checkpointTable.id, journalDraftTable.checkpointId))
      .innerJoin(goalTable, eq(goalTable.id, checkpointTable.goalId))
      .where(ne(goalTable.status, 'archived'))
      .orderBy(desc(journalDraftTable.updatedAt)),
  );
}
