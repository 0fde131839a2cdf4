import { toEpochDay, type AxisTick, type CalendarDate, type ZoomStep } from '@starwend/core';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { MAX_FONT_SCALE } from './band-metrics';
import { projectDay, type TimeProjection } from './time-projection';
import type { DateFormatters } from '../../lib/formatters';
import { useDateFormatters, useToday } from '../../providers/CalendarProvider';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

export interface AxisLabelProps {
  tick: AxisTick;
  zoomStep: ZoomStep;
  projection: TimeProjection;
  textScale: number;
}

// Upper bounds at font scale 1. Measuring instead would cost a render for each label.
const CHARACTER_WIDTH = 8.5;
const TODAY_MARKER_WIDTH = 64;
const TODAY_BUTTON_WIDTH = 78;

const EDGE_INSET = spacing.gutter;
const FADE_DISTANCE = spacing.xs;

/** Often enough for every screen to show the year. */
const MONTHS_PER_YEAR_LABEL = { months: 3, years: 6 };

function formatLabel(date: CalendarDate, zoomStep: ZoomStep, formatters: DateFormatters): string {
  if (zoomStep === 'weeks') return formatters.formatShortDate(date);

  const year = date.slice(0, 4);
  const monthIndex = new Date(date).getUTCMonth();
  const month = formatters.formatMonth(date);
  if (zoomStep === 'years' && monthIndex === 0) return year;
  return monthIndex % MONTHS_PER_YEAR_LABEL[zoomStep] === 0 ? `${month} ${year}` : month;
}

/** Stays within its tick's interval, and fades out at an edge, the Today marker or its button. */
export function AxisLabel({ tick, zoomStep, projection, textScale }: AxisLabelProps) {
  const todayDay = toEpochDay(useToday());
  const text = formatLabel(tick.date, zoomStep, useDateFormatters());
  const left = tick.x + spacing.xxs;
  const width = tick.width - spacing.xs;
  const textWidth = Math.min(width, text.length * CHARACTER_WIDTH * textScale);
  const markerRadius = (TODAY_MARKER_WIDTH * textScale) / 2;
  const buttonExtent = EDGE_INSET + TODAY_BUTTON_WIDTH * textScale;
  // A month's name applies to its whole interval, so it waits at the left edge until the month ends.
  const maxShift = zoomStep === 'months' ? Math.max(0, width - textWidth - spacing.sm) : 0;

  const labelStyle = useAnimatedStyle(() => {
    const todayX = projectDay(todayDay, projection);
    const minX = todayX < 0 ? buttonExtent : 0;
    const maxX = projection.width - (todayX > projection.width ? buttonExtent : 0);
    const shift = clamp(minX + EDGE_INSET - (todayX + left), 0, maxShift);
    const startX = todayX + left + shift;
    const endX = startX + textWidth;
    const markerGap = Math.max(startX - todayX, todayX - endX) - markerRadius;
    const gap = Math.min(markerGap, startX - minX, maxX - endX);

    // Reanimated skips a style of unchanged numbers, but would apply a transform on every frame.
    return { left: left + shift, opacity: clamp(gap / FADE_DISTANCE, 0, 1) };
  });

  return (
    <Animated.View style={[styles.label, { width }, labelStyle]}>
      <AppText
        variant="overline"
        color={tick.date.endsWith('-01-01') ? colors.text : colors.textMuted}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: spacing.sm },
});
