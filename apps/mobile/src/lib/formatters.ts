import {
  countDaysBetween,
  toLocalDate,
  toLocalTime,
  type CalendarDate,
  type DateRange,
  type Locale,
  type Rhythm,
  type TimeOfDay,
  type Timestamp,
} from '@starwend/core';

/** Returns "1 photo" or "1,200 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "Every month" or "Every 2 weeks". */
export function formatRhythm({ rhythmUnit, rhythmInterval }: Rhythm): string {
  return `Every ${rhythmInterval === 1 ? rhythmUnit : formatCount(rhythmInterval, rhythmUnit)}`;
}

export type DateFormatters = ReturnType<typeof createDateFormatters>;

/** The examples are for `en-US`. */
export function createDateFormatters(locale: Locale, timeZone: string, today: CalendarDate) {
  // Values are parsed and formatted in UTC, so that no time zone can move a calendar date.
  function createFormatter(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (value: string) => {
      // Constructing a format takes milliseconds on Hermes, so it waits for the first use.
      format ??= new Intl.DateTimeFormat(locale.languageTag, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      });
      return format.format(new Date(value));
    };
  }

  const longDate = { weekday: 'long', month: 'long', day: 'numeric' } as const;
  const formatMonthDay = createFormatter({ month: 'short', day: 'numeric' });
  const formatDate = createFormatter({ month: 'short', day: 'numeric', year: 'numeric' });
  const formatWeekdayMonthDay = createFormatter(longDate);
  const formatFullDate = createFormatter({ ...longDate, year: 'numeric' });
  const formatClockTime = createFormatter({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
  });

  /** Within half a year of today, a month and a day identify the date. */
  const isNearToday = (date: CalendarDate) => Math.abs(countDaysBetween(today, date)) < 183;
  const formatShortDate = (date: CalendarDate) =>
    isNearToday(date) ? formatMonthDay(date) : formatDate(date);
  const formatTime = (time: TimeOfDay) => formatClockTime(`1970-01-01T${time}:00Z`);

  return {
    /** "Jan 9, 2027" */
    formatDate,
    /** "Jan 9" */
    formatMonthDay,
    /** "Jan 9", with the year if the date is far from today. */
    formatShortDate,
    /** "Saturday, January 9, 2027" */
    formatFullDate,
    /** "Saturday, January 9", with the year if the date is far from today. */
    formatLongDate: (date: CalendarDate) =>
      isNearToday(date) ? formatWeekdayMonthDay(date) : formatFullDate(date),
    /** "Jan" */
    formatMonth: createFormatter({ month: 'short' }),
    /** "January 2027" */
    formatMonthYear: createFormatter({ month: 'long', year: 'numeric' }),
    /** "S" */
    formatWeekdayInitial: createFormatter({ weekday: 'narrow' }),
    /** "8:00 PM" */
    formatTime,
    /** "Dec 30 · 8:42 AM" */
    formatTimestamp: (timestamp: Timestamp) =>
      `${formatShortDate(toLocalDate(timestamp, timeZone))} · ${formatTime(toLocalTime(timestamp, timeZone))}`,
    /** "Jan 9 – Apr 9, 2027" or "Nov 7, 2026 – Apr 4, 2027" */
    formatDateRange: ({ startDate, targetDate }: DateRange) => {
      const isSameYear = startDate.slice(0, 4) === targetDate.slice(0, 4);
      return `${isSameYear ? formatMonthDay(startDate) : formatDate(startDate)} – ${formatDate(targetDate)}`;
    },
    /** "today", "tomorrow", "yesterday", "in 7 days" or "3 days ago" */
    formatRelativeDate: (date: CalendarDate) => {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === 0) return 'today';
      if (dayCount === 1) return 'tomorrow';
      if (dayCount === -1) return 'yesterday';
      const days = formatCount(Math.abs(dayCount), 'day');
      return dayCount > 0 ? `in ${days}` : `${days} ago`;
    },
  };
}
