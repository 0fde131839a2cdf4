import { createPicture, Path, Picture } from '@shopify/react-native-skia';
import type { CubicSegment } from '@starwend/core';
import { useMemo } from 'react';
import { interpolate, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { getPhaseProgress } from './animation-progress';
import {
  createSplinePath,
  drawMarkers,
  drawSegments,
  getCompletedStrokes,
  PICTURE_BOUNDS,
  type PathDrawing,
} from './path-picture';
import { PathHighlight } from './PathHighlight';
import { motion } from '../../theme';

export interface PathTraversalProps {
  drawing: PathDrawing;
  segments: readonly CubicSegment[];
  /** Whether the highlight leaves a completed line behind it. */
  extendsCompletedPath: boolean;
  elapsedMs: SharedValue<number>;
  startMs: number;
  endMs: number;
  /** 1 is a constant speed, and higher values accelerate. */
  easingExponent?: number;
}

/** Draws `drawing` with a highlight that moves along `segments` from `startMs` to `endMs`. */
export function PathTraversal({
  drawing,
  segments,
  extendsCompletedPath,
  elapsedMs,
  startMs,
  endMs,
  easingExponent = 1,
}: PathTraversalProps) {
  const path = useMemo(() => createSplinePath(segments), [segments]);
  const pictures = useMemo(
    () => ({
      segments: createPicture((canvas) => drawSegments(canvas, drawing), PICTURE_BOUNDS),
      markers: createPicture((canvas) => drawMarkers(canvas, drawing), PICTURE_BOUNDS),
    }),
    [drawing],
  );

  const fadeInMs = startMs - motion.normalMs;
  const fadeOutMs = endMs + motion.fastMs;
  const intensity = useDerivedValue(() =>
    interpolate(elapsedMs.get(), [fadeInMs, startMs, endMs, fadeOutMs], [0, 1, 1, 0], 'clamp'),
  );
  const pathProgress = useDerivedValue(
    () => getPhaseProgress(elapsedMs.get(), startMs, endMs - startMs) ** easingExponent,
  );
  const strokes = extendsCompletedPath ? getCompletedStrokes(drawing) : [];

  return (
    <>
      <Picture picture={pictures.segments} />
      {strokes.map((stroke) => (
        <Path key={stroke.strokeWidth} path={path} end={pathProgress} style="stroke" {...stroke} />
      ))}
      <Picture picture={pictures.markers} />
      <PathHighlight
        path={path}
        segments={segments}
        color={drawing.color}
        pathProgress={pathProgress}
        intensity={intensity}
      />
    </>
  );
}
