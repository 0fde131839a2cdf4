import type { Clock, Locale } from '@starwend/core';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

let previousTimeZone: string | undefined;

/** Hermes caches the local time zone, so it is read from the system on each call. */
function getTimeZone(): string {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  // On iOS, Intl rejects some zones, such as Asia/Kolkata, until it has used one as its default.
  if (timeZone !== previousTimeZone) Intl.DateTimeFormat();
  previousTimeZone = timeZone;
  return timeZone;
}

export const clock: Clock = { getNow: () => new Date(), getTimeZone };

export function getLocale(): Locale {
  const [calendar] = getCalendars();

  return {
    languageTag: getLocales()[0].languageTag,
    firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
