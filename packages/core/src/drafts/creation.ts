import {
  createDraftCheckpoint,
  setCheckpoints,
  type DraftCheckpoint,
  type DraftContext,
  type GoalDraft,
} from './draft';
import { addDays, addMonths, countDaysBetween, type DateRange } from '../dates';
import { GOAL_COLORS, type Checkpoint, type Goal, type GoalColor } from '../goals';

const DEFAULT_SPAN_MONTHS = 3;

function getLeastUsedColor(goals: readonly Goal[]): GoalColor {
  const countUses = (color: GoalColor) => goals.filter((goal) => goal.color === color).length;
  return GOAL_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

export function isPlaceholderTitle(title: string): boolean {
  return /^Checkpoint \d+$/.test(title);
}

function isCustomTitle({ source, title }: Checkpoint, goal: Goal): boolean {
  return source !== 'generated' || (title !== goal.title && !isPlaceholderTitle(title));
}

/** Returns the fields that give a draft a valid range without re-dating anything. */
export function createRangeFields({ startDate, targetDate }: DateRange) {
  const range = { startDate, targetDate };
  return { ...range, validRange: range, baseRange: range };
}

/** `goals` are the stored goals, from which the color and the reminder default follow. */
export function createBlankDraft(goals: readonly Goal[], context: DraftContext): GoalDraft {
  const { createId, today } = context;

  return {
    ...createRangeFields({ startDate: today, targetDate: addMonths(today, DEFAULT_SPAN_MONTHS) }),
    id: createId(),
    savedGoal: null,
    title: '',
    destination: '',
    rhythmUnit: 'week',
    rhythmInterval: 2,
    color: getLeastUsedColor(goals),
    remindersEnabled: goals.some((goal) => goal.remindersEnabled),
    checkpoints: [],
    isListUntouched: true,
    discardedEntryIds: [],
  };
}

export function toDraftCheckpoint(checkpoint: Checkpoint, goal: Goal): DraftCheckpoint {
  return {
    ...checkpoint,
    baseDueDate: checkpoint.dueDate,
    entryIds: [],
    hasCustomTitle: isCustomTitle(checkpoint, goal),
  };
}

export function createEditDraft(goal: Goal): GoalDraft {
  const { status, sortOrder, createdAt, updatedAt, ...fields } = goal;

  return {
    ...fields,
    ...createRangeFields(goal),
    savedGoal: goal,
    checkpoints: goal.checkpoints.map((checkpoint) => toDraftCheckpoint(checkpoint, goal)),
    isListUntouched: false,
    discardedEntryIds: [],
  };
}

/** Fills a blank draft with the plan of `goal`, moved to start today, with every checkpoint pending. */
export function copyGoalToDraft(draft: GoalDraft, goal: Goal, context: DraftContext): GoalDraft {
  const { title, destination, rhythmUnit, rhythmInterval } = goal;
  const shiftDays = countDaysBetween(goal.startDate, context.today);
  const range = { startDate: context.today, targetDate: addDays(goal.targetDate, shiftDays) };

  return setCheckpoints(
    { ...draft, ...createRangeFields(range), title, destination, rhythmUnit, rhythmInterval },
    goal.checkpoints.map((checkpoint) =>
      createDraftCheckpoint(
        {
          title: checkpoint.title,
          dueDate: addDays(checkpoint.dueDate, shiftDays),
          source: checkpoint.source,
          hasCustomTitle: isCustomTitle(checkpoint, goal),
        },
        context,
      ),
    ),
  );
}
