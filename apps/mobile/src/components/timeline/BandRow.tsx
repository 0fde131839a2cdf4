import {
  computeBandLayout,
  findCheckpointNear,
  getGoalProgress,
  toDayRange,
  type Point,
} from '@starwend/core';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MAX_FONT_SCALE } from './band-metrics';
import { EdgeButton } from './EdgeButton';
import { FocusedBandContent } from './FocusedBandContent';
import { projectDay } from './time-projection';
import type { Band } from './useBands';
import { useStationaryPress } from './useStationaryPress';
import type { TimeViewport } from './useTimeViewport';
import { navigateToGoal } from '../../lib/navigation';
import { useDateFormatters, useToday } from '../../providers/CalendarProvider';
import { getTint, goalColors, opacities, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

export interface BandRowProps extends Pick<TimeViewport, 'projection' | 'scrollToDay'> {
  band: Band;
}

/** The text and the touch targets of a band. The canvas below the list draws its path. */
export const BandRow = memo(function BandRow({ band, projection, scrollToDay }: BandRowProps) {
  const { goal, isFocused, height, pathArea } = band;
  const { offsetY, progress } = band.transition;
  const { formatDateRange, formatRelativeDate, formatShortDate } = useDateFormatters();
  const { nextCheckpoint } = getGoalProgress(goal, useToday());
  const color = goalColors[goal.color];
  const range = toDayRange(goal);
  const edges = [
    { side: 'left', day: range.lastDay, date: formatShortDate(goal.targetDate) },
    { side: 'right', day: range.firstDay, date: formatShortDate(goal.startDate) },
  ] as const;
  const description =
    isFocused && nextCheckpoint
      ? `in focus, next: ${nextCheckpoint.title}, ${formatRelativeDate(nextCheckpoint.dueDate)}`
      : formatDateRange(goal);

  function findPressedCheckpoint({ x, y }: Point) {
    const layout = computeBandLayout(goal, projection.pointsPerDay, pathArea);
    return findCheckpointNear(goal, layout, { x: x - projectDay(range.firstDay, projection), y });
  }

  const pressHandlers = useStationaryPress(projection, (position) =>
    navigateToGoal(goal.id, position && findPressedCheckpoint(position)?.id),
  );
  const transitionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY * (1 - progress.get()) }],
  }));

  return (
    <Animated.View style={[{ height }, transitionStyle]}>
      <Pressable
        role="button"
        aria-label={`Timeline of ${goal.title}, ${description}`}
        style={({ pressed }) => [styles.band, pressed && styles.pressed]}
        {...pressHandlers}
      >
        {isFocused ? (
          <FocusedBandContent band={band} nextCheckpoint={nextCheckpoint} projection={projection} />
        ) : (
          <AppText
            variant="smallStrong"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {goal.title}
          </AppText>
        )}
      </Pressable>
      {edges.map(({ side, day, date }) => (
        <EdgeButton
          key={side}
          side={side}
          day={day}
          projection={projection}
          label={`Scroll to ${goal.title}, ${date}`}
          text={date}
          color={color}
          backgroundColor={getTint(color)}
          centerY={pathArea.top + pathArea.height / 2}
          onPress={() => scrollToDay(day, range)}
        />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  // `box-only` makes the band the target of every touch, so that locations are relative to it.
  band: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  pressed: { opacity: opacities.pressed },
  title: { marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});
