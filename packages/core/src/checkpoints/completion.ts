import { millisecondsInMinute } from 'date-fns/constants';

import { getTimestamp, toInstant, toLocalTime, type CalendarDate } from '../dates';
import type { Goal, GoalServices } from '../goals';
import { updateCheckpoint, type CheckpointKey } from './editing';

/** Does nothing if the checkpoint is already done. */
export function completeCheckpoint(services: GoalServices, key: CheckpointKey): Promise<Goal> {
  return updateCheckpoint(services, key, (checkpoint) =>
    checkpoint.status === 'done'
      ? checkpoint
      : { ...checkpoint, status: 'done', completedAt: getTimestamp(services.clock) },
  );
}

/** Does nothing if the checkpoint is already pending. Its journal entries stay. */
export function revertCheckpointCompletion(
  services: GoalServices,
  key: CheckpointKey,
): Promise<Goal> {
  return updateCheckpoint(services, key, (checkpoint) =>
    checkpoint.status === 'pending'
      ? checkpoint
      : { ...checkpoint, status: 'pending', completedAt: null },
  );
}

/** Moves `completedAt` to `completionDate`. It keeps its local time, and is capped at now. */
export function setCheckpointCompletionDate(
  services: GoalServices,
  { completionDate, ...key }: CheckpointKey & { completionDate: CalendarDate },
): Promise<Goal> {
  return updateCheckpoint(services, key, (checkpoint) => {
    if (checkpoint.completedAt === null) {
      throw new Error(`Checkpoint ${key.id} has status "pending", so it has no completedAt`);
    }

    const timeZone = services.clock.getTimeZone();
    const localTime = toLocalTime(checkpoint.completedAt, timeZone);
    const subMinuteMs = Date.parse(checkpoint.completedAt) % millisecondsInMinute;
    const movedMs = toInstant(completionDate, localTime, timeZone).getTime() + subMinuteMs;
    const cappedMs = Math.min(movedMs, services.clock.getNow().getTime());
    return { ...checkpoint, completedAt: new Date(cappedMs).toISOString() };
  });
}
