import { describe, expect, it } from 'vitest';

import {
  addDays,
  addMonths,
  calendarDateSchema,
  clampDate,
  countDaysBetween,
} from './calendar-date';

describe('calendarDateSchema', () => {
  it('accepts a leap day', () => {
    expect(calendarDateSchema.safeParse('2024-02-29').success).toBe(true);
  });

  it.each(['2025-02-29', '2025-13-01', '2025-1-1', '2025-01-01T00:00:00Z'])(
    'refuses %s',
    (text) => {
      expect(calendarDateSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('countDaysBetween', () => {
  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2025-03-08', '2025-03-10')).toBe(2);
  });

  it('is negative when the second date is earlier', () => {
    expect(countDaysBetween('2025-01-01', '2024-12-30')).toBe(-2);
  });
});

describe('addDays', () => {
  it('crosses a year boundary', () => {
    expect(addDays('2024-12-31', 1)).toBe('2025-01-01');
  });
});

describe('addMonths', () => {
  it('clamps the day to the end of a shorter month', () => {
    expect(addMonths('2025-01-31', 1)).toBe('2025-02-28');
  });
});

describe('clampDate', () => {
  it.each([
    ['2024-12-31', '2025-01-01'],
    ['2025-02-01', '2025-02-01'],
    ['2025-04-01', '2025-03-31'],
  ])('maps %s to %s', (date, expected) => {
    expect(clampDate(date, { startDate: '2025-01-01', targetDate: '2025-03-31' })).toBe(expected);
  });
});
