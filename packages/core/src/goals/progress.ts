import { countDaysBetween, toLocalDate, type CalendarDate } from '../dates';
import type { Checkpoint, Goal } from './schema';

export type CheckpointState = 'done' | 'pending' | 'overdue';

export type ProgressStatus =
  'archived' | 'completed' | 'overdue' | 'ahead' | 'notStarted' | 'onTrack';

export interface GoalProgress {
  status: ProgressStatus;
  doneCount: number;
  overdueCount: number;
  totalCount: number;
  /** The first pending checkpoint in display order. */
  nextCheckpoint: Checkpoint | undefined;
}

export function getCheckpointState(
  { status, dueDate }: Pick<Checkpoint, 'status' | 'dueDate'>,
  today: CalendarDate,
): CheckpointState {
  return status === 'pending' && dueDate < today ? 'overdue' : status;
}

function getProgressStatus(goal: Goal, overdueCount: number, today: CalendarDate): ProgressStatus {
  if (goal.status !== 'active') return goal.status;
  if (overdueCount > 0) return 'overdue';
  if (goal.checkpoints.some(({ status, dueDate }) => status === 'done' && dueDate > today)) {
    return 'ahead';
  }
  return goal.startDate > today ? 'notStarted' : 'onTrack';
}

export function getGoalProgress(goal: Goal, today: CalendarDate): GoalProgress {
  const pendingCheckpoints = goal.checkpoints.filter(({ status }) => status === 'pending');
  const overdueCount = pendingCheckpoints.filter(
    (checkpoint) => getCheckpointState(checkpoint, today) === 'overdue',
  ).length;

  return {
    status: getProgressStatus(goal, overdueCount, today),
    doneCount: goal.checkpoints.length - pendingCheckpoints.length,
    overdueCount,
    totalCount: goal.checkpoints.length,
    nextCheckpoint: pendingCheckpoints[0],
  };
}

export interface GoalCompletion {
  /** The local date of the latest `completedAt`. */
  completionDate: CalendarDate;
  /** From the start date, or from the first completion if that came earlier. At least 1. */
  dayCount: number;
}

/** Returns `undefined` while any checkpoint is pending. */
export function getGoalCompletion(goal: Goal, timeZone: string): GoalCompletion | undefined {
  const timestamps = goal.checkpoints.flatMap(({ completedAt }) => completedAt ?? []).sort();
  const [firstTimestamp] = timestamps;
  const lastTimestamp = timestamps.at(-1);
  if (!firstTimestamp || !lastTimestamp || timestamps.length < goal.checkpoints.length) {
    return undefined;
  }

  const completionDate = toLocalDate(lastTimestamp, timeZone);
  const dayCount = Math.max(
    1,
    countDaysBetween(goal.startDate, completionDate),
    countDaysBetween(toLocalDate(firstTimestamp, timeZone), completionDate),
  );
  return { completionDate, dayCount };
}
