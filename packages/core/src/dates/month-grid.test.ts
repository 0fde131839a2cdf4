import { describe, expect, it } from 'vitest';

import { getMonthGrid } from './month-grid';

describe('getMonthGrid', () => {
  it.each([
    [0, '2025-02-23'],
    [1, '2025-02-24'],
    [6, '2025-03-01'],
  ])('with firstWeekday %i, starts March 2025 on %s', (firstWeekday, expected) => {
    expect(getMonthGrid('2025-03-15', firstWeekday)[0][0]).toBe(expected);
  });

  it('holds every day of a month that spans six weeks', () => {
    const dates = getMonthGrid('2025-03-15', 0).flat();

    expect(dates.filter((date) => date.startsWith('2025-03'))).toHaveLength(31);
  });
});
