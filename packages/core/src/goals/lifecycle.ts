import { eq } from 'drizzle-orm';

import type { Goal } from './schema';
import { updateGoal, type GoalServices } from './storage';
import { goalTable } from '../db/tables';
import { runWithPhotoCleanup, type PhotoCleanupServices } from '../journal/photo-cleanup';

export function archiveGoal(services: GoalServices, goalId: string): Promise<Goal> {
  return updateGoal(services, goalId, (goal) =>
    goal.status === 'archived' ? goal : { ...goal, status: 'archived' },
  );
}

/** The stored status is derived from the checkpoints again, so it can also become "completed". */
export function restoreGoal(services: GoalServices, goalId: string): Promise<Goal> {
  return updateGoal(services, goalId, (goal) =>
    goal.status === 'archived' ? { ...goal, status: 'active' } : goal,
  );
}

/** Deletes the goal with its checkpoints, entries, drafts, reminder rows and photo files. */
export function deleteGoal(services: PhotoCleanupServices, goalId: string): Promise<void> {
  return runWithPhotoCleanup(services, () =>
    services.database.runTransaction(async (session) => {
      await session.delete(goalTable).where(eq(goalTable.id, goalId));
    }),
  );
}
