import { lightFormat } from 'date-fns/lightFormat';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { z } from 'zod';

import type { Clock } from '../device';
import type { CalendarDate } from './calendar-date';

/** An instant as a UTC ISO 8601 string with milliseconds. String comparison orders it by time. */
export type Timestamp = string;

/** A 24-hour `HH:mm` wall-clock time. */
export type TimeOfDay = string;

export const timestampSchema = z.string().datetime({ precision: 3 });

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export function toLocalDate(instant: Date | Timestamp, timeZone: string): CalendarDate {
  return lightFormat(toZonedTime(new Date(instant), timeZone), 'yyyy-MM-dd');
}

export function toLocalTime(instant: Date | Timestamp, timeZone: string): TimeOfDay {
  return lightFormat(toZonedTime(new Date(instant), timeZone), 'HH:mm');
}

/** Returns the instant at which a clock in `timeZone` shows `date` and `time`. */
export function toInstant(date: CalendarDate, time: TimeOfDay, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}`, timeZone);
}

export function getToday(clock: Clock): CalendarDate {
  return toLocalDate(clock.getNow(), clock.getTimeZone());
}

export function getTimestamp(clock: Clock): Timestamp {
  return clock.getNow().toISOString();
}
