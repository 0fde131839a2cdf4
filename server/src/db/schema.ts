import { bigint, date, integer, pgTable, primaryKey, uuid, varchar } from 'drizzle-orm/pg-core';

// rate-limiter-flexible inserts by position, so it fixes the names and order of these columns.
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: varchar('key', { length: 255 }).primaryKey(),
  requestCount: integer('points').notNull().default(0),
  expiresAtMs: bigint('expire', { mode: 'number' }),
});

export const installActivity = pgTable(
  'install_activity',
  {
    activityDate: date('activity_date').notNull(),
    installId: uuid('install_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.activityDate, table.installId] })],
);
