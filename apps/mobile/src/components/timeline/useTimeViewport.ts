import {
  getCenterDay,
  getInitialCenterDay,
  getTimelineRange,
  POINTS_PER_DAY,
  type DayRange,
  type Goal,
  type ZoomStep,
} from '@starwend/core';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import type { TimeProjection } from './time-projection';
import { useToday } from '../../providers/CalendarProvider';
import { motion, spacing } from '../../theme';

export type TimeViewport = ReturnType<typeof useTimeViewport>;

export const SETTLE_TIMING = { duration: motion.slowMs, easing: Easing.out(Easing.cubic) };

const INITIAL_ZOOM_STEP: ZoomStep = 'months';
const EDGE_INSET = spacing.xxxl + spacing.xs;

/** A new zoom step enters at the scale of the previous one, within this factor. */
const MAX_ENTRY_SCALE = 1.6;

function countVisibleDays(width: number, zoomStep: ZoomStep): number {
  return (width - EDGE_INSET * 2) / POINTS_PER_DAY[zoomStep];
}

/** Holds the visible part of the time axis. Moving along the axis changes only shared values. */
export function useTimeViewport(goals: readonly Goal[]) {
  const today = useToday();
  const { width } = useWindowDimensions();
  const range = useMemo(() => getTimelineRange(goals, today), [goals, today]);
  const initialDay = getInitialCenterDay(goals, today, countVisibleDays(width, INITIAL_ZOOM_STEP));
  // On a new day, or when an edit moves the goals, the previous view may show nothing of interest.
  const resetKey = [initialDay, range.firstDay, range.lastDay].join();
  const initialView = { resetKey, zoomStep: INITIAL_ZOOM_STEP, day: initialDay, entryScale: 1 };
  const [view, setView] = useState(initialView);
  if (view.resetKey !== resetKey) setView(initialView);

  const { zoomStep } = view;
  const centerDay = useSharedValue(initialDay);
  const scaleX = useSharedValue(1);
  const wasMomentumStopped = useSharedValue(false);
  const pointsPerDay = POINTS_PER_DAY[zoomStep];
  const projection = useMemo(
    (): TimeProjection => ({ centerDay, scaleX, wasMomentumStopped, pointsPerDay, width }),
    [centerDay, scaleX, wasMomentumStopped, pointsPerDay, width],
  );

  useLayoutEffect(() => {
    centerDay.set(view.day);
    scaleX.set(view.entryScale);
    scaleX.set(withTiming(1, SETTLE_TIMING));
  }, [view, centerDay, scaleX]);

  /** Scrolls to `day`, and keeps as much of `preferredRange` in view as fits. */
  const scrollToDay = useCallback(
    (day: number, preferredRange: DayRange) => {
      const dayCount = countVisibleDays(width, zoomStep);
      const targetDay = getCenterDay(day, preferredRange, dayCount);
      // Only the last screen is animated, so that a distance of decades renders no tick on the way.
      centerDay.set(clamp(centerDay.get(), targetDay - dayCount, targetDay + dayCount));
      centerDay.set(withTiming(targetDay, SETTLE_TIMING));
    },
    [centerDay, width, zoomStep],
  );

  /** The date at `focalX` stays at that position. */
  function setZoomStep(nextStep: ZoomStep, focalX = width / 2) {
    const focalOffset = focalX - width / 2;
    const focalDay = centerDay.get() + focalOffset / pointsPerDay;
    const scaleRatio = pointsPerDay / POINTS_PER_DAY[nextStep];
    setView({
      resetKey,
      zoomStep: nextStep,
      day: clamp(focalDay - focalOffset / POINTS_PER_DAY[nextStep], range.firstDay, range.lastDay),
      entryScale: clamp(scaleRatio, 1 / MAX_ENTRY_SCALE, MAX_ENTRY_SCALE),
    });
  }

  return { projection, range, initialDay, zoomStep, scrollToDay, setZoomStep };
}
