import { and, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';

import { getTimestamp } from '../dates';
import type { Session } from '../db/database';
import { checkpointTable, goalTable } from '../db/tables';
import type { Services } from '../device';
import { normalizeSearchText } from '../text';
import { assignCheckpointIndexes } from './ordering';
import { goalSchema, type Goal, type GoalStatus } from './schema';

export type GoalServices = Pick<Services, 'clock' | 'database'>;

const { searchText: goalSearchText, ...goalColumns } = getTableColumns(goalTable);
const { searchText: checkpointSearchText, ...checkpointColumns } = getTableColumns(checkpointTable);

/** Returns every goal with its checkpoints, by `sortOrder`, in two statements. */
export async function selectGoals(session: Session): Promise<Goal[]> {
  const goalRows = await session.select(goalColumns).from(goalTable).orderBy(goalTable.sortOrder);
  const checkpoints = await session
    .select(checkpointColumns)
    .from(checkpointTable)
    .orderBy(checkpointTable.goalId, checkpointTable.dueDate, checkpointTable.index);

  const goalsById = new Map<string, Goal>(
    goalRows.map((row) => [row.id, { ...row, checkpoints: [] }]),
  );
  for (const checkpoint of checkpoints) {
    goalsById.get(checkpoint.goalId)?.checkpoints.push(checkpoint);
  }
  return [...goalsById.values()];
}

export async function selectGoal(session: Session, goalId: string): Promise<Goal | undefined> {
  const [goalRow] = await session
    .select(goalColumns)
    .from(goalTable)
    .where(eq(goalTable.id, goalId));
  if (!goalRow) return undefined;

  const checkpoints = await session
    .select(checkpointColumns)
    .from(checkpointTable)
    .where(eq(checkpointTable.goalId, goalId))
    .orderBy(checkpointTable.dueDate, checkpointTable.index);
  return { ...goalRow, checkpoints };
}

function deriveGoalStatus(goal: Goal): GoalStatus {
  if (goal.status === 'archived') return 'archived';
  return goal.checkpoints.every(({ status }) => status === 'done') ? 'completed' : 'active';
}

/**
 * Validates `input`, derives its status and checkpoint indexes, and inserts or replaces it.
 * A stored checkpoint that `input` omits is deleted with its entries. Returns the stored goal.
 */
export async function upsertGoal(session: Session, input: Goal): Promise<Goal> {
  const goal = goalSchema.parse({
    ...input,
    status: deriveGoalStatus(input),
    checkpoints: assignCheckpointIndexes(input.checkpoints),
  });
  const { checkpoints, ...goalFields } = goal;
  const goalRow = { ...goalFields, searchText: normalizeSearchText(goal.title) };
  const checkpointIds = checkpoints.map(({ id }) => id);

  await session
    .insert(goalTable)
    .values(goalRow)
    .onConflictDoUpdate({ target: goalTable.id, set: goalRow });
  await session
    .delete(checkpointTable)
    .where(and(eq(checkpointTable.goalId, goal.id), notInArray(checkpointTable.id, checkpointIds)));
  await session
    .insert(checkpointTable)
    .values(checkpoints.map((row) => ({ ...row, searchText: normalizeSearchText(row.title) })))
    .onConflictDoUpdate({
      target: checkpointTable.id,
      set: {
        title: sql`excluded.title`,
        dueDate: sql`excluded.due_date`,
        index: sql`excluded."index"`,
        status: sql`excluded.status`,
        completedAt: sql`excluded.completed_at`,
        source: sql`excluded.source`,
        searchText: sql`excluded.search_text`,
      },
    });
  return goal;
}

export function listGoals({ database }: Pick<Services, 'database'>): Promise<Goal[]> {
  return database.runQuery(selectGoals);
}

/**
 * Reads the goal, applies `transform` and stores the result, in one transaction.
 * If `transform` returns its argument, nothing is written.
 */
export function updateGoal(
  { clock, database }: GoalServices,
  goalId: string,
  transform: (goal: Goal) => Goal,
): Promise<Goal> {
  return database.runTransaction(async (session) => {
    const storedGoal = await selectGoal(session, goalId);
    if (!storedGoal) throw new Error(`No goal has goalId ${goalId}`);

    const nextGoal = transform(storedGoal);
    if (nextGoal === storedGoal) return storedGoal;
    if (storedGoal.status === 'archived' && nextGoal.status === 'archived') {
      throw new Error(`Goal ${goalId} has status "archived" and is read-only`);
    }
    return upsertGoal(session, { ...nextGoal, updatedAt: getTimestamp(clock) });
  });
}
