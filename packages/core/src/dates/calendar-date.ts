import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A Gregorian `YYYY-MM-DD` date with no time zone. String comparison orders it by time. */
export type CalendarDate = string;

export interface DateRange {
  startDate: CalendarDate;
  targetDate: CalendarDate;
}

export const calendarDateSchema = z.string().date('Choose a date that exists.');

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);
}

/** The result is negative if `to` is earlier than `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps the day to the end of a shorter month: 2025-01-31 plus 1 is 2025-02-28. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return lightFormat(addMonthsToDate(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function compareDates(left: CalendarDate, right: CalendarDate): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.targetDate;
}

export function clampDate(date: CalendarDate, range: DateRange): CalendarDate {
  if (date < range.startDate) return range.startDate;
  return date > range.targetDate ? range.targetDate : date;
}
