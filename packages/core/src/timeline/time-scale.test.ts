import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getInitialCenterDay, getTimelineRange, toDayRange } from './time-scale';
import { buildGoal } from '../../test/goal-builders';
import { addDays, fromEpochDay, toEpochDay } from '../dates';

const VISIBLE_DAY_COUNT = 20;

function getInitialDate(goals, today) {
  return fromEpochDay(getInitialCenterDay(goals, today, VISIBLE_DAY_COUNT));
}

describe('getTimelineRange', () => {
  it('extends from the earliest goal to today', () => {
    expect(getTimelineRange([buildGoal()], '2026-01-01')).toEqual({
      firstDay: toEpochDay('2025-01-01'),
      lastDay: toEpochDay('2026-01-01'),
    });
  });
});

describe('getInitialCenterDay', () => {
  it('centers on today in the middle of a goal', () => {
    expect(getInitialDate([buildGoal()], '2025-02-10')).toBe('2025-02-10');
  });

  it('puts today at the left edge if nothing comes before it', () => {
    expect(getInitialDate([buildGoal()], '2025-01-01')).toBe('2025-01-11');
  });

  it.each(['1990-01-01', '2100-01-01'])(
    'centers on the next checkpoint if no goal is near %s',
    (today) => {
      expect(getInitialDate([buildGoal()], today)).toBe('2025-02-01');
    },
  );

  it('always has a goal in view', () => {
    const today = '2025-01-01';
    const goalArbitrary = fc
      .tuple(fc.integer({ min: -20_000, max: 20_000 }), fc.integer({ min: 1, max: 1000 }))
      .map(([offset, span]) =>
        buildGoal({
          startDate: addDays(today, offset),
          targetDate: addDays(today, offset + span),
          checkpoints: [{}],
        }),
      );

    fc.assert(
      fc.property(fc.array(goalArbitrary, { minLength: 1, maxLength: 4 }), (goals) => {
        const centerDay = getInitialCenterDay(goals, today, VISIBLE_DAY_COUNT);
        const distances = goals
          .map(toDayRange)
          .map(({ firstDay, lastDay }) => Math.max(firstDay - centerDay, centerDay - lastDay));

        expect(Math.min(...distances)).toBeLessThan(VISIBLE_DAY_COUNT / 2);
      }),
      { seed: 1 },
    );
  });
});
