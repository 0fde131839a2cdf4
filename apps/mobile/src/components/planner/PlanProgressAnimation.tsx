import { Canvas, Group, Paint, Picture } from '@shopify/react-native-skia';
import {
  buildSpline,
  sampleSpline,
  type CheckpointState,
  type GoalColor,
  type Size,
} from '@starwend/core';
import { memo } from 'react';
import { interpolate, useDerivedValue } from 'react-native-reanimated';

import { ILLUSTRATION_SHAPE } from './illustration-shape';
import { useCanAnimate } from '../../hooks/useAppState';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { useIsMotionReduced } from '../../providers/MotionProvider';
import { AnimatedMarker } from '../checkpoint-path/AnimatedMarker';
import { computeFittedDrawing } from '../checkpoint-path/fitted-drawing';
import { createPathPicture, type PathDrawing } from '../checkpoint-path/path-picture';
import { PathTraversal } from '../checkpoint-path/PathTraversal';

export interface PlanProgressAnimationProps {
  color: GoalColor;
  size: Size;
}

const TRAVERSAL_START_MS = 300;
const TRAVERSAL_MS = 3200;
const FADE_START_MS = 4300;
const CYCLE_MS = 5000;
const REDUCED_MOTION_FRAME_MS = 2300;

function computePendingDrawing(color: GoalColor, size: Size): PathDrawing {
  const shape = ILLUSTRATION_SHAPE;
  const createStates = (state: CheckpointState) => shape.checkpoints.map(() => state);
  // Fitting the path as done leaves room at the edges for the markers' glow.
  const drawing = computeFittedDrawing(
    { shape, color, states: createStates('done'), layout: 'diagonal', maxScale: 0.85 },
    size,
  );
  return { ...drawing, states: createStates('pending') };
}

/** Completes a path and fades it out, in a loop. It renders no React component per frame. */
export const PlanProgressAnimation = memo(function PlanProgressAnimation({
  color,
  size,
}: PlanProgressAnimationProps) {
  const isMotionReduced = useIsMotionReduced();
  const totalMs = useElapsedTime(useCanAnimate());
  const elapsedMs = useDerivedValue(() =>
    isMotionReduced ? REDUCED_MOTION_FRAME_MS : totalMs.get() % CYCLE_MS,
  );
  const opacity = useDerivedValue(() =>
    interpolate(elapsedMs.get(), [0, TRAVERSAL_START_MS, FADE_START_MS, CYCLE_MS], [0, 1, 1, 0]),
  );
  const drawing = computePendingDrawing(color, size);
  const segments = buildSpline(drawing.points);
  const { segmentEndFractions } = sampleSpline(segments);

  return (
    <Canvas style={{ position: 'absolute', ...size }}>
      <Picture picture={createPathPicture(drawing)} />
      {/* A picture ignores a group's opacity, so the fade needs a layer. */}
      <Group layer={<Paint opacity={opacity} />}>
        <PathTraversal
          drawing={drawing}
          segments={segments}
          extendsCompletedPath
          elapsedMs={elapsedMs}
          startMs={TRAVERSAL_START_MS}
          endMs={TRAVERSAL_START_MS + TRAVERSAL_MS}
        />
        {segments.map(({ end }, index) => (
          <AnimatedMarker
            key={index}
            center={end}
            color={color}
            scale={drawing.scale}
            elapsedMs={elapsedMs}
            startMs={TRAVERSAL_START_MS + TRAVERSAL_MS * (segmentEndFractions[index] ?? 1)}
          />
        ))}
      </Group>
    </Canvas>
  );
});
