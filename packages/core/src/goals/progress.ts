import type { CalendarDate } from '../dates';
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
