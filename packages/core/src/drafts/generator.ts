import { addDays, addMonths, type CalendarDate, type DateRange } from '../dates';
import type { Rhythm } from '../goals';

const DAYS_PER_WEEK = 7;

export function addRhythmSteps(
  date: CalendarDate,
  { rhythmUnit, rhythmInterval }: Rhythm,
  stepCount: number,
): CalendarDate {
  return rhythmUnit === 'month'
    ? addMonths(date, stepCount * rhythmInterval)
    : addDays(date, stepCount * rhythmInterval * DAYS_PER_WEEK);
}

/** Returns every due date of the rhythm, however many there are. The last one is `targetDate`. */
export function generateCheckpointDates(schedule: DateRange & Rhythm): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let stepCount = 1; ; stepCount += 1) {
    // Each date is computed from startDate, so that a short month does not shift the later ones.
    const date = addRhythmSteps(schedule.startDate, schedule, stepCount);
    if (date >= schedule.targetDate) return [...dates, schedule.targetDate];
    dates.push(date);
  }
}
