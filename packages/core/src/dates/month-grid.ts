import { addDays, type CalendarDate } from './calendar-date';

const DAYS_PER_WEEK = 7;
const WEEKS_PER_GRID = 6;

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** `firstWeekday` is 0 for Sunday and 6 for Saturday. */
export function getWeekStart(date: CalendarDate, firstWeekday: number): CalendarDate {
  const weekday = new Date(date).getUTCDay();
  return addDays(date, -((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns six whole weeks, starting with the one that holds the first day of `date`'s month. */
export function getMonthGrid(date: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const gridStart = getWeekStart(getMonthStart(date), firstWeekday);

  return Array.from({ length: WEEKS_PER_GRID }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
