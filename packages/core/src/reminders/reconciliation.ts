import { selectExpectedReminders, type ExpectedReminder } from './expected-reminders';
import { listReminderRows, replaceReminderRows, type ReminderRow } from './storage';
import { toLocalTime } from '../dates';
import type { NotificationContent, Services } from '../device';
import { loadSettings } from '../settings/storage';
import { createTaskQueue } from '../task-queue';

export type ReminderServices = Pick<
  Services,
  'clock' | 'createId' | 'database' | 'keyValueStore' | 'notifier'
>;

export interface ReconciliationOptions {
  /** Also replaces unchanged upcoming reminders, so that Android can make their alarms exact. */
  shouldReschedule?: boolean;
}

/** A notification in the system's queue, with the `fireAt` of its row. */
type QueuedReminder = NotificationContent & Pick<ReminderRow, 'fireAt' | 'osNotificationId'>;

// Concurrent runs would each schedule the same missing reminder.
const enqueueTask = createTaskQueue();

function isSameReminder(queued: QueuedReminder, expected: ExpectedReminder, timeZone: string) {
  const hasSameContent =
    queued.checkpointId === expected.checkpointId &&
    queued.title === expected.title &&
    queued.body === expected.body;
  if (!hasSameContent) return false;
  if (queued.fireAt === expected.fireAt.toISOString()) return true;

  // The daily row keeps its first occurrence, whose local time changes with the time zone.
  return (
    expected.dailyTime !== undefined && toLocalTime(queued.fireAt, timeZone) === expected.dailyTime
  );
}

async function scheduleReminder(
  { createId, notifier }: ReminderServices,
  { fireAt, dailyTime, ...content }: ExpectedReminder,
): Promise<ReminderRow> {
  const osNotificationId = dailyTime
    ? await notifier.scheduleDailyNotification(dailyTime, content)
    : await notifier.scheduleNotification(fireAt, content);

  return {
    id: createId(),
    kind: dailyTime ? 'daily' : 'checkpoint',
    checkpointId: content.checkpointId,
    fireAt: fireAt.toISOString(),
    osNotificationId,
  };
}

async function findDifferences(services: ReminderServices, options: ReconciliationOptions) {
  const { clock, database, notifier } = services;
  const settings = await loadSettings(services);
  const expectedReminders = await database.runQuery((session) =>
    selectExpectedReminders(session, settings, clock),
  );
  const rows = await listReminderRows(database);
  const notifications = await notifier.getScheduledNotifications();
  const queuedReminders = rows.flatMap(({ fireAt, osNotificationId }): QueuedReminder[] => {
    const notification = notifications.find(({ id }) => id === osNotificationId);
    return notification ? [{ ...notification, fireAt, osNotificationId }] : [];
  });

  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  const keptIds = new Set<string>();
  const missingReminders: ExpectedReminder[] = [];
  for (const expected of expectedReminders) {
    const match = queuedReminders.find((queued) => isSameReminder(queued, expected, timeZone));
    const isUpcoming = expected.fireAt > now;
    if (isUpcoming && (!match || options.shouldReschedule)) missingReminders.push(expected);
    else if (match) keptIds.add(match.osNotificationId);
  }

  return {
    missingReminders,
    staleNotifications: notifications.filter(({ id }) => !keptIds.has(id)),
    staleRows: rows.filter(({ osNotificationId }) => !keptIds.has(osNotificationId)),
  };
}

/**
 * Makes the system's queue and the reminder rows equal to the expected reminders. The next run
 * repairs an interrupted one: it replaces a notification without a row, and a row without one.
 */
export function reconcileReminders(
  services: ReminderServices,
  options: ReconciliationOptions = {},
): Promise<void> {
  const { database, notifier } = services;

  return enqueueTask(async () => {
    const differences = await findDifferences(services, options);
    const { missingReminders, staleNotifications, staleRows } = differences;

    // Cancelling comes first, to stay under the limit of iOS.
    for (const { id } of staleNotifications) await notifier.cancelNotification(id);

    const newRows: ReminderRow[] = [];
    if (missingReminders.length > 0 && (await notifier.getPermissionStatus()) === 'granted') {
      for (const reminder of missingReminders) {
        newRows.push(await scheduleReminder(services, reminder));
      }
    }

    if (staleRows.length > 0 || newRows.length > 0) {
      await replaceReminderRows(database, staleRows, newRows);
    }
  });
}
