import { toEpochDay, type CalendarDate, type DateRange } from '../dates';
import { getGoalProgress, type Goal } from '../goals';
import { selectFocusedGoal } from './goal-selection';

/** From the widest view to the closest. */
export const ZOOM_STEPS = ['years', 'months', 'weeks'] as const;

export type ZoomStep = (typeof ZOOM_STEPS)[number];

export const POINTS_PER_DAY: Record<ZoomStep, number> = { years: 0.8, months: 3, weeks: 14 };

/** An inclusive range of epoch days. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export function toDayRange({ startDate, targetDate }: DateRange): DayRange {
  return { firstDay: toEpochDay(startDate), lastDay: toEpochDay(targetDate) };
}

/** Returns the shortest range that holds `today` and all of `goals`. */
export function getTimelineRange(goals: readonly DateRange[], today: CalendarDate): DayRange {
  const ranges = goals.map(toDayRange);

  return {
    firstDay: Math.min(toEpochDay(today), ...ranges.map(({ firstDay }) => firstDay)),
    lastDay: Math.max(toEpochDay(today), ...ranges.map(({ lastDay }) => lastDay)),
  };
}

/** Returns the center of a view of `visibleDayCount` days that shows `day` and most of `range`. */
export function getCenterDay(day: number, range: DayRange, visibleDayCount: number): number {
  const minCenter = range.firstDay + visibleDayCount / 2;
  const maxCenter = range.lastDay - visibleDayCount / 2;
  if (minCenter > maxCenter) return (range.firstDay + range.lastDay) / 2;
  return Math.min(Math.max(day, minCenter), maxCenter);
}

/** Centers on `today`, or on the focused goal's next checkpoint if that view would hold no goal. */
export function getInitialCenterDay(
  goals: readonly Goal[],
  today: CalendarDate,
  visibleDayCount: number,
): number {
  const range = getTimelineRange(goals, today);
  const centerDay = getCenterDay(toEpochDay(today), range, visibleDayCount);
  const isAnyGoalVisible = goals
    .map(toDayRange)
    .some(
      ({ firstDay, lastDay }) =>
        Math.max(firstDay - centerDay, centerDay - lastDay) < visibleDayCount / 2,
    );
  const fallbackGoal = isAnyGoalVisible ? undefined : selectFocusedGoal(goals, today);
  if (!fallbackGoal) return centerDay;

  const { nextCheckpoint } = getGoalProgress(fallbackGoal, today);
  const nextDay = toEpochDay(nextCheckpoint?.dueDate ?? fallbackGoal.targetDate);
  return getCenterDay(nextDay, toDayRange(fallbackGoal), visibleDayCount);
}
