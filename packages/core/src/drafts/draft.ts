import type { CalendarDate, DateRange } from '../dates';
import { assignCheckpointIndexes, type Checkpoint, type Goal } from '../goals';

const EDITABLE_FIELDS = [
  'title',
  'destination',
  'startDate',
  'targetDate',
  'rhythmUnit',
  'rhythmInterval',
  'color',
  'remindersEnabled',
] as const;

export interface DraftCheckpoint extends Omit<Checkpoint, 'goalId'> {
  /** `dueDate` as it was after the last edit of the list. */
  baseDueDate: CalendarDate;
  entryIds: string[];
  /** Whether the title may be the user's own work, so that replacing it needs a confirmation. */
  hasCustomTitle: boolean;
}

/** The goal form's state. Unlike a `Goal`, it can be invalid. */
export interface GoalDraft extends Pick<Goal, 'id' | (typeof EDITABLE_FIELDS)[number]> {
  /** The stored goal as the draft last read it, or `null` for a new goal. */
  savedGoal: Goal | null;
  /** In display order. */
  checkpoints: DraftCheckpoint[];
  /** An untouched list is empty, and is generated on save. */
  isListUntouched: boolean;
  /** The last valid date range. It contains every pending checkpoint. */
  validRange: DateRange;
  /** `validRange` as it was after the last edit of the list. Re-dating always starts from it. */
  baseRange: DateRange;
  /** The journal entries that the user agreed to delete with their checkpoints. */
  discardedEntryIds: string[];
}

export interface DraftContext {
  createId: () => string;
  today: CalendarDate;
}

export function createDraftCheckpoint(
  fields: Pick<DraftCheckpoint, 'title' | 'dueDate' | 'source' | 'hasCustomTitle'>,
  { createId }: DraftContext,
): DraftCheckpoint {
  return {
    ...fields,
    id: createId(),
    index: 0,
    status: 'pending',
    completedAt: null,
    baseDueDate: fields.dueDate,
    entryIds: [],
  };
}

/** Records an edit of the list: orders `checkpoints` and makes their dates the base of re-dating. */
export function setCheckpoints(draft: GoalDraft, checkpoints: DraftCheckpoint[]): GoalDraft {
  return {
    ...draft,
    isListUntouched: false,
    baseRange: draft.validRange,
    checkpoints: assignCheckpointIndexes(
      checkpoints.map((checkpoint) => ({ ...checkpoint, baseDueDate: checkpoint.dueDate })),
    ),
  };
}

/** Compares with the saved goal, or with `initialDraft` if the goal is new. */
export function hasDraftChanges(draft: GoalDraft, initialDraft: GoalDraft): boolean {
  const baseline = draft.savedGoal ?? initialDraft;

  return (
    EDITABLE_FIELDS.some((field) => draft[field] !== baseline[field]) ||
    draft.checkpoints.length !== baseline.checkpoints.length ||
    draft.checkpoints.some(({ id, title, dueDate }, index) => {
      const original = baseline.checkpoints[index];
      return id !== original?.id || title !== original.title || dueDate !== original.dueDate;
    })
  );
}
