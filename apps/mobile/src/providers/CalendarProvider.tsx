import { getToday, type CalendarDate, type Locale, type Services } from '@starwend/core';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';
import { createDateFormatters, type DateFormatters } from '../lib/formatters';

interface DeviceCalendar extends Locale {
  today: CalendarDate;
  timeZone: string;
}

const MINUTE_MS = 60_000;

const CalendarContext = createContext<(DeviceCalendar & { formatters: DateFormatters }) | null>(
  null,
);

function readCalendar({ clock, getLocale }: Services): DeviceCalendar {
  return { ...getLocale(), today: getToday(clock), timeZone: clock.getTimeZone() };
}

/** Provides today's date, the time zone and the locale, and refreshes them as they change. */
export function CalendarProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [calendar, setCalendar] = useState(() => readCalendar(services));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshCalendar() {
      const nextCalendar = readCalendar(services);
      setCalendar((current) => (shallow(current, nextCalendar) ? current : nextCalendar));
      scheduleRefresh();
    }

    // A check on each minute boundary catches midnight and a change of the clock or zone alike.
    function scheduleRefresh() {
      clearTimeout(timer);
      timer = setTimeout(
        refreshCalendar,
        MINUTE_MS - (services.clock.getNow().getTime() % MINUTE_MS),
      );
    }

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshCalendar);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [services]);

  const value = useMemo(
    () => ({
      ...calendar,
      formatters: createDateFormatters(calendar, calendar.timeZone, calendar.today),
    }),
    [calendar],
  );

  return <CalendarContext value={value}>{children}</CalendarContext>;
}

export function useDeviceCalendar() {
  return useRequiredContext(CalendarContext, 'CalendarContext');
}

export function useToday(): CalendarDate {
  return useDeviceCalendar().today;
}

export function useDateFormatters(): DateFormatters {
  return useDeviceCalendar().formatters;
}
