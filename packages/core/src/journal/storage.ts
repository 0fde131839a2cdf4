import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Session } from '../db/database';
import { journalEntryTable, photoStampTable } from '../db/tables';
import type { Services } from '../device';
import type { EntryWithPhotos } from './schema';

const { searchText, ...journalEntryColumns } = getTableColumns(journalEntryTable);

/** Selects an `EntryWithPhotos` in one statement. */
export const entryColumns = {
  ...journalEntryColumns,
  photoPaths: sql`(
    select json_group_array(${photoStampTable.localUri} order by ${photoStampTable.position})
    from ${photoStampTable} where ${eq(photoStampTable.entryId, journalEntryTable.id)}
  )`.mapWith((json: string) => JSON.parse(json) as string[]),
};

export const newestFirstOrder = [desc(journalEntryTable.createdAt), desc(journalEntryTable.id)];

export async function selectEntry(
  session: Session,
  entryId: string,
): Promise<EntryWithPhotos | undefined> {
  const [entry] = await session
    .select(entryColumns)
    .from(journalEntryTable)
    .where(eq(journalEntryTable.id, entryId));
  return entry;
}

/** Returns a checkpoint's entries, newest first. */
export function listCheckpointEntries(
  { database }: Pick<Services, 'database'>,
  checkpointId: string,
): Promise<EntryWithPhotos[]> {
  return database.runQuery((session) =>
    session
      .select(entryColumns)
      .from(journalEntryTable)
      .where(eq(journalEntryTable.checkpointId, checkpointId))
      .orderBy(...newestFirstOrder),
  );
}
