import type { CalendarDate } from '../dates';
import { updateGoal, type Checkpoint, type Goal, type GoalServices } from '../goals';

export type CheckpointKey = Pick<Checkpoint, 'id' | 'goalId'>;

/** Applies `transform` to the stored checkpoint. If it returns its argument, nothing is written. */
export function updateCheckpoint(
  services: GoalServices,
  { id, goalId }: CheckpointKey,
  transform: (checkpoint: Checkpoint) => Checkpoint,
): Promise<Goal> {
  return updateGoal(services, goalId, (goal) => {
    const storedCheckpoint = goal.checkpoints.find((checkpoint) => checkpoint.id === id);
    if (!storedCheckpoint) throw new Error(`Goal ${goalId} has no checkpoint with id ${id}`);

    const nextCheckpoint = transform(storedCheckpoint);
    if (nextCheckpoint === storedCheckpoint) return goal;

    const checkpoints = goal.checkpoints.map((checkpoint) =>
      checkpoint === storedCheckpoint ? nextCheckpoint : checkpoint,
    );
    return { ...goal, checkpoints };
  });
}

export function renameCheckpoint(
  services: GoalServices,
  { title, ...key }: CheckpointKey & { title: string },
): Promise<Goal> {
  return updateCheckpoint(services, key, (checkpoint) => ({ ...checkpoint, title }));
}

export function setCheckpointDueDate(
  services: GoalServices,
  { dueDate, ...key }: CheckpointKey & { dueDate: CalendarDate },
): Promise<Goal> {
  return updateCheckpoint(services, key, (checkpoint) => {
    if (checkpoint.status === 'done') {
      throw new Error(`Checkpoint ${key.id} has status "done", so its dueDate is read-only`);
    }
    return { ...checkpoint, dueDate };
  });
}
