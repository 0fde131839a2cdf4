import { Group, Picture } from '@shopify/react-native-skia';
import type { GoalColor, Point } from '@starwend/core';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { applyEaseInOut, applyEaseOut, getPhaseProgress } from './animation-progress';
import { getMarkerPicture } from './marker-pictures';
import { completionTiming } from '../../lib/completion-timing';

export interface AnimatedMarkerProps {
  center: Point;
  color: GoalColor;
  scale: number;
  elapsedMs: SharedValue<number>;
  startMs: number;
}

const { overshootMs, settleMs } = completionTiming;
const OVERSHOOT_SCALE = 1.6;
const INITIAL_ROTATION = -Math.PI / 4;

/** A done marker that grows from nothing at `startMs`, overshoots and settles. */
export function AnimatedMarker({ center, color, scale, elapsedMs, startMs }: AnimatedMarkerProps) {
  const transform = useDerivedValue(() => {
    const timeMs = elapsedMs.get() - startMs;
    const growth = applyEaseOut(getPhaseProgress(timeMs, 0, overshootMs));
    const settling = applyEaseInOut(getPhaseProgress(timeMs, overshootMs, settleMs));

    return [
      { translateX: center.x },
      { translateY: center.y },
      { rotate: INITIAL_ROTATION * (1 - growth) },
      { scale: scale * (OVERSHOOT_SCALE * growth - (OVERSHOOT_SCALE - 1) * settling) },
    ];
  });

  return (
    <Group transform={transform}>
      <Picture picture={getMarkerPicture('done', color)} />
    </Group>
  );
}
