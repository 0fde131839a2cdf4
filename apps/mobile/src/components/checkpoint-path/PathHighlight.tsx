import { BlurMask, Group, Path, RadialGradient, type SkPath } from '@shopify/react-native-skia';
import { sampleSpline, type CubicSegment, type GoalColor } from '@starwend/core';
import { useMemo } from 'react';
import { interpolate, useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { RadialGlow } from './RadialGlow';
import { applyOpacity, colors, goalColors } from '../../theme';

export interface PathHighlightProps {
  path: SkPath;
  /** The segments of `path`. */
  segments: readonly CubicSegment[];
  color: GoalColor;
  /** The head's distance along `path`, from 0 to 1. */
  pathProgress: DerivedValue<number>;
  /** From 0, which hides the highlight, to 1. */
  intensity: DerivedValue<number>;
}

const HEAD_RADIUS = 44;
const TAIL_LENGTH = 96;

/** A bright head at `pathProgress`, with a tail that fades behind it. */
export function PathHighlight({
  path,
  segments,
  color,
  pathProgress,
  intensity,
}: PathHighlightProps) {
  const { xs, ys, fractions, totalLength } = useMemo(() => sampleSpline(segments), [segments]);
  const glowColor = goalColors[color];
  const tailFraction = Math.min(1, TAIL_LENGTH / totalLength);

  const head = useDerivedValue(() => ({
    x: interpolate(pathProgress.get(), fractions, xs),
    y: interpolate(pathProgress.get(), fractions, ys),
  }));
  const headTransform = useDerivedValue(() => [
    { translateX: head.get().x },
    { translateY: head.get().y },
    { scale: 0.4 + 0.6 * intensity.get() },
  ]);
  const tailStart = useDerivedValue(() => Math.max(0, pathProgress.get() - tailFraction));
  const tail = { path, start: tailStart, end: pathProgress };

  return (
    <Group opacity={intensity}>
      <Group style="stroke" strokeCap="round">
        <RadialGradient
          c={head}
          r={TAIL_LENGTH * 0.8}
          colors={[colors.highlight, applyOpacity(glowColor, 0.55), applyOpacity(glowColor, 0)]}
        />
        <Path {...tail} strokeWidth={8}>
          <BlurMask blur={6} />
        </Path>
        <Path {...tail} strokeWidth={3.5} />
      </Group>
      <Group transform={headTransform}>
        <RadialGlow radius={HEAD_RADIUS} color={glowColor} />
      </Group>
    </Group>
  );
}
