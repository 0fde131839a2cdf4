import { eq, sql } from 'drizzle-orm';

import { goalTable } from '../db/tables';
import type { Services } from '../device';
import type { Goal } from '../goals';

export interface GoalMove {
  goalId: string;
  /** The goal whose position `goalId` takes. */
  targetGoalId: string;
}

/** Applies `move` to sorted `goals` and renumbers `sortOrder`. An unknown ID changes nothing. */
export function applyGoalMove<Item extends Pick<Goal, 'id' | 'sortOrder'>>(
  goals: Item[],
  { goalId, targetGoalId }: GoalMove,
): Item[] {
  const movedGoal = goals.find(({ id }) => id === goalId);
  const targetIndex = goals.findIndex(({ id }) => id === targetGoalId);
  if (!movedGoal || targetIndex === -1) return goals;

  const reorderedGoals = goals.filter((goal) => goal !== movedGoal);
  reorderedGoals.splice(targetIndex, 0, movedGoal);
  return reorderedGoals.map((goal, sortOrder) => ({ ...goal, sortOrder }));
}

/** Stores the result of `applyGoalMove`, in two statements for any number of goals. */
export function reorderGoals(
  { database }: Pick<Services, 'database'>,
  move: GoalMove,
): Promise<void> {
  return database.runTransaction(async (session) => {
    const rows = await session
      .select({ id: goalTable.id, sortOrder: goalTable.sortOrder })
      .from(goalTable)
      .orderBy(goalTable.sortOrder);
    const orderedIds = applyGoalMove(rows, move).map(({ id }) => id);

    await session
      .update(goalTable)
      .set({ sortOrder: sql`ordered_ids.key` })
      .from(sql`json_each(${JSON.stringify(orderedIds)}) as ordered_ids`)
      .where(eq(goalTable.id, sql`ordered_ids.value`));
  });
}
