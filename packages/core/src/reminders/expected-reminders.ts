import { millisecondsInHour } from 'date-fns/constants';

import { getNextFireDate, type ReminderTiming } from './checkpoint-reminders';
import { hasActiveGoal, selectCheckpointReminders } from './storage';
import { toInstant, type TimeOfDay } from '../dates';
import type { Session } from '../db/database';
import type { Clock, NotificationContent } from '../device';
import type { Preferences } from '../settings/schema';

export interface ExpectedReminder extends NotificationContent {
  fireAt: Date;
  /** The time at which the daily reminder repeats. Its `fireAt` is the next occurrence. */
  dailyTime?: TimeOfDay;
}

/** Android delivers an inexact alarm up to an hour late, and later still while saving battery. */
const MAX_DELIVERY_DELAY_MS = 2 * millisecondsInHour;

function buildDailyReminder(timing: ReminderTiming): ExpectedReminder {
  return {
    checkpointId: null,
    title: 'A moment for your sky',
    body: "See how far you've come, and what comes next.",
    fireAt: toInstant(getNextFireDate(timing), timing.reminderTime, timing.timeZone),
    dailyTime: timing.reminderTime,
  };
}

/** Returns the reminders whose time has passed so recently that they may still be on their way. */
async function selectRecentReminders(session: Session, timing: ReminderTiming) {
  const earlierTiming = { ...timing, now: new Date(timing.now.getTime() - MAX_DELIVERY_DELAY_MS) };
  if (getNextFireDate(earlierTiming) === getNextFireDate(timing)) return [];

  const reminders = await selectCheckpointReminders(session, earlierTiming);
  return reminders.filter(({ fireAt }) => fireAt <= timing.now);
}

/** Returns what belongs in the system's queue, including recent reminders that may be delayed. */
export async function selectExpectedReminders(
  session: Session,
  preferences: Preferences,
  clock: Clock,
): Promise<ExpectedReminder[]> {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  const timing = { reminderTime: preferences.checkpointReminderTime, now, timeZone };

  const reminders: ExpectedReminder[] = [
    ...(await selectRecentReminders(session, timing)),
    ...(await selectCheckpointReminders(session, timing)),
  ];
  if (preferences.dailyReminderOn && (await hasActiveGoal(session))) {
    reminders.unshift(buildDailyReminder({ reminderTime: preferences.dailyTime, now, timeZone }));
  }
  return reminders;
}
