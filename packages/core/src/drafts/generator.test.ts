import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { generateCheckpointDates } from './generator';
import { rangeArbitrary } from '../../test/draft-builders';
import { countDaysBetween } from '../dates';

fc.configureGlobal({ seed: 20250101, numRuns: 300 });

const MONTHLY = { rhythmUnit: 'month', rhythmInterval: 1 };
const scheduleArbitrary = fc
  .tuple(rangeArbitrary, fc.constantFrom('week', 'month'), fc.integer({ min: 1, max: 4 }))
  .map(([range, rhythmUnit, rhythmInterval]) => ({ ...range, rhythmUnit, rhythmInterval }));

function getGapDays(schedule) {
  const dates = [schedule.startDate, ...generateCheckpointDates(schedule)];
  return dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
}

describe('generateCheckpointDates', () => {
  it('ends a monthly rhythm on the target date', () => {
    const dates = generateCheckpointDates({
      startDate: '2025-01-01',
      targetDate: '2025-03-31',
      ...MONTHLY,
    });

    expect(dates).toEqual(['2025-02-01', '2025-03-01', '2025-03-31']);
  });

  it('returns to the 31st after a shorter month', () => {
    const dates = generateCheckpointDates({
      startDate: '2025-01-31',
      targetDate: '2025-05-31',
      ...MONTHLY,
    });

    expect(dates).toEqual(['2025-02-28', '2025-03-31', '2025-04-30', '2025-05-31']);
  });

  it('returns only the target date for a range shorter than one step', () => {
    const dates = generateCheckpointDates({
      startDate: '2025-01-01',
      targetDate: '2025-01-02',
      ...MONTHLY,
    });

    expect(dates).toEqual(['2025-01-02']);
  });

  it('does not truncate more than 60 dates', () => {
    const dates = generateCheckpointDates({
      startDate: '2025-01-01',
      targetDate: '2027-09-28',
      rhythmUnit: 'week',
      rhythmInterval: 1,
    });

    expect(dates).toHaveLength(143);
  });

  it('always ends on the target date', () => {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        expect(generateCheckpointDates(schedule).at(-1)).toBe(schedule.targetDate);
      }),
    );
  });

  it('always increases strictly from the start date', () => {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        expect(Math.min(...getGapDays(schedule))).toBeGreaterThan(0);
      }),
    );
  });

  it('never leaves a gap longer than one step', () => {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        const maxStepDays = { week: 7, month: 31 }[schedule.rhythmUnit] * schedule.rhythmInterval;

        expect(Math.max(...getGapDays(schedule))).toBeLessThanOrEqual(maxStepDays);
      }),
    );
  });

  it('shortens only the last step', () => {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        const minStepDays = { week: 7, month: 28 }[schedule.rhythmUnit] * schedule.rhythmInterval;

        expect(Math.min(...getGapDays(schedule).slice(0, -1))).toBeGreaterThanOrEqual(minStepDays);
      }),
    );
  });
});
