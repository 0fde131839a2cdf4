import { and, eq, or, sql } from 'drizzle-orm';

import { getMonthStart, toInstant, toLocalDate, type CalendarDate, type Timestamp } from '../dates';
import { checkpointTable, goalTable, journalEntryTable } from '../db/tables';
import type { Services } from '../device';
import type { GoalColor, GoalStatus } from '../goals';
import type { EntryWithPhotos } from './schema';
import { parseSearchTerms } from './search-terms';
import { entryColumns, newestFirstOrder } from './storage';

export interface EntryWithGoal extends EntryWithPhotos {
  checkpointTitle: string;
  goalId: string;
  goalTitle: string;
  goalColor: GoalColor;
  goalStatus: GoalStatus;
}

/** The last entry of the previous page. */
export type JournalCursor = Pick<EntryWithPhotos, 'createdAt' | 'id'>;

export interface JournalPage {
  entries: EntryWithGoal[];
  /** `null` on the last page. */
  nextCursor: JournalCursor | null;
}

export type JournalRow =
  { type: 'month'; firstDay: CalendarDate } | { type: 'entry'; entry: EntryWithGoal };

const PAGE_SIZE = 40;

/** Unlike `like`, `instr` has no wildcards, so `%` and `_` need no escaping. */
function containsTerm(term: string) {
  const tables = [journalEntryTable, checkpointTable, goalTable];
  return or(...tables.map(({ searchText }) => sql`instr(${searchText}, ${term}) > 0`));
}

function isOlderThan({ createdAt, id }: JournalCursor) {
  return sql`(${journalEntryTable.createdAt}, ${journalEntryTable.id}) < (${createdAt}, ${id})`;
}

/** Returns entries, newest first, that have each word of `query` in their note or their titles. */
export async function listJournalPage(
  { database }: Pick<Services, 'database'>,
  query: string,
  cursor: JournalCursor | null = null,
): Promise<JournalPage> {
  const conditions = parseSearchTerms(query).map(containsTerm);
  if (cursor) conditions.push(isOlderThan(cursor));

  const entries = await database.runQuery((session) =>
    session
      .select({
        ...entryColumns,
        checkpointTitle: checkpointTable.title,
        goalId: goalTable.id,
        goalTitle: goalTable.title,
        goalColor: goalTable.color,
        goalStatus: goalTable.status,
      })
      .from(journalEntryTable)
      .innerJoin(checkpointTable, eq(checkpointTable.id, journalEntryTable.checkpointId))
      .innerJoin(goalTable, eq(goalTable.id, checkpointTable.goalId))
      .where(and(...conditions))
      .orderBy(...newestFirstOrder)
      .limit(PAGE_SIZE),
  );

  const lastEntry = entries[PAGE_SIZE - 1];
  return {
    entries,
    nextCursor: lastEntry ? { createdAt: lastEntry.createdAt, id: lastEntry.id } : null,
  };
}

/** Inserts a month row before the first entry of each local month. `entries` is newest first. */
export function groupEntriesByMonth(entries: EntryWithGoal[], timeZone: string): JournalRow[] {
  const rows: JournalRow[] = [];
  let monthStart: Timestamp | undefined;

  for (const entry of entries) {
    // Time zone conversion is slow on Hermes, so it runs once a month instead of once an entry.
    if (monthStart === undefined || entry.createdAt < monthStart) {
      const firstDay = getMonthStart(toLocalDate(entry.createdAt, timeZone));
      monthStart = toInstant(firstDay, '00:00', timeZone).toISOString();
      rows.push({ type: 'month', firstDay });
    }
    rows.push({ type: 'entry', entry });
  }
  return rows;
}
