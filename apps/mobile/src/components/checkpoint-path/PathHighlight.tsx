import {
  BlurMask,
  Group,
  Path,
  Points,
  RadialGradient,
  type SkPath,
} from '@shopify/react-native-skia';
import {
  sampleSpline,
  type CubicSegment,
  type GoalColor,
  type Point,
  type SplineSamples,
} from '@starwend/core';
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
const PARTICLE_SPACING = 6;
/** How far a particle drifts for each point that the head moves on. */
const PARTICLE_DRIFT = 0.3;
/** Successive multiples of the golden angle never point the same way. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function getPointAt({ fractions, xs, ys }: SplineSamples, fraction: number): Point {
  'worklet';
  return { x: interpolate(fraction, fractions, xs), y: interpolate(fraction, fractions, ys) };
}

/** The head leaves a particle every `PARTICLE_SPACING` points, which then drifts off the path. */
function getParticles(samples: SplineSamples, pathProgress: number): Point[] {
  'worklet';
  const headDistance = pathProgress * samples.totalLength;
  const newestIndex = Math.floor(headDistance / PARTICLE_SPACING);

  return Array.from({ length: TAIL_LENGTH / PARTICLE_SPACING }, (_, age) => {
    const index = Math.max(0, newestIndex - age);
    const { x, y } = getPointAt(samples, (index * PARTICLE_SPACING) / samples.totalLength);
    const drift = (headDistance - index * PARTICLE_SPACING) * PARTICLE_DRIFT;
    const angle = index * GOLDEN_ANGLE;
    return { x: x + Math.cos(angle) * drift, y: y + Math.sin(angle) * drift };
  });
}

/** A bright head at `pathProgress`, with a tail and particles that fade behind it. */
export function PathHighlight({
  path,
  segments,
  color,
  pathProgress,
  intensity,
}: PathHighlightProps) {
  const samples = useMemo(() => sampleSpline(segments), [segments]);
  const glowColor = goalColors[color];
  const tailFraction = Math.min(1, TAIL_LENGTH / samples.totalLength);

  const head = useDerivedValue(() => getPointAt(samples, pathProgress.get()));
  const particles = useDerivedValue(() => getParticles(samples, pathProgress.get()));
  const headTransform = useDerivedValue(() => [
    { translateX: head.get().x },
    { translateY: head.get().y },
    { scale: 0.4 + 0.6 * intensity.get() },
  ]);
  const tailStart = useDerivedValue(() => Math.max(0, pathProgress.get() - tailFraction));
  const tail = { path, start: tailStart, end: pathProgress };

  return (
    <Group blendMode="screen" opacity={intensity}>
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
        <Points points={particles} mode="points" strokeWidth={2} />
      </Group>
      <Group transform={headTransform}>
        <RadialGlow radius={HEAD_RADIUS} color={glowColor} />
      </Group>
    </Group>
  );
}
