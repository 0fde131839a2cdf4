import { describe, expect, it } from 'vitest';

import { addCalendarDays } from '../src/dates.js';
import { computeRhythmDayOffsets } from '../src/plan/rhythm.js';
import type { PlanRequest } from '../src/plan/schemas.js';
import { PLAN_REQUEST } from './support/fixtures.js';

const MONTHLY_REQUEST: PlanRequest = { ...PLAN_REQUEST, rhythmUnit: 'month', rhythmInterval: 1 };

function computeWeeklyOffsets(spanDays: number) {
  const targetDate = addCalendarDays(PLAN_REQUEST.startDate, spanDays);
  return computeRhythmDayOffsets({ ...PLAN_REQUEST, rhythmInterval: 1, targetDate });
}

describe('computeRhythmDayOffsets', () => {
  it('steps by the interval and ends on the target date', () => {
    expect(computeRhythmDayOffsets(PLAN_REQUEST)).toEqual([14, 28, 42, 56, 70, 84, 89]);
  });

  it('steps by calendar months', () => {
    expect(computeRhythmDayOffsets(MONTHLY_REQUEST)).toEqual([31, 59, 89]);
  });

  it('returns to the 31st after a short month', () => {
    const startDate = '2025-01-31';

    const offsets = computeRhythmDayOffsets({
      ...MONTHLY_REQUEST,
      startDate,
      targetDate: '2025-04-15',
    });

    expect(offsets.map((offset) => addCalendarDays(startDate, offset))).toEqual([
      '2025-02-28',
      '2025-03-31',
      '2025-04-15',
    ]);
  });

  it('does not repeat a step that falls on the target date', () => {
    expect(computeWeeklyOffsets(14)).toEqual([7, 14]);
  });

  it('returns only the target date for a span shorter than the interval', () => {
    expect(computeWeeklyOffsets(3)).toEqual([3]);
  });

  it('returns at most 60 offsets, ending on the target date, for every valid span', () => {
    for (let spanDays = 1; spanDays <= 1000; spanDays++) {
      const offsets = computeWeeklyOffsets(spanDays);

      expect(offsets).toHaveLength(Math.min(Math.ceil(spanDays / 7), 60));
      expect(offsets.at(-1)).toBe(spanDays);
    }
  });

  it('spreads 60 offsets evenly when the rhythm has more steps', () => {
    const expectedOffsets = Array.from({ length: 60 }, (_, index) => (index + 1) * 14);

    expect(computeWeeklyOffsets(120 * 7)).toEqual(expectedOffsets);
  });
});
