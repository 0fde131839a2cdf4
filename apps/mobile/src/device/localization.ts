import type { Clock, Locale } from '@starwend/core';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

export const clock: Clock = {
  getNow: () => new Date(),
  // Hermes caches Intl's default time zone, so it is read from the system on each call.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function getLocale(): Locale {
  const [calendar] = getCalendars();

  return {
    languageTag: getLocales()[0].languageTag,
    firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
