import { addDays, countDaysBetween, type CalendarDate, type DateRange } from '../dates';
import { getCheckpointState, type Checkpoint } from '../goals';

/**
 * Maps `date` proportionally from `previousRange` onto `nextRange`, with half days rounded up.
 * `previousRange` must span at least one day.
 */
export function rescaleDate(
  date: CalendarDate,
  previousRange: DateRange,
  nextRange: DateRange,
): CalendarDate {
  const offsetDays = countDaysBetween(previousRange.startDate, date);
  const previousSpanDays = countDaysBetween(previousRange.startDate, previousRange.targetDate);
  const nextSpanDays = countDaysBetween(nextRange.startDate, nextRange.targetDate);
  return addDays(nextRange.startDate, Math.round((offsetDays * nextSpanDays) / previousSpanDays));
}

/**
 * Re-dates the pending checkpoints proportionally. If only the target moves, to a date after
 * `today`, no checkpoint becomes overdue: where one would, the upcoming ones are scaled between
 * `today` and the target instead, and the overdue ones keep their dates.
 */
export function rescaleCheckpoints<Item extends Pick<Checkpoint, 'dueDate' | 'status'>>(
  checkpoints: readonly Item[],
  previousRange: DateRange,
  nextRange: DateRange,
  today: CalendarDate,
): Item[] {
  const isPending = (checkpoint: Item) => checkpoint.status === 'pending';
  const isUpcoming = (checkpoint: Item) => getCheckpointState(checkpoint, today) === 'pending';

  const rescaleMatching = (isMatch: typeof isPending, from: DateRange, to: DateRange) =>
    checkpoints.map((checkpoint) =>
      isMatch(checkpoint)
        ? { ...checkpoint, dueDate: rescaleDate(checkpoint.dueDate, from, to) }
        : checkpoint,
    );

  const shouldScaleFromToday =
    previousRange.startDate === nextRange.startDate &&
    nextRange.targetDate > today &&
    checkpoints
      .filter(isUpcoming)
      .some(({ dueDate }) => rescaleDate(dueDate, previousRange, nextRange) < today);

  if (!shouldScaleFromToday) return rescaleMatching(isPending, previousRange, nextRange);
  return rescaleMatching(
    isUpcoming,
    { startDate: today, targetDate: previousRange.targetDate },
    { startDate: today, targetDate: nextRange.targetDate },
  );
}
