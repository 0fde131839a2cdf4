import { addDays, countDaysBetween, type CalendarDate } from '../dates';
import { rescaleDate } from '../drafts';
import {
  getCheckpointState,
  MAX_SPAN_DAYS,
  sortCheckpoints,
  updateGoal,
  type Checkpoint,
  type Goal,
  type GoalServices,
} from '../goals';

export const RESCHEDULE_STRATEGIES = ['shift', 'compress'] as const;

export type RescheduleStrategy = (typeof RESCHEDULE_STRATEGIES)[number];

/** The `shift` strategy puts the first pending checkpoint this many days after today. */
const SHIFT_LEAD_DAYS = 7;

function getLaterDate(left: CalendarDate, right: CalendarDate): CalendarDate {
  return left > right ? left : right;
}

function mapPendingDueDates(goal: Goal, getDueDate: (checkpoint: Checkpoint) => CalendarDate) {
  return sortCheckpoints(
    goal.checkpoints.map((checkpoint) =>
      checkpoint.status === 'done'
        ? checkpoint
        : { ...checkpoint, dueDate: getDueDate(checkpoint) },
    ),
  );
}

function shiftSchedule(goal: Goal, today: CalendarDate): Goal {
  const checkpoints: Checkpoint[] = [];
  let previousOriginalDate = goal.startDate;
  let previousShiftedDate: CalendarDate | undefined;
  let shiftDays = 0;

  for (const checkpoint of sortCheckpoints(goal.checkpoints)) {
    const gapDays = countDaysBetween(previousOriginalDate, checkpoint.dueDate);
    previousOriginalDate = checkpoint.dueDate;
    if (checkpoint.status === 'done') {
      checkpoints.push(checkpoint);
      continue;
    }

    const dueDate = previousShiftedDate
      ? getLaterDate(checkpoint.dueDate, addDays(previousShiftedDate, gapDays))
      : addDays(today, SHIFT_LEAD_DAYS);
    checkpoints.push({ ...checkpoint, dueDate });
    previousShiftedDate = dueDate;
    shiftDays = countDaysBetween(checkpoint.dueDate, dueDate);
  }

  const targetDate = addDays(goal.targetDate, shiftDays);
  return { ...goal, targetDate, checkpoints: sortCheckpoints(checkpoints) };
}

function compressSchedule(goal: Goal, firstOverdueDate: CalendarDate, today: CalendarDate): Goal {
  const previousRange = { startDate: firstOverdueDate, targetDate: goal.targetDate };
  const nextRange = { startDate: addDays(today, 1), targetDate: goal.targetDate };
  const checkpoints = mapPendingDueDates(goal, ({ dueDate }) =>
    rescaleDate(dueDate, previousRange, nextRange),
  );
  return { ...goal, checkpoints };
}

/** Returns the message that says why `strategy` is unavailable, or `undefined` if it is available. */
export function getRescheduleError(
  goal: Goal,
  strategy: RescheduleStrategy,
  today: CalendarDate,
): string | undefined {
  if (strategy === 'compress') {
    return goal.targetDate > today ? undefined : 'Needs a target date after today';
  }
  const spanDays = countDaysBetween(goal.startDate, shiftSchedule(goal, today).targetDate);
  return spanDays <= MAX_SPAN_DAYS ? undefined : 'Would stretch this goal past 1,000 days';
}

/**
 * Moves pending checkpoints so that none is overdue: `shift` keeps their gaps and moves the target,
 * and `compress` keeps the target. Throws if `getRescheduleError` has a message for `strategy`.
 */
export function rescheduleGoal(
  goal: Goal,
  strategy: RescheduleStrategy,
  today: CalendarDate,
): Goal {
  const firstOverdue = sortCheckpoints(goal.checkpoints).find(
    (checkpoint) => getCheckpointState(checkpoint, today) === 'overdue',
  );
  if (!firstOverdue) return goal;

  const error = getRescheduleError(goal, strategy, today);
  if (error) throw new RangeError(`strategy "${strategy}" is unavailable on ${today}: ${error}`);

  return strategy === 'shift'
    ? shiftSchedule(goal, today)
    : compressSchedule(goal, firstOverdue.dueDate, today);
}

export interface RescheduleRequest {
  goalId: string;
  strategy: RescheduleStrategy;
  /** The date that the preview used, so that the stored dates are those that the user saw. */
  today: CalendarDate;
}

export function applyReschedule(
  services: GoalServices,
  { goalId, strategy, today }: RescheduleRequest,
): Promise<Goal> {
  return updateGoal(services, goalId, (goal) => rescheduleGoal(goal, strategy, today));
}

/** Restores the dates of `previousGoal`, and keeps every other change that was made since. */
export function revertReschedule(services: GoalServices, previousGoal: Goal): Promise<Goal> {
  const previousDates = new Map(previousGoal.checkpoints.map(({ id, dueDate }) => [id, dueDate]));

  return updateGoal(services, previousGoal.id, (goal) => {
    const checkpoints = mapPendingDueDates(
      goal,
      ({ id, dueDate }) => previousDates.get(id) ?? dueDate,
    );
    // A checkpoint that was completed in the meantime keeps its date, which the range must hold.
    const targetDate = checkpoints
      .map(({ dueDate }) => dueDate)
      .reduce(getLaterDate, previousGoal.targetDate);
    return { ...goal, targetDate, checkpoints };
  });
}
