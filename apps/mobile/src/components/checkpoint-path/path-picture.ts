import {
  createPicture,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';
import {
  buildSpline,
  type CheckpointState,
  type CubicSegment,
  type GoalColor,
  type Point,
} from '@starwend/core';

import { getMarkerPicture } from './marker-pictures';
import { createStrokePaint } from './paints';
import { applyOpacity, colors, goalColors } from '../../theme';

export interface PathDrawing {
  /** The start point, followed by one point per checkpoint. */
  points: readonly Point[];
  /** One state per checkpoint, in display order. */
  states: readonly CheckpointState[];
  color: GoalColor;
  /** Multiplies marker sizes and line widths. */
  scale: number;
}

/** Skia's default bounds start at the origin, and would cull whatever lies left of or above it. */
export const PICTURE_BOUNDS = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export const FINAL_MARKER_SCALE = 1.35;

/** Stacked translucent strokes look like a blurred glow and cost far less per frame. */
const COMPLETED_PATH_STROKES = [
  { width: 14, opacity: 0.03 },
  { width: 10, opacity: 0.045 },
  { width: 6, opacity: 0.09 },
  { width: 2, opacity: 0.95 },
];

/** Lines shrink more slowly than markers, so that they stay visible in small drawings. */
function getLineScale(scale: number): number {
  return Math.sqrt(scale);
}

export function getCompletedStrokes({ color, scale }: PathDrawing) {
  return COMPLETED_PATH_STROKES.map(({ width, opacity }) => ({
    color: applyOpacity(goalColors[color], opacity),
    strokeWidth: width * getLineScale(scale),
  }));
}

export function getMarkerScale({ states, scale }: PathDrawing, pointIndex: number): number {
  return pointIndex === states.length ? scale * FINAL_MARKER_SCALE : scale;
}

export function createSplinePath(segments: readonly CubicSegment[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  segments.forEach(({ start, startControl, endControl, end }, index) => {
    if (index === 0) builder.moveTo(start.x, start.y);
    builder.cubicTo(startControl.x, startControl.y, endControl.x, endControl.y, end.x, end.y);
  });
  return builder.build();
}

/** Draws the line: solid up to the furthest done checkpoint and dotted after it. */
export function drawSegments(canvas: SkCanvas, drawing: PathDrawing): void {
  const { points, states, scale } = drawing;
  const completedPaints = getCompletedStrokes(drawing).map(({ color, strokeWidth }) =>
    createStrokePaint(color, strokeWidth),
  );
  const dottedColor = applyOpacity(colors.pending, 0.55);
  const dottedPaint = createStrokePaint(dottedColor, 1.3 * getLineScale(scale));
  dottedPaint.setStrokeCap(StrokeCap.Round);
  dottedPaint.setPathEffect(Skia.PathEffect.MakeDash([1.5, 5]));
  const lastDoneIndex = states.lastIndexOf('done');

  // With one path per segment, Skia skips every segment that is outside the viewport.
  buildSpline(points).forEach((segment, index) => {
    const path = createSplinePath([segment]);
    const paints = index <= lastDoneIndex ? completedPaints : [dottedPaint];
    for (const paint of paints) canvas.drawPath(path, paint);
  });
}

export function drawMarkers(canvas: SkCanvas, drawing: PathDrawing): void {
  const { points, states, color } = drawing;
  points.forEach(({ x, y }, index) => {
    const markerScale = getMarkerScale(drawing, index);
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(markerScale, markerScale);
    canvas.drawPicture(getMarkerPicture(states[index - 1] ?? 'start', color));
    canvas.restore();
  });
}

/** Records the drawing once on the JS thread. A canvas then replays it without running any JS. */
export function createPathPicture(drawing: PathDrawing): SkPicture {
  return createPicture((canvas) => {
    drawSegments(canvas, drawing);
    drawMarkers(canvas, drawing);
  }, PICTURE_BOUNDS);
}
