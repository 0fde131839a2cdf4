import { describe, expect, it } from 'vitest';

import { getToday, toInstant, toLocalTime } from './local-time';
import { createFakeClock } from '../../test/fake-clock';

describe('getToday', () => {
  it('is the local date when UTC has reached the next day', () => {
    const clock = createFakeClock('2025-03-02T04:00:00.000Z', 'America/Los_Angeles');

    expect(getToday(clock)).toBe('2025-03-01');
  });

  it('follows a change of time zone', () => {
    const clock = createFakeClock('2025-06-10T02:00:00.000Z', 'Asia/Tokyo');
    const todayInTokyo = getToday(clock);

    clock.setTimeZone('America/Los_Angeles');

    expect([todayInTokyo, getToday(clock)]).toEqual(['2025-06-10', '2025-06-09']);
  });
});

describe('toLocalTime', () => {
  it('writes the first hour of the day as 00', () => {
    expect(toLocalTime('2025-01-01T23:05:00.000Z', 'Europe/Berlin')).toBe('00:05');
  });
});

describe('toInstant', () => {
  it.each([
    ['2025-03-08', '2025-03-08T14:00:00.000Z'],
    ['2025-03-09', '2025-03-09T13:00:00.000Z'],
  ])('uses the offset that New York has on %s', (date, expected) => {
    expect(toInstant(date, '09:00', 'America/New_York').toISOString()).toBe(expected);
  });
});
