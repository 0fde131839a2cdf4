import { selectFocusedGoal, type Goal } from '@starwend/core';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';

import type { BandMetrics, TimelineMetrics } from './band-metrics';
import { SETTLE_TIMING } from './useTimeViewport';
import { useToday } from '../../providers/CalendarProvider';
import { motion } from '../../theme';

export interface Band extends BandMetrics {
  goal: Goal;
  isFocused: boolean;
  /** How the band differed before the last change of focus. */
  transition: {
    offsetY: number;
    scaleY: number;
    /** Runs from 0 to 1 after each change of focus. */
    progress: SharedValue<number>;
  };
}

/** Returns a band for each of the active `goals`, and animates them when the focus changes. */
export function useBands(goals: readonly Goal[], { regular, focused }: TimelineMetrics): Band[] {
  const today = useToday();
  const focusedId = useMemo(() => selectFocusedGoal(goals, today)?.id, [goals, today]);
  const [focus, setFocus] = useState({ id: focusedId, previousId: focusedId });
  if (focus.id !== focusedId) setFocus({ id: focusedId, previousId: focus.id });

  const progress = useSharedValue(1);
  useLayoutEffect(() => {
    if (focus.id === focus.previousId) return;
    progress.set(0);
    // The focus changes as the screen is uncovered, and the delay lets that transition pass.
    progress.set(withDelay(motion.normalMs, withTiming(1, SETTLE_TIMING)));
  }, [focus, progress]);

  return useMemo(() => {
    const focusedIndex = goals.findIndex(({ id }) => id === focus.id);
    const previousIndex = goals.findIndex(({ id }) => id === focus.previousId);
    const getMetrics = (isFocused: boolean) => (isFocused ? focused : regular);
    const getOffset = (index: number, enlargedIndex: number) =>
      enlargedIndex !== -1 && enlargedIndex < index ? focused.height - regular.height : 0;

    return goals.map((goal, index): Band => {
      const isFocused = index === focusedIndex;
      const metrics = getMetrics(isFocused);
      const offsetY = getOffset(index, previousIndex) - getOffset(index, focusedIndex);
      const scaleY = getMetrics(index === previousIndex).height / metrics.height;
      return { ...metrics, goal, isFocused, transition: { offsetY, scaleY, progress } };
    });
  }, [goals, focus, regular, focused, progress]);
}
