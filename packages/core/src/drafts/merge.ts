import { createRangeFields, toDraftCheckpoint } from './creation';
import { setCheckpoints, type DraftCheckpoint, type GoalDraft } from './draft';
import { setDraftDates } from './edits';
import { clampDate, type CalendarDate, type DateRange } from '../dates';
import type { Goal } from '../goals';
import type { JournalEntry } from '../journal';

export type EntryReference = Pick<JournalEntry, 'id' | 'checkpointId'>;

function findById<Item extends { id: string }>(items: readonly Item[], id: string) {
  return items.find((item) => item.id === id);
}

function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.startDate === right.startDate && left.targetDate === right.targetDate;
}

function mergeGoalFields(draft: GoalDraft, previous: Goal, stored: Goal): GoalDraft {
  const mergeField = <Field extends keyof GoalDraft & keyof Goal>(field: Field) =>
    Object.is(draft[field], previous[field]) ? stored[field] : draft[field];
  const takesStoredRange = isSameRange(draft, previous) && !isSameRange(stored, previous);

  return {
    ...draft,
    ...(takesStoredRange && createRangeFields(stored)),
    title: mergeField('title'),
    destination: mergeField('destination'),
    rhythmUnit: mergeField('rhythmUnit'),
    rhythmInterval: mergeField('rhythmInterval'),
    color: mergeField('color'),
    remindersEnabled: mergeField('remindersEnabled'),
    savedGoal: stored,
  };
}

function mergeCheckpoints(
  draft: GoalDraft,
  previousGoal: Goal,
  storedCheckpoints: DraftCheckpoint[],
): DraftCheckpoint[] {
  const restoredCheckpoints = storedCheckpoints.filter(({ id, status, entryIds }) => {
    const isAdded = !findById(previousGoal.checkpoints, id);
    const hasKeptEntry = entryIds.some((entryId) => !draft.discardedEntryIds.includes(entryId));
    return !findById(draft.checkpoints, id) && (isAdded || status === 'done' || hasKeptEntry);
  });

  return [...draft.checkpoints, ...restoredCheckpoints].flatMap((checkpoint) => {
    const previous = findById(previousGoal.checkpoints, checkpoint.id);
    const stored = findById(storedCheckpoints, checkpoint.id);
    if (!stored) return previous ? [] : checkpoint;

    const { status, completedAt, index, entryIds } = stored;
    const { title, hasCustomTitle } = checkpoint.title === previous?.title ? stored : checkpoint;
    const { dueDate } = checkpoint.dueDate === previous?.dueDate ? stored : checkpoint;
    return {
      ...checkpoint,
      status,
      completedAt,
      index,
      entryIds,
      title,
      hasCustomTitle,
      dueDate: status === 'done' ? stored.dueDate : clampDate(dueDate, draft.validRange),
    };
  });
}

/**
 * Merges the stored goal into the draft. It can change while the form is open, because a tapped
 * reminder opens its checkpoint above the form. A value that the draft changed wins over the stored
 * one, but completions and journal entries are always the stored ones. A checkpoint that the draft
 * removed returns if it is done, or has an entry that the user did not agree to delete.
 */
export function mergeStoredGoal(
  draft: GoalDraft,
  storedGoal: Goal,
  entries: readonly EntryReference[],
  today: CalendarDate,
): GoalDraft {
  const previousGoal = draft.savedGoal ?? storedGoal;
  const storedCheckpoints = storedGoal.checkpoints.map((checkpoint) => ({
    ...toDraftCheckpoint(checkpoint, storedGoal),
    entryIds: entries.filter((entry) => entry.checkpointId === checkpoint.id).map(({ id }) => id),
  }));
  const mergedDraft = mergeGoalFields(draft, previousGoal, storedGoal);
  const checkpoints = mergeCheckpoints(mergedDraft, previousGoal, storedCheckpoints);

  const isScheduleChanged =
    !isSameRange(mergedDraft, draft) ||
    checkpoints.some(({ id, status, dueDate }) => {
      const unmerged = findById(draft.checkpoints, id);
      return status !== unmerged?.status || dueDate !== unmerged.dueDate;
    });
  if (!isScheduleChanged) return { ...mergedDraft, checkpoints };

  // A reverted completion can make a refused range valid, so the dates are applied again.
  return setDraftDates(setCheckpoints(mergedDraft, checkpoints), {}, today);
}
