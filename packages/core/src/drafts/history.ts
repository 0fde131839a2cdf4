import { toDraftCheckpoint } from './creation';
import { setCheckpoints, type DraftCheckpoint, type GoalDraft } from './draft';
import { setDraftDates } from './edits';
import { clampDate, type CalendarDate } from '../dates';
import type { Checkpoint, Goal } from '../goals';
import type { JournalEntry } from '../journal';

export type EntryReference = Pick<JournalEntry, 'id' | 'checkpointId'>;

/**
 * Copies the stored completions and journal entries into the draft. They can change while the form
 * is open, because a tapped reminder opens its checkpoint above the form. A checkpoint that the
 * draft removed returns if it is done, or has an entry that the user did not agree to delete.
 */
export function mergeStoredHistory(
  draft: GoalDraft,
  storedGoal: Goal,
  entries: readonly EntryReference[],
  today: CalendarDate,
): GoalDraft {
  const draftById = new Map(draft.checkpoints.map((checkpoint) => [checkpoint.id, checkpoint]));
  const storedById = new Map(storedGoal.checkpoints.map((stored) => [stored.id, stored]));

  function getEntryIds(checkpointId: string): string[] {
    return entries.filter((entry) => entry.checkpointId === checkpointId).map(({ id }) => id);
  }

  function hasProtectedHistory({ id, status }: Checkpoint): boolean {
    return (
      status === 'done' ||
      getEntryIds(id).some((entryId) => !draft.discardedEntryIds.includes(entryId))
    );
  }

  function mergeCheckpoint(checkpoint: DraftCheckpoint): DraftCheckpoint {
    const stored = storedById.get(checkpoint.id);
    if (!stored) return checkpoint;

    const { status, completedAt, index } = stored;
    const dueDate =
      status === 'done' ? stored.dueDate : clampDate(checkpoint.dueDate, draft.validRange);
    return { ...checkpoint, status, completedAt, index, dueDate, entryIds: getEntryIds(stored.id) };
  }

  const restoredCheckpoints = storedGoal.checkpoints
    .filter((stored) => !draftById.has(stored.id) && hasProtectedHistory(stored))
    .map((stored) => toDraftCheckpoint(stored, storedGoal));
  const checkpoints = [...draft.checkpoints, ...restoredCheckpoints].map(mergeCheckpoint);

  const isListChanged = checkpoints.some(({ id, status }) => status !== draftById.get(id)?.status);
  if (!isListChanged) return { ...draft, checkpoints };

  // A reverted completion can make a refused range valid, so the dates are applied again.
  return setDraftDates(setCheckpoints(draft, checkpoints), {}, today);
}
