import {
  addDays,
  addMonths,
  countDaysBetween,
  fromEpochDay,
  getMonthStart,
  getWeekStart,
  toEpochDay,
  type CalendarDate,
} from '../dates';
import { POINTS_PER_DAY, type DayRange, type ZoomStep } from './time-scale';

export interface AxisTick {
  date: CalendarDate;
  /** The distance from today, in points. */
  x: number;
  /** The distance to the next tick, in points. */
  width: number;
}

export interface AxisTicks {
  /** Each has a label and a grid line. */
  major: AxisTick[];
  minor: AxisTick[];
}

interface AxisOptions {
  range: DayRange;
  zoomStep: ZoomStep;
  today: CalendarDate;
  firstWeekday: number;
}

interface TickInterval {
  /** Returns a tick's date that is `date` or earlier. */
  getStart: (date: CalendarDate, firstWeekday: number) => CalendarDate;
  getNext: (date: CalendarDate) => CalendarDate;
}

const DAY: TickInterval = { getStart: (date) => date, getNext: (date) => addDays(date, 1) };
const WEEK: TickInterval = { getStart: getWeekStart, getNext: (date) => addDays(date, 7) };
const MONTH: TickInterval = { getStart: getMonthStart, getNext: (date) => addMonths(date, 1) };
const QUARTER: TickInterval = {
  getStart: (date) => `${date.slice(0, 4)}-01-01`,
  getNext: (date) => addMonths(date, 3),
};

const TICK_INTERVALS: Record<ZoomStep, Record<keyof AxisTicks, TickInterval>> = {
  years: { major: QUARTER, minor: MONTH },
  months: { major: MONTH, minor: WEEK },
  weeks: { major: WEEK, minor: DAY },
};

// A `CalendarDate` has a four-digit year, and so must the ticks on both sides of the range.
const MIN_DAY = toEpochDay('0001-02-01');
const MAX_DAY = toEpochDay('9999-09-30');

function toSupportedDate(day: number): CalendarDate {
  return fromEpochDay(Math.min(Math.max(day, MIN_DAY), MAX_DAY));
}

function listTicks({ getStart, getNext }: TickInterval, options: AxisOptions): AxisTick[] {
  const { range, zoomStep, today, firstWeekday } = options;
  const lastDate = toSupportedDate(range.lastDay);
  const ticks: AxisTick[] = [];

  let date = getStart(toSupportedDate(range.firstDay), firstWeekday);
  while (date <= lastDate) {
    const nextDate = getNext(date);
    ticks.push({
      date,
      x: countDaysBetween(today, date) * POINTS_PER_DAY[zoomStep],
      width: countDaysBetween(date, nextDate) * POINTS_PER_DAY[zoomStep],
    });
    date = nextDate;
  }
  return ticks;
}

/** Returns the ticks that cover `options.range`. */
export function computeAxisTicks(options: AxisOptions): AxisTicks {
  const { major, minor } = TICK_INTERVALS[options.zoomStep];
  return { major: listTicks(major, options), minor: listTicks(minor, options) };
}
