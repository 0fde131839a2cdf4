import { getCheckpointState, toEpochDay, type Checkpoint } from '@starwend/core';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { MAX_FONT_SCALE } from './band-metrics';
import { OffscreenIndicator, SIDES } from './OffscreenIndicator';
import { projectDay, type TimeProjection } from './time-projection';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useDateFormatters, useToday } from '../../providers/CalendarProvider';
import { applyOpacity, colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface NextCheckpointLabelProps {
  checkpoint: Checkpoint;
  projection: TimeProjection;
  markerY: number;
  top: number;
}

const EDGE_INSET = spacing.gutter;

/** Follows the checkpoint's marker. When that leaves, it stops at the edge and points toward it. */
export function NextCheckpointLabel({
  checkpoint,
  projection,
  markerY,
  top,
}: NextCheckpointLabelProps) {
  const isOverdue = getCheckpointState(checkpoint, useToday()) === 'overdue';
  const { formatRelativeDate } = useDateFormatters();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const day = toEpochDay(checkpoint.dueDate);
  const maxX = projection.width - EDGE_INSET - width;
  // The text extends away from the Today line.
  const textOffset = isOverdue ? -width : spacing.xs;
  const lineTop = markerY + spacing.sm;

  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: projectDay(day, projection) }],
  }));
  const textStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(projectDay(day, projection) + textOffset, EDGE_INSET, maxX) }],
  }));

  return (
    <>
      <Animated.View style={[styles.line, { top: lineTop, height: top - lineTop }, lineStyle]} />
      <Animated.View style={[styles.text, { top }, textStyle]} onLayout={handleLayout}>
        <AppText variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {checkpoint.title}
        </AppText>
        <AppText
          variant="small"
          align={isOverdue ? 'right' : undefined}
          color={isOverdue ? colors.overdue : colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatRelativeDate(checkpoint.dueDate)}
        </AppText>
      </Animated.View>
      {SIDES.map((side) => (
        <OffscreenIndicator
          key={side}
          side={side}
          day={day}
          projection={projection}
          top={top + (height - sizes.iconSmall) / 2}
          inset={spacing.xxs}
        >
          <Icon name={`chevron-${side}`} size={sizes.iconSmall} color={colors.text} />
        </OffscreenIndicator>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -sizes.border / 2,
    width: sizes.border,
    backgroundColor: applyOpacity(colors.pending, 0.35),
  },
  text: { position: 'absolute', left: 0, maxWidth: '60%' },
});
