import { getCalendars, getLocales } from 'expo-localization';

import { clock, getLocale } from '../../src/device/localization';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

describe('localization', () => {
  it('reads the time zone from the system on each call', () => {
    getCalendars
      .mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }])
      .mockReturnValueOnce([{ timeZone: 'America/Los_Angeles' }]);

    expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
      'Asia/Tokyo',
      'America/Los_Angeles',
    ]);
  });

  it("has Intl use the system's time zone as its default once after it changes", () => {
    const createFormat = jest.spyOn(Intl, 'DateTimeFormat');
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);

    clock.getTimeZone();
    clock.getTimeZone();

    expect(createFormat.mock.calls).toEqual([[]]);
  });

  it("numbers the system's first weekday from 0", () => {
    getLocales.mockReturnValue([{ languageTag: 'fa-IR' }]);
    getCalendars.mockReturnValue([{ firstWeekday: 7, uses24hourClock: true }]);

    expect(getLocale()).toEqual({ languageTag: 'fa-IR', firstWeekday: 6, uses24HourClock: true });
  });
});
