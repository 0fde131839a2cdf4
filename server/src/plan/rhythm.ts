import { daysInWeek } from 'date-fns/constants';

import { addCalendarMonths, countDaysBetween } from '../dates.js';
import { MAX_CHECKPOINT_COUNT, type PlanRequest } from './schemas.js';

/** Counts from `startDate`, not from the previous step, so that a short month causes no drift. */
function computeDayOffset(request: PlanRequest, stepNumber: number): number {
  const { startDate, rhythmUnit, rhythmInterval } = request;
  const unitCount = stepNumber * rhythmInterval;
  if (rhythmUnit === 'week') return unitCount * daysInWeek;
  return countDaysBetween(startDate, addCalendarMonths(startDate, unitCount));
}

/** Divides `values` into at most `maxCount` equal buckets and keeps the last value of each. */
function downsample(values: number[], maxCount: number): number[] {
  const getBucketIndex = (index: number) => Math.floor((index * maxCount) / values.length);
  return values.filter((_, index) => getBucketIndex(index) !== getBucketIndex(index + 1));
}

/** At most 60 day offsets at the requested rhythm. They span the range and end on `targetDate`. */
export function computeRhythmDayOffsets(request: PlanRequest): number[] {
  const spanDays = countDaysBetween(request.startDate, request.targetDate);
  const dayOffsets: number[] = [];

  let dayOffset = computeDayOffset(request, 1);
  while (dayOffset < spanDays) {
    dayOffsets.push(dayOffset);
    dayOffset = computeDayOffset(request, dayOffsets.length + 1);
  }
  return downsample([...dayOffsets, spanDays], MAX_CHECKPOINT_COUNT);
}
