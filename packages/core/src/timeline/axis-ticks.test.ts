import { describe, expect, it } from 'vitest';

import { computeAxisTicks } from './axis-ticks';
import { POINTS_PER_DAY, ZOOM_STEPS } from './time-scale';
import { calendarDateSchema, toEpochDay } from '../dates';

function computeMajorTicks(zoomStep, firstDate, dayCount, firstWeekday = 0) {
  const firstDay = toEpochDay(firstDate);
  const range = { firstDay, lastDay: firstDay + dayCount };
  return computeAxisTicks({ range, zoomStep, today: '2025-01-01', firstWeekday }).major;
}

const getDates = (ticks) => ticks.map(({ date }) => date);

describe('computeAxisTicks', () => {
  it('starts with the month that holds the first day', () => {
    expect(getDates(computeMajorTicks('months', '2025-01-15', 50))).toEqual([
      '2025-01-01',
      '2025-02-01',
      '2025-03-01',
    ]);
  });

  it('starts each week on firstWeekday', () => {
    expect(getDates(computeMajorTicks('weeks', '2025-01-01', 7, 1))).toEqual([
      '2024-12-30',
      '2025-01-06',
    ]);
  });

  it('divides years into quarters', () => {
    expect(getDates(computeMajorTicks('years', '2025-02-10', 200))).toEqual([
      '2025-01-01',
      '2025-04-01',
      '2025-07-01',
    ]);
  });

  it('measures x from today and width to the next tick', () => {
    expect(computeMajorTicks('months', '2025-02-01', 1)).toEqual([
      { date: '2025-02-01', x: 31 * POINTS_PER_DAY.months, width: 28 * POINTS_PER_DAY.months },
    ]);
  });

  it.each(ZOOM_STEPS)('stops before year 10000 at zoom step %s', (zoomStep) => {
    const dates = getDates(computeMajorTicks(zoomStep, '9999-06-01', 2000));

    expect(calendarDateSchema.array().nonempty().safeParse(dates).success).toBe(true);
  });
});
