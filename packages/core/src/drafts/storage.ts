import { eq, max } from 'drizzle-orm';

import type { GoalDraft } from './draft';
import { mergeStoredGoal, type EntryReference } from './merge';
import { generateDraftCheckpoints } from './replacement';
import { getTimestamp, getToday } from '../dates';
import type { Session } from '../db/database';
import { checkpointTable, goalTable, journalDraftTable, journalEntryTable } from '../db/tables';
import type { Services } from '../device';
import { selectGoal, upsertGoal, type Goal } from '../goals';
import { runWithPhotoCleanup } from '../journal';

type DraftServices = Pick<Services, 'clock' | 'createId' | 'database' | 'fileStore'>;

/** Includes unsaved entries. The draft of a saved entry has that entry's ID, so it counts once. */
function selectEntryReferences(session: Session, goalId: string): Promise<EntryReference[]> {
  const selectFrom = (table: typeof journalDraftTable | typeof journalEntryTable) =>
    session
      .select({ id: table.id, checkpointId: table.checkpointId })
      .from(table)
      .innerJoin(checkpointTable, eq(checkpointTable.id, table.checkpointId))
      .where(eq(checkpointTable.goalId, goalId));

  return selectFrom(journalEntryTable).union(selectFrom(journalDraftTable));
}

export function listEntryReferences(
  { database }: Pick<Services, 'database'>,
  goalId: string,
): Promise<EntryReference[]> {
  return database.runQuery((session) => selectEntryReferences(session, goalId));
}

/** The goal schema in `upsertGoal` strips the fields that only a draft has. */
function toGoalFields(draft: GoalDraft) {
  return {
    ...draft,
    checkpoints: draft.checkpoints.map((checkpoint) => ({ ...checkpoint, goalId: draft.id })),
  };
}

function saveNewGoal(
  { clock, createId, database }: DraftServices,
  draft: GoalDraft,
): Promise<Goal> {
  const context = { createId, today: getToday(clock) };

  return database.runTransaction(async (session) => {
    const [last] = await session.select({ sortOrder: max(goalTable.sortOrder) }).from(goalTable);
    const timestamp = getTimestamp(clock);

    return upsertGoal(session, {
      ...toGoalFields(draft.isListUntouched ? generateDraftCheckpoints(draft, context) : draft),
      status: 'active',
      sortOrder: (last?.sortOrder ?? -1) + 1,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  });
}

function saveEditedGoal({ clock, database }: DraftServices, draft: GoalDraft): Promise<Goal> {
  return database.runTransaction(async (session) => {
    const storedGoal = await selectGoal(session, draft.id);
    if (!storedGoal || storedGoal.status === 'archived') {
      throw new Error(`Goal ${draft.id} was deleted or archived while its draft was open`);
    }
    const entries = await selectEntryReferences(session, draft.id);

    return upsertGoal(session, {
      ...storedGoal,
      ...toGoalFields(mergeStoredGoal(draft, storedGoal, entries, getToday(clock))),
      updatedAt: getTimestamp(clock),
    });
  });
}

/** Writes the draft in one transaction and returns the stored goal. Rejects an invalid draft. */
export function saveGoalDraft(services: DraftServices, draft: GoalDraft): Promise<Goal> {
  return draft.savedGoal === null
    ? saveNewGoal(services, draft)
    : runWithPhotoCleanup(services, () => saveEditedGoal(services, draft));
}
