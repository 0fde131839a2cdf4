import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import {
  CHECKPOINT_SOURCES,
  CHECKPOINT_STATUSES,
  GOAL_COLORS,
  GOAL_STATUSES,
  RHYTHM_UNITS,
} from '../goals/schema';

function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

function isCalendarDate(column: SQLiteColumn): SQL {
  return sql`${column} is date(${column})`;
}

export const goalTable = sqliteTable(
  'goals',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    destination: text('destination').notNull(),
    startDate: text('start_date').notNull(),
    targetDate: text('target_date').notNull(),
    rhythmUnit: text('rhythm_unit', { enum: RHYTHM_UNITS }).notNull(),
    rhythmInterval: integer('rhythm_interval').notNull(),
    color: text('color', { enum: GOAL_COLORS }).notNull(),
    status: text('status', { enum: GOAL_STATUSES }).notNull(),
    sortOrder: integer('sort_order').notNull(),
    remindersEnabled: integer('reminders_enabled', { mode: 'boolean' }).notNull(),
    searchText: text('search_text').notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (goal) => [
    index('goals_sort_order').on(goal.sortOrder),
    check('goals_title', sql`length(${goal.title}) between 1 and 80`),
    check('goals_destination', sql`length(${goal.destination}) <= 500`),
    check('goals_start_date', isCalendarDate(goal.startDate)),
    check('goals_target_date', isCalendarDate(goal.targetDate)),
    check(
      'goals_span',
      sql`julianday(${goal.targetDate}) - julianday(${goal.startDate}) between 1 and 1000`,
    ),
    check('goals_rhythm_unit', isOneOf(goal.rhythmUnit, RHYTHM_UNITS)),
    check('goals_rhythm_interval', sql`${goal.rhythmInterval} between 1 and 4`),
    check('goals_color', isOneOf(goal.color, GOAL_COLORS)),
    check('goals_status', isOneOf(goal.status, GOAL_STATUSES)),
  ],
);

export const checkpointTable = sqliteTable(
  'checkpoints',
  {
    id: text('id').primaryKey(),
    goalId: text('goal_id')
      .notNull()
      .references(() => goalTable.id, { onDelete: 'cascade' }),
    title: text('title').notNull(),
    dueDate: text('due_date').notNull(),
    index: integer('index').notNull(),
    status: text('status', { enum: CHECKPOINT_STATUSES }).notNull(),
    completedAt: text('completed_at'),
    source: text('source', { enum: CHECKPOINT_SOURCES }).notNull(),
    searchText: text('search_text').notNull(),
  },
  (checkpoint) => [
    index('checkpoints_display_order').on(checkpoint.goalId, checkpoint.dueDate, checkpoint.index),
    index('checkpoints_status_due_date').on(checkpoint.status, checkpoint.dueDate),
    check('checkpoints_title', sql`length(${checkpoint.title}) between 1 and 80`),
    check('checkpoints_due_date', isCalendarDate(checkpoint.dueDate)),
    check('checkpoints_index', sql`${checkpoint.index} between 0 and 59`),
    check('checkpoints_status', isOneOf(checkpoint.status, CHECKPOINT_STATUSES)),
    check(
      'checkpoints_completed_at',
      sql`(${checkpoint.status} = 'done') = (${checkpoint.completedAt} is not null)`,
    ),
    check('checkpoints_source', isOneOf(checkpoint.source, CHECKPOINT_SOURCES)),
  ],
);

export const journalEntryTable = sqliteTable(
  'journal_entries',
  {
    id: text('id').primaryKey(),
    checkpointId: text('checkpoint_id')
      .notNull()
      .references(() => checkpointTable.id, { onDelete: 'cascade' }),
    text: text('text').notNull(),
    collapsed: integer('collapsed', { mode: 'boolean' }).notNull(),
    searchText: text('search_text').notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (entry) => [
    index('journal_entries_checkpoint').on(entry.checkpointId, entry.createdAt),
    index('journal_entries_created_at').on(entry.createdAt, entry.id),
    check('journal_entries_text', sql`length(${entry.text}) <= 5000`),
  ],
);

export const photoStampTable = sqliteTable(
  'photo_stamps',
  {
    id: text('id').primaryKey(),
    entryId: text('entry_id')
      .notNull()
      .references(() => journalEntryTable.id, { onDelete: 'cascade' }),
    localUri: text('local_uri').notNull().unique(),
    position: integer('position').notNull(),
  },
  (photo) => [
    uniqueIndex('photo_stamps_entry_position').on(photo.entryId, photo.position),
    check('photo_stamps_position', sql`${photo.position} between 0 and 2`),
  ],
);

/** Unsaved editor input. `id` is the entry's ID, or the checkpoint's ID for a new entry. */
export const journalDraftTable = sqliteTable('journal_drafts', {
  id: text('id').primaryKey(),
  checkpointId: text('checkpoint_id')
    .notNull()
    .references(() => checkpointTable.id, { onDelete: 'cascade' }),
  entryId: text('entry_id').references(() => journalEntryTable.id, { onDelete: 'cascade' }),
  text: text('text').notNull(),
  photoPaths: text('photo_paths', { mode: 'json' }).$type<string[]>().notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const reminderTable = sqliteTable(
  'reminders',
  {
    id: text('id').primaryKey(),
    kind: text('kind', { enum: ['daily', 'checkpoint'] }).notNull(),
    checkpointId: text('checkpoint_id').references(() => checkpointTable.id, {
      onDelete: 'cascade',
    }),
    fireAt: text('fire_at').notNull(),
    osNotificationId: text('os_notification_id').notNull().unique(),
  },
  (reminder) => [
    index('reminders_checkpoint').on(reminder.checkpointId),
    check('reminders_kind', isOneOf(reminder.kind, ['daily', 'checkpoint'])),
    check(
      'reminders_checkpoint_id',
      sql`(${reminder.kind} = 'checkpoint') = (${reminder.checkpointId} is not null)`,
    ),
  ],
);
