import { Group, LinearGradient, Points, Rect } from '@shopify/react-native-skia';
import type { AxisTick, AxisTicks, Point } from '@starwend/core';
import { useDerivedValue } from 'react-native-reanimated';

import { getTimeTransform, type TimeProjection } from './time-projection';
import { applyOpacity, colors, sizes, spacing } from '../../theme';

export interface TimelineGridProps {
  ticks: AxisTicks;
  todayDay: number;
  projection: TimeProjection;
  height: number;
}

const LINE_PROPS = { mode: 'lines', style: 'stroke', strokeWidth: sizes.border } as const;
const MAJOR_COLOR = applyOpacity(colors.text, 0.05);
const MINOR_COLOR = applyOpacity(colors.text, 0.2);
const TODAY_COLORS = [0.36, 0.2, 0.06].map((opacity) => applyOpacity(colors.text, opacity));

function createLinePoints(ticks: readonly AxisTick[], length: number): Point[] {
  return ticks.flatMap(({ x }) => [
    { x, y: 0 },
    { x, y: length },
  ]);
}

/** Draws the tick marks, the grid lines and the Today line in a canvas. */
export function TimelineGrid({ ticks, todayDay, projection, height }: TimelineGridProps) {
  const transform = useDerivedValue(() => [...getTimeTransform(todayDay, projection)]);

  return (
    <Group transform={transform}>
      <Points {...LINE_PROPS} points={createLinePoints(ticks.major, height)} color={MAJOR_COLOR} />
      <Points
        {...LINE_PROPS}
        points={createLinePoints(ticks.minor, spacing.xs)}
        color={MINOR_COLOR}
      />
      <Rect x={-sizes.border / 2} y={0} width={sizes.border} height={height}>
        <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: height }} colors={TODAY_COLORS} />
      </Rect>
    </Group>
  );
}
