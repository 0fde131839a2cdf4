import { createDateFormatters, formatCount, formatRhythm } from '../../src/lib/formatters';

function createFormatters({ timeZone = 'UTC', ...locale } = {}) {
  return createDateFormatters(
    { languageTag: 'en-US', firstWeekday: 0, uses24HourClock: false, ...locale },
    timeZone,
    '2025-03-10',
  );
}

describe('formatCount', () => {
  it.each([
    [1, '1 entry'],
    [5000, '5,000 entries'],
  ])('formats %i as "%s"', (count, expected) => {
    expect(formatCount(count, 'entry', 'entries')).toBe(expected);
  });
});

describe('formatRhythm', () => {
  it.each([
    ['month', 1, 'Every month'],
    ['week', 2, 'Every 2 weeks'],
  ])('formats %s with interval %i as "%s"', (rhythmUnit, rhythmInterval, expected) => {
    expect(formatRhythm({ rhythmUnit, rhythmInterval })).toBe(expected);
  });
});

describe('date formatters', () => {
  it('keeps a calendar date west of UTC', () => {
    const { formatShortDate } = createFormatters({ timeZone: 'America/Los_Angeles' });

    expect(formatShortDate('2025-03-01')).toBe('Mar 1');
  });

  it('adds the year to a date that is far from today', () => {
    expect(createFormatters().formatShortDate('2026-03-01')).toBe('Mar 1, 2026');
  });

  it("follows the locale's field order", () => {
    expect(createFormatters({ languageTag: 'en-GB' }).formatDate('2025-03-01')).toBe('1 Mar 2025');
  });

  it('uses the Gregorian year under a locale with another calendar', () => {
    expect(createFormatters({ languageTag: 'th-TH' }).formatDate('2025-03-01')).toContain('2025');
  });

  it('formats 00:05 as 12:05 AM on a 12-hour device', () => {
    expect(createFormatters().formatTime('00:05')).toMatch(/^12:05\sAM$/);
  });

  it('formats 20:00 without a period on a 24-hour device', () => {
    expect(createFormatters({ uses24HourClock: true }).formatTime('20:00')).toBe('20:00');
  });

  it("formats a timestamp in the device's time zone", () => {
    const { formatTimestamp } = createFormatters({ timeZone: 'Asia/Tokyo' });

    expect(formatTimestamp('2025-03-01T23:42:00.000Z')).toMatch(/^Mar 2 · 8:42\sAM$/);
  });

  it.each([
    ['2025-03-07', '3 days ago'],
    ['2025-03-09', 'yesterday'],
    ['2025-03-10', 'today'],
    ['2025-03-11', 'tomorrow'],
    ['2025-03-17', 'in 7 days'],
  ])('formats %s relative to 2025-03-10 as "%s"', (date, expected) => {
    expect(createFormatters().formatRelativeDate(date)).toBe(expected);
  });
});
