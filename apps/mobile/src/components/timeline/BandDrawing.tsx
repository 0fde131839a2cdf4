import { Group, Picture } from '@shopify/react-native-skia';
import {
  computeBandLayout,
  getCheckpointState,
  toEpochDay,
  type CalendarDate,
} from '@starwend/core';
import { memo, useMemo } from 'react';
import { clamp, interpolate, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { getTimeTransform, type TimeProjection } from './time-projection';
import type { Band } from './useBands';
import { createPathPicture } from '../checkpoint-path/path-picture';

export interface BandDrawingProps {
  band: Band;
  /** The band's position in the list's content. */
  top: number;
  scrollY: SharedValue<number>;
  projection: TimeProjection;
  /** A prop, because React context does not reach the children of a canvas. */
  today: CalendarDate;
}

/** Markers shrink once their mean spacing falls below this many points. */
const FULL_SIZE_SPACING = 26;
const MIN_MARKER_SCALE = 0.3;

/** Records a band's path once. Panning and scrolling only change its transform. */
export const BandDrawing = memo(function BandDrawing({
  band,
  top,
  scrollY,
  projection,
  today,
}: BandDrawingProps) {
  const { goal, pathArea, markerScale } = band;
  const { offsetY, scaleY, progress } = band.transition;
  const { pointsPerDay } = projection;
  const startDay = toEpochDay(goal.startDate);

  const picture = useMemo(() => {
    const { points, pointSpacing } = computeBandLayout(goal, pointsPerDay, pathArea);
    return createPathPicture({
      points,
      states: goal.checkpoints.map((checkpoint) => getCheckpointState(checkpoint, today)),
      color: goal.color,
      scale: clamp(pointSpacing / FULL_SIZE_SPACING, MIN_MARKER_SCALE, markerScale),
    });
  }, [goal, pointsPerDay, pathArea, markerScale, today]);

  const transform = useDerivedValue(() => [
    { translateY: top + offsetY * (1 - progress.get()) - scrollY.get() },
    { scaleY: interpolate(progress.get(), [0, 1], [scaleY, 1]) },
    ...getTimeTransform(startDay, projection),
  ]);

  return (
    <Group transform={transform}>
      <Picture picture={picture} />
    </Group>
  );
});
