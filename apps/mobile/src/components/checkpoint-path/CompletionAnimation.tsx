import { buildSpline } from '@starwend/core';
import { useMemo } from 'react';

import { AnimatedMarker } from './AnimatedMarker';
import { MarkerBurst } from './MarkerBurst';
import { getMarkerScale, type PathDrawing } from './path-picture';
import { PathTraversal } from './PathTraversal';
import { useAnimationClock } from '../../hooks/useAnimationClock';
import { completionTiming } from '../../lib/completion-timing';

export interface CompletionAnimationProps {
  /** The path as it was before the completion. */
  drawing: PathDrawing;
  /** The completed checkpoint's index in `drawing.states`. */
  checkpointIndex: number;
}

const { travelStartMs, arrivalMs, endMs } = completionTiming;

/** Draws the path while one checkpoint turns done. Its last frame matches the path's next picture. */
export function CompletionAnimation({ drawing, checkpointIndex }: CompletionAnimationProps) {
  const elapsedMs = useAnimationClock(endMs);
  // These lead from the nearest earlier done checkpoint or, without one, from the start point.
  const segments = useMemo(() => {
    const firstSegmentIndex = drawing.states.slice(0, checkpointIndex).lastIndexOf('done') + 1;
    return buildSpline(drawing.points).slice(firstSegmentIndex, checkpointIndex + 1);
  }, [drawing, checkpointIndex]);

  const center = drawing.points[checkpointIndex + 1];
  if (!center) return null;

  const scale = getMarkerScale(drawing, checkpointIndex + 1);
  const markerProps = { center, color: drawing.color, scale, elapsedMs, startMs: arrivalMs };

  return (
    <>
      <PathTraversal
        drawing={drawing}
        segments={segments}
        extendsCompletedPath={checkpointIndex > drawing.states.lastIndexOf('done')}
        elapsedMs={elapsedMs}
        startMs={travelStartMs}
        endMs={arrivalMs}
        easingExponent={1.3}
      />
      <MarkerBurst {...markerProps} />
      <AnimatedMarker {...markerProps} />
    </>
  );
}
