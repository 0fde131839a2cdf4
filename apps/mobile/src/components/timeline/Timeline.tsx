import type { Goal } from '@starwend/core';
import { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';

import { computeTimelineMetrics } from './band-metrics';
import { TimelineAxis } from './TimelineAxis';
import { TimelineBands } from './TimelineBands';
import { useAxisTicks } from './useAxisTicks';
import { useBands } from './useBands';
import { useTimelineGestures } from './useTimelineGestures';
import { useTimeViewport } from './useTimeViewport';

export interface TimelineProps {
  /** The active goals, in order. There is at least one. */
  goals: readonly Goal[];
  /** Receives the distance that the timeline has panned, in points. */
  scrollX: SharedValue<number>;
}

export const Timeline = memo(function Timeline({ goals, scrollX }: TimelineProps) {
  const windowSize = useWindowDimensions();
  const metrics = useMemo(
    () => computeTimelineMetrics(goals.length, windowSize),
    [goals.length, windowSize],
  );
  const bands = useBands(goals, metrics);
  const viewport = useTimeViewport(goals);
  const ticks = useAxisTicks(viewport);
  const { timeGesture, scrollGesture } = useTimelineGestures(viewport);
  const { centerDay, scaleX, pointsPerDay } = viewport.projection;

  useAnimatedReaction(
    () => centerDay.get(),
    (day, previousDay) => {
      const isZooming = scaleX.get() !== 1;
      if (previousDay === null || isZooming) return;
      scrollX.set(scrollX.get() + (day - previousDay) * pointsPerDay);
    },
  );

  return (
    <GestureDetector gesture={timeGesture}>
      <View role="group" aria-label="Goal timeline">
        <TimelineAxis viewport={viewport} ticks={ticks.major} textScale={metrics.textScale} />
        <TimelineBands
          bands={bands}
          ticks={ticks}
          height={metrics.viewportHeight}
          projection={viewport.projection}
          scrollGesture={scrollGesture}
          scrollToDay={viewport.scrollToDay}
        />
      </View>
    </GestureDetector>
  );
});
