import { millisecondsInHour } from 'date-fns/constants';
import { lte } from 'drizzle-orm';
import type { Logger } from 'pino';

import { addCalendarDays, getUtcToday } from '../dates.js';
import type { Database } from './database.js';
import { installActivity, rateLimitCounters } from './schema.js';

const ACTIVITY_RETENTION_DAYS = 90;

/** Deletes expired rows now and every hour. Returns the function that stops the job. */
export async function startRetentionJob(database: Database, logger: Logger): Promise<() => void> {
  async function deleteExpiredRows() {
    const lastExpiredDate = addCalendarDays(getUtcToday(), -ACTIVITY_RETENTION_DAYS);
    try {
      await database
        .delete(installActivity)
        .where(lte(installActivity.activityDate, lastExpiredDate));
      await database
        .delete(rateLimitCounters)
        .where(lte(rateLimitCounters.expiresAtMs, Date.now()));
    } catch (error) {
      logger.error({ err: error }, 'Cannot delete expired rows');
    }
  }

  await deleteExpiredRows();
  const timer = setInterval(() => void deleteExpiredRows(), millisecondsInHour);
  return () => {
    clearInterval(timer);
  };
}
