import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

// A calendar date is a `YYYY-MM-DD` string. Arithmetic is in UTC, where every day has 24 hours.

function formatCalendarDate(date: UTCDate): string {
  return formatISO(date, { representation: 'date' });
}

export function getUtcToday(): string {
  return formatCalendarDate(new UTCDate());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(new UTCDate(date), dayCount));
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return formatCalendarDate(addMonths(new UTCDate(date), monthCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getSecondsUntilUtcMidnight(): number {
  return Math.ceil((millisecondsInDay - (Date.now() % millisecondsInDay)) / 1000);
}
