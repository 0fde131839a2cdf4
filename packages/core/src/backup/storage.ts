import { count, getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from '../db/database';
import { checkpointTable, goalTable, journalEntryTable, photoStampTable } from '../db/tables';
import type { Services } from '../device';
import { selectGoals, upsertGoal, type Goal } from '../goals';
import type { JournalEntry, PhotoStamp } from '../journal';
import { normalizeSearchText } from '../text';
import { yieldToEventLoop, type BackupTaskOptions } from './progress';

export interface DataCounts {
  goalCount: number;
  checkpointCount: number;
  entryCount: number;
  photoCount: number;
}

interface StoredRows {
  goals: Goal[];
  entries: JournalEntry[];
  photos: PhotoStamp[];
}

/** Small enough that building one statement does not block the interface. */
const INSERT_BATCH_SIZE = 100;

const { searchText, ...entryColumns } = getTableColumns(journalEntryTable);

async function countRows(session: Session, table: SQLiteTable): Promise<number> {
  const [row] = await session.select({ rowCount: count() }).from(table);
  return row?.rowCount ?? 0;
}

export function countStoredData({ database }: Pick<Services, 'database'>): Promise<DataCounts> {
  return database.runQuery(async (session) => ({
    goalCount: await countRows(session, goalTable),
    checkpointCount: await countRows(session, checkpointTable),
    entryCount: await countRows(session, journalEntryTable),
    photoCount: await countRows(session, photoStampTable),
  }));
}

/** Entries are oldest first, and the photos of an entry are by `position`. */
export async function selectAllRows(session: Session): Promise<StoredRows> {
  return {
    goals: await selectGoals(session),
    entries: await session
      .select(entryColumns)
      .from(journalEntryTable)
      .orderBy(journalEntryTable.createdAt, journalEntryTable.id),
    photos: await session
      .select()
      .from(photoStampTable)
      .orderBy(photoStampTable.entryId, photoStampTable.position),
  };
}

function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / INSERT_BATCH_SIZE) }, (_, index) =>
    rows.slice(index * INSERT_BATCH_SIZE, (index + 1) * INSERT_BATCH_SIZE),
  );
}

/** Call it in a transaction. Deleting the goals cascades to every row that belongs to them. */
export async function replaceAllRows(
  session: Session,
  { goals, entries, photos }: StoredRows,
  options: BackupTaskOptions,
): Promise<void> {
  await session.delete(goalTable);
  for (const goal of goals) {
    await upsertGoal(session, goal);
    await yieldToEventLoop(options);
  }
  for (const batch of splitIntoBatches(entries)) {
    await session
      .insert(journalEntryTable)
      .values(batch.map((entry) => ({ ...entry, searchText: normalizeSearchText(entry.text) })));
    await yieldToEventLoop(options);
  }
  for (const batch of splitIntoBatches(photos)) {
    await session.insert(photoStampTable).values(batch);
    await yieldToEventLoop(options);
  }
}
