import { Circle, Group } from '@shopify/react-native-skia';
import { buildSpline, sampleSpline } from '@starwend/core';
import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { AnimatedMarker, type AnimatedMarkerProps } from './AnimatedMarker';
import { applyEaseOut, getPhaseProgress } from './animation-progress';
import { MarkerBurst } from './MarkerBurst';
import type { PathDrawing } from './path-picture';
import { PathTraversal } from './PathTraversal';
import { ORIGIN, RadialGlow } from './RadialGlow';
import { useAnimationClock } from '../../hooks/useAnimationClock';
import { goalColors } from '../../theme';

export interface SummaryAnimationProps {
  /** The path with every checkpoint pending. */
  drawing: PathDrawing;
}

const HALO_RADIUS = 44;
const HALO_RINGS = [
  { r: HALO_RADIUS * 0.43, opacity: 0.45 },
  { r: HALO_RADIUS * 0.68, opacity: 0.22 },
  { r: HALO_RADIUS, opacity: 0.1 },
];
/** Added rather than multiplied, so that the final marker stays large in a crowded path. */
const FINAL_MARKER_EXTRA_SCALE = 0.9;
const TRAVEL_START_MS = 400;
const BASE_TRAVEL_MS = 1100;
const TRAVEL_MS_PER_SEGMENT = 30;
const HALO_MS = 1100;

/** Rings that spread from `center` at `startMs` and stay. */
function Halo({ center, color, scale, elapsedMs, startMs }: AnimatedMarkerProps) {
  const progress = useDerivedValue(() =>
    applyEaseOut(getPhaseProgress(elapsedMs.get(), startMs, HALO_MS)),
  );
  const transform = useDerivedValue(() => [
    { translateX: center.x },
    { translateY: center.y },
    { scale: scale * (0.3 + 0.7 * progress.get()) },
  ]);

  return (
    <Group transform={transform} opacity={progress}>
      <Group opacity={0.2}>
        <RadialGlow radius={HALO_RADIUS * 1.4} color={goalColors[color]} />
      </Group>
      <Group color={goalColors[color]} style="stroke" strokeWidth={1 / scale}>
        {HALO_RINGS.map((ring) => (
          <Circle key={ring.r} c={ORIGIN} {...ring} />
        ))}
      </Group>
    </Group>
  );
}

/** Draws the whole path from its start to its end, turning each marker done as the line reaches it. */
export function SummaryAnimation({ drawing }: SummaryAnimationProps) {
  const segments = useMemo(() => buildSpline(drawing.points), [drawing]);
  const travelMs = BASE_TRAVEL_MS + segments.length * TRAVEL_MS_PER_SEGMENT;
  const arrivalMs = TRAVEL_START_MS + travelMs;
  const elapsedMs = useAnimationClock(arrivalMs + HALO_MS);

  const { segmentEndFractions } = sampleSpline(segments);
  const markers = segments.map(({ end }, index) => ({
    center: end,
    color: drawing.color,
    scale: drawing.scale + (index === segments.length - 1 ? FINAL_MARKER_EXTRA_SCALE : 0),
    elapsedMs,
    startMs: TRAVEL_START_MS + travelMs * (segmentEndFractions[index] ?? 1),
  }));
  const finalMarker = markers.at(-1);

  return (
    <>
      <PathTraversal
        drawing={drawing}
        segments={segments}
        extendsCompletedPath
        elapsedMs={elapsedMs}
        startMs={TRAVEL_START_MS}
        endMs={arrivalMs}
      />
      {finalMarker && <Halo {...finalMarker} />}
      {finalMarker && <MarkerBurst {...finalMarker} />}
      {markers.map((marker, index) => (
        <AnimatedMarker key={index} {...marker} />
      ))}
    </>
  );
}
