import {
  createDraftCheckpoint,
  setCheckpoints,
  type DraftCheckpoint,
  type DraftContext,
  type GoalDraft,
} from './draft';
import { generateCheckpointDates } from './generator';
import type { CalendarDate, DateRange } from '../dates';
import { MAX_CHECKPOINT_COUNT, MAX_RHYTHM_INTERVAL, RHYTHM_UNITS, type Rhythm } from '../goals';
import type { PlanItem } from '../planning';

/** From the most frequent to the least. */
const RHYTHMS = RHYTHM_UNITS.flatMap((rhythmUnit) =>
  Array.from({ length: MAX_RHYTHM_INTERVAL }, (_, index): Rhythm => ({
    rhythmUnit,
    rhythmInterval: index + 1,
  })),
);

function isReplaceable({ status, entryIds }: DraftCheckpoint): boolean {
  return status === 'pending' && entryIds.length === 0;
}

/** Returns the checkpoints that a replacement keeps: done ones, and those with journal entries. */
export function getKeptCheckpoints(draft: GoalDraft): DraftCheckpoint[] {
  return draft.checkpoints.filter((checkpoint) => !isReplaceable(checkpoint));
}

/** Counts the custom titles that a replacement would discard. */
export function countReplacedCustomTitles(draft: GoalDraft): number {
  return draft.checkpoints.filter(isReplaceable).filter(({ hasCustomTitle }) => hasCustomTitle)
    .length;
}

/** Returns how many checkpoints a replacement can add beside the kept ones. */
export function getReplacementCapacity(draft: GoalDraft): number {
  return MAX_CHECKPOINT_COUNT - getKeptCheckpoints(draft).length;
}

/** Returns the range for new checkpoints. For a saved goal that is underway, it starts today. */
export function getPlanningRange(draft: GoalDraft, today: CalendarDate): DateRange {
  const { startDate, targetDate } = draft.validRange;
  const isUnderway = draft.savedGoal !== null && startDate < today && today < targetDate;
  return { startDate: isUnderway ? today : startDate, targetDate };
}

/** Skips the dates of kept checkpoints, and dates before the planning range. */
export function getAvailableRhythmDates(draft: GoalDraft, today: CalendarDate): CalendarDate[] {
  const keptDates = new Set(getKeptCheckpoints(draft).map(({ dueDate }) => dueDate));
  const { startDate } = getPlanningRange(draft, today);

  return generateCheckpointDates({ ...draft, ...draft.validRange }).filter(
    (date) => !keptDates.has(date) && date >= startDate,
  );
}

/** Counts the checkpoints that the draft would have after generation, including the kept ones. */
export function countRhythmCheckpoints(draft: GoalDraft, today: CalendarDate): number {
  return getKeptCheckpoints(draft).length + getAvailableRhythmDates(draft, today).length;
}

export function isRhythmWithinLimit(draft: GoalDraft, today: CalendarDate): boolean {
  return countRhythmCheckpoints(draft, today) <= MAX_CHECKPOINT_COUNT;
}

/** Returns the most frequent rhythm within the limit, which is the nearest to any that exceeds it. */
export function findRhythmWithinLimit(draft: GoalDraft, today: CalendarDate): Rhythm | undefined {
  return RHYTHMS.find((rhythm) => isRhythmWithinLimit({ ...draft, ...rhythm }, today));
}

/** Never truncates the result. Check `isRhythmWithinLimit` first. */
export function generateDraftCheckpoints(draft: GoalDraft, context: DraftContext): GoalDraft {
  const keptCheckpoints = getKeptCheckpoints(draft);
  const goalTitle = draft.title.trim();

  const generatedCheckpoints = getAvailableRhythmDates(draft, context.today).map(
    (dueDate, index) => {
      const position = index + 1 + keptCheckpoints.filter((kept) => kept.dueDate < dueDate).length;
      const takesGoalTitle = dueDate === draft.validRange.targetDate && goalTitle !== '';
      const title = takesGoalTitle ? goalTitle : `Checkpoint ${position}`;
      return createDraftCheckpoint(
        { title, dueDate, source: 'generated', hasCustomTitle: false },
        context,
      );
    },
  );
  return setCheckpoints(draft, [...keptCheckpoints, ...generatedCheckpoints]);
}

/** Uses the first `getReplacementCapacity(draft)` items. The user may have edited their titles. */
export function applyPlan(
  draft: GoalDraft,
  items: readonly PlanItem[],
  context: DraftContext,
): GoalDraft {
  const plannedCheckpoints = items
    .slice(0, getReplacementCapacity(draft))
    .map(({ title, dueDate }) =>
      createDraftCheckpoint({ title, dueDate, source: 'ai', hasCustomTitle: true }, context),
    );
  return setCheckpoints(draft, [...getKeptCheckpoints(draft), ...plannedCheckpoints]);
}
