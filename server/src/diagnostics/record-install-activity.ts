import { getUtcToday } from '../dates.js';
import { throwDatabaseUnavailable, type Database } from '../db/database.js';
import { installActivity } from '../db/schema.js';

export async function recordInstallActivity(database: Database, installId: string): Promise<void> {
  await database
    .insert(installActivity)
    .values({ activityDate: getUtcToday(), installId })
    .onConflictDoNothing()
    .catch(throwDatabaseUnavailable);
}
