import {
  addDays,
  compareDates,
  toInstant,
  toLocalDate,
  type CalendarDate,
  type TimeOfDay,
} from '../dates';
import type { NotificationContent } from '../device';
import type { Goal } from '../goals';
import { hasActiveReminders } from './goal-reminders';

/** iOS keeps 64 pending notifications, and the daily reminder takes one of them. */
export const MAX_CHECKPOINT_REMINDER_COUNT = 60;

export interface ReminderTiming {
  reminderTime: TimeOfDay;
  now: Date;
  timeZone: string;
}

/** A pending checkpoint of an active goal that has reminders on. */
export interface ReminderCandidate {
  checkpointId: string;
  checkpointTitle: string;
  goalTitle: string;
  dueDate: CalendarDate;
}

export interface CheckpointReminder extends NotificationContent {
  checkpointId: string;
  fireAt: Date;
}

/** Returns the first date on which `reminderTime` is later than `now`. */
export function getNextFireDate({ reminderTime, now, timeZone }: ReminderTiming): CalendarDate {
  const today = toLocalDate(now, timeZone);
  return toInstant(today, reminderTime, timeZone) > now ? today : addDays(today, 1);
}

/** `candidates` must be sorted by `dueDate`. Only the first 60 upcoming ones affect the result. */
export function buildCheckpointReminders(
  candidates: readonly ReminderCandidate[],
  timing: ReminderTiming,
): CheckpointReminder[] {
  const nextFireDate = getNextFireDate(timing);

  // Time zone conversion is slow, so it comes after the limit.
  return candidates
    .flatMap((candidate) => [
      { candidate, fireDate: addDays(candidate.dueDate, -1), dueText: 'Due tomorrow' },
      { candidate, fireDate: candidate.dueDate, dueText: 'Due today' },
    ])
    .filter(({ fireDate }) => fireDate >= nextFireDate)
    .sort((left, right) => compareDates(left.fireDate, right.fireDate))
    .slice(0, MAX_CHECKPOINT_REMINDER_COUNT)
    .map(({ candidate, fireDate, dueText }) => ({
      checkpointId: candidate.checkpointId,
      fireAt: toInstant(fireDate, timing.reminderTime, timing.timeZone),
      title: candidate.checkpointTitle,
      body: `${dueText} · ${candidate.goalTitle}`,
    }));
}

/** Returns the soonest reminders after `now`: the day before and the day of each checkpoint. */
export function computeCheckpointReminders({
  goals,
  ...timing
}: ReminderTiming & { goals: readonly Goal[] }): CheckpointReminder[] {
  const candidates = goals
    .filter(hasActiveReminders)
    .flatMap((goal) =>
      goal.checkpoints
        .filter(({ status }) => status === 'pending')
        .map(({ id, title, dueDate }) => ({
          checkpointId: id,
          checkpointTitle: title,
          goalTitle: goal.title,
          dueDate,
        })),
    )
    .sort((left, right) => compareDates(left.dueDate, right.dueDate));

  return buildCheckpointReminders(candidates, timing);
}
