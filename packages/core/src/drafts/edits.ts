import {
  createDraftCheckpoint,
  setCheckpoints,
  type DraftCheckpoint,
  type DraftContext,
  type GoalDraft,
} from './draft';
import { getAvailableRhythmDates } from './replacement';
import { rescaleCheckpoints } from './rescale';
import { hasValidDates } from './validation';
import type { CalendarDate, DateRange } from '../dates';
import { assignCheckpointIndexes } from '../goals';

/** Only a valid range re-dates. It starts from the base dates, so rounding never accumulates. */
export function setDraftDates(
  draft: GoalDraft,
  changes: Partial<DateRange>,
  today: CalendarDate,
): GoalDraft {
  const range = { startDate: draft.startDate, targetDate: draft.targetDate, ...changes };
  const nextDraft = { ...draft, ...range };
  if (!hasValidDates(nextDraft)) return nextDraft;

  const baseCheckpoints = draft.checkpoints.map((checkpoint) => ({
    ...checkpoint,
    dueDate: checkpoint.baseDueDate,
  }));
  const checkpoints = rescaleCheckpoints(baseCheckpoints, draft.baseRange, range, today);
  return { ...nextDraft, validRange: range, checkpoints: assignCheckpointIndexes(checkpoints) };
}

/** Appends an untitled checkpoint, due on the rhythm's next date or else on the target date. */
export function addDraftCheckpoint(draft: GoalDraft, context: DraftContext): GoalDraft {
  const { startDate, targetDate } = draft.validRange;
  const lastDueDate = draft.checkpoints.at(-1)?.dueDate ?? startDate;
  const dueDate =
    getAvailableRhythmDates(draft, context.today).find((date) => date > lastDueDate) ?? targetDate;

  return setCheckpoints(draft, [
    ...draft.checkpoints,
    createDraftCheckpoint({ title: '', dueDate, source: 'manual', hasCustomTitle: false }, context),
  ]);
}

function findPendingCheckpoint(draft: GoalDraft, checkpointId: string) {
  return draft.checkpoints.find(({ id, status }) => id === checkpointId && status === 'pending');
}

function patchCheckpoint(
  draft: GoalDraft,
  checkpointId: string,
  changes: Partial<DraftCheckpoint>,
) {
  return draft.checkpoints.map((checkpoint) =>
    checkpoint.id === checkpointId ? { ...checkpoint, ...changes } : checkpoint,
  );
}

/** Every other checkpoint keeps its object identity, so that only the renamed row renders again. */
export function renameDraftCheckpoint(
  draft: GoalDraft,
  checkpointId: string,
  title: string,
): GoalDraft {
  const hasCustomTitle = title.trim() !== '';
  return { ...draft, checkpoints: patchCheckpoint(draft, checkpointId, { title, hasCustomTitle }) };
}

/** Does nothing to a done checkpoint. */
export function setDraftCheckpointDate(
  draft: GoalDraft,
  checkpointId: string,
  dueDate: CalendarDate,
): GoalDraft {
  if (!findPendingCheckpoint(draft, checkpointId)) return draft;
  return setCheckpoints(draft, patchCheckpoint(draft, checkpointId, { dueDate }));
}

/** Does nothing to a done checkpoint. */
export function removeDraftCheckpoint(draft: GoalDraft, checkpointId: string): GoalDraft {
  const checkpoint = findPendingCheckpoint(draft, checkpointId);
  if (!checkpoint) return draft;

  return setCheckpoints(
    { ...draft, discardedEntryIds: [...draft.discardedEntryIds, ...checkpoint.entryIds] },
    draft.checkpoints.filter(({ id }) => id !== checkpointId),
  );
}
