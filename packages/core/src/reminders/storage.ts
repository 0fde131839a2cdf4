import { and, eq, gte, inArray } from 'drizzle-orm';

import {
  buildCheckpointReminders,
  getNextFireDate,
  MAX_CHECKPOINT_REMINDER_COUNT,
  type CheckpointReminder,
  type ReminderTiming,
} from './checkpoint-reminders';
import type { Database, Session } from '../db/database';
import { checkpointTable, goalTable, reminderTable } from '../db/tables';
import type { Services } from '../device';

export type ReminderRow = typeof reminderTable.$inferSelect;

/** Equals `computeCheckpointReminders` over every stored goal, but reads at most 60 rows. */
export async function selectCheckpointReminders(
  session: Session,
  timing: ReminderTiming,
): Promise<CheckpointReminder[]> {
  const candidates = await session
    .select({
      checkpointId: checkpointTable.id,
      checkpointTitle: checkpointTable.title,
      goalTitle: goalTable.title,
      dueDate: checkpointTable.dueDate,
    })
    .from(checkpointTable)
    .innerJoin(goalTable, eq(goalTable.id, checkpointTable.goalId))
    .where(
      and(
        eq(checkpointTable.status, 'pending'),
        gte(checkpointTable.dueDate, getNextFireDate(timing)),
        eq(goalTable.status, 'active'),
        eq(goalTable.remindersEnabled, true),
      ),
    )
    .orderBy(checkpointTable.dueDate, goalTable.sortOrder, checkpointTable.index)
    .limit(MAX_CHECKPOINT_REMINDER_COUNT);

  return buildCheckpointReminders(candidates, timing);
}

export async function hasActiveGoal(session: Session): Promise<boolean> {
  const rows = await session
    .select({ id: goalTable.id })
    .from(goalTable)
    .where(eq(goalTable.status, 'active'))
    .limit(1);
  return rows.length > 0;
}

export function listReminderRows(database: Database): Promise<ReminderRow[]> {
  return database.runQuery((session) => session.select().from(reminderTable));
}

export function replaceReminderRows(
  database: Database,
  staleRows: ReminderRow[],
  newRows: ReminderRow[],
): Promise<void> {
  const staleIds = staleRows.map(({ id }) => id);

  return database.runTransaction(async (session) => {
    await session.delete(reminderTable).where(inArray(reminderTable.id, staleIds));
    if (newRows.length > 0) await session.insert(reminderTable).values(newRows);
  });
}

/** Returns `undefined` if no checkpoint has `checkpointId`. */
export async function findGoalIdOfCheckpoint(
  { database }: Pick<Services, 'database'>,
  checkpointId: string,
): Promise<string | undefined> {
  const [row] = await database.runQuery((session) =>
    session
      .select({ goalId: checkpointTable.goalId })
      .from(checkpointTable)
      .where(eq(checkpointTable.id, checkpointId)),
  );
  return row?.goalId;
}
