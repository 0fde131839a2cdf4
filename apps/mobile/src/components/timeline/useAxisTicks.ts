import { computeAxisTicks, type AxisTicks } from '@starwend/core';
import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TimeViewport } from './useTimeViewport';
import { useDeviceCalendar } from '../../providers/CalendarProvider';

/** Ticks extend this many screen widths to each side of the anchor day. */
const WINDOW_RADIUS = 3;

/** The anchor day moves once the viewport's center is this many screen widths from it. */
const MAX_ANCHOR_DISTANCE = 2;

/** Returns the ticks near the viewport, so that their number is the same for any length of axis. */
export function useAxisTicks({ projection, zoomStep, initialDay }: TimeViewport): AxisTicks {
  const { today, firstWeekday } = useDeviceCalendar();
  const { centerDay, width, pointsPerDay } = projection;
  const daysPerScreen = width / pointsPerDay;
  const [anchorDay, setAnchorDay] = useState(initialDay);

  useAnimatedReaction(
    () => {
      const isStale = Math.abs(centerDay.get() - anchorDay) > MAX_ANCHOR_DISTANCE * daysPerScreen;
      return isStale ? anchorDay : null;
    },
    (staleAnchorDay, previous) => {
      if (staleAnchorDay !== null && staleAnchorDay !== previous) {
        scheduleOnRN(setAnchorDay, centerDay.get());
      }
    },
  );

  return useMemo(() => {
    const radiusDays = WINDOW_RADIUS * daysPerScreen;
    const range = { firstDay: anchorDay - radiusDays, lastDay: anchorDay + radiusDays };
    return computeAxisTicks({ range, zoomStep, today, firstWeekday });
  }, [anchorDay, daysPerScreen, zoomStep, today, firstWeekday]);
}
