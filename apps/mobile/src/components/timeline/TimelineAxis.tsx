import { toEpochDay, type AxisTick } from '@starwend/core';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AxisControl } from './AxisControl';
import { AxisLabel } from './AxisLabel';
import { MAX_FONT_SCALE } from './band-metrics';
import { EdgeButton } from './EdgeButton';
import { SIDES } from './OffscreenIndicator';
import { getTimeTransform, projectDay } from './time-projection';
import type { TimeViewport } from './useTimeViewport';
import { useToday } from '../../providers/CalendarProvider';
import { colors, radii, sizes, spacing, typography } from '../../theme';
import { AppText } from '../ui/AppText';

export interface TimelineAxisProps {
  viewport: TimeViewport;
  ticks: readonly AxisTick[];
  textScale: number;
}

export function TimelineAxis({ viewport, ticks, textScale }: TimelineAxisProps) {
  const { projection, range, zoomStep, scrollToDay } = viewport;
  const todayDay = toEpochDay(useToday());

  const labelsStyle = useAnimatedStyle(() => ({
    transform: getTimeTransform(todayDay, projection),
  }));
  const markerStyle = useAnimatedStyle(() => {
    const offset = projectDay(todayDay, projection) - projection.width / 2;
    const isInView = Math.abs(offset) <= projection.width / 2;
    return { opacity: isInView ? 1 : 0, transform: [{ translateX: offset }] };
  });

  return (
    <View style={styles.axis}>
      <AxisControl viewport={viewport}>
        <Animated.View style={[styles.labels, labelsStyle]}>
          {ticks.map((tick) => (
            <AxisLabel
              key={tick.date}
              tick={tick}
              zoomStep={zoomStep}
              projection={projection}
              textScale={textScale}
            />
          ))}
        </Animated.View>
        <Animated.View style={[styles.todayMarker, markerStyle]}>
          <AppText
            variant="overline"
            color={colors.background}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            Today
          </AppText>
          <View style={styles.todayLine} />
        </Animated.View>
      </AxisControl>
      {SIDES.map((side) => (
        <EdgeButton
          key={side}
          side={side}
          day={todayDay}
          projection={projection}
          label="Today"
          text="Today"
          color={colors.background}
          backgroundColor={colors.text}
          centerY={
            sizes.touchTarget - spacing.sm - (typography.overline.lineHeight * textScale) / 2
          }
          onPress={() => scrollToDay(todayDay, range)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { borderBottomColor: colors.border, borderBottomWidth: sizes.border },
  // With no width, the view scales about today, which is the origin of the ticks.
  labels: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 0 },
  todayLine: {
    position: 'absolute',
    bottom: -spacing.xs,
    alignSelf: 'center',
    width: sizes.border,
    height: spacing.xs,
    backgroundColor: colors.text,
  },
  todayMarker: {
    position: 'absolute',
    bottom: spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
