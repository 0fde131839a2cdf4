import { count, countDistinct, eq } from 'drizzle-orm';

import { checkpointTable, journalEntryTable, photoStampTable } from '../db/tables';
import type { Services } from '../device';

export interface EntryCounts {
  entryCount: number;
  photoCount: number;
}

/** The totals of a goal. `byCheckpointId` omits the checkpoints that have no entry. */
export interface GoalEntryCounts extends EntryCounts {
  byCheckpointId: Record<string, EntryCounts>;
}

export async function countGoalEntries(
  { database }: Pick<Services, 'database'>,
  goalId: string,
): Promise<GoalEntryCounts> {
  const rows = await database.runQuery((session) =>
    session
      .select({
        checkpointId: checkpointTable.id,
        entryCount: countDistinct(journalEntryTable.id),
        photoCount: count(photoStampTable.id),
      })
      .from(checkpointTable)
      .innerJoin(journalEntryTable, eq(journalEntryTable.checkpointId, checkpointTable.id))
      .leftJoin(photoStampTable, eq(photoStampTable.entryId, journalEntryTable.id))
      .where(eq(checkpointTable.goalId, goalId))
      .groupBy(checkpointTable.id),
  );

  return {
    entryCount: rows.reduce((total, { entryCount }) => total + entryCount, 0),
    photoCount: rows.reduce((total, { photoCount }) => total + photoCount, 0),
    byCheckpointId: Object.fromEntries(
      rows.map(({ checkpointId, ...counts }) => [checkpointId, counts]),
    ),
  };
}
