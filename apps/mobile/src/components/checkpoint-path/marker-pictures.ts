import { createPicture, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { CheckpointState, GoalColor } from '@starwend/core';

import { createFillPaint, createRadialPaint, createStrokePaint } from './paints';
import { applyOpacity, colors, goalColors } from '../../theme';

export type MarkerKind = CheckpointState | 'start';

/** The radius of a done marker's glow at scale 1. No marker draws beyond it. */
export const MARKER_GLOW_RADIUS = 40;

const SPARKLE_RADIUS = 13;
const SPARKLE_SVG_PATH = 'M0 -13Q2 -2 13 0Q2 2 0 13Q-2 2 -13 0Q-2 -2 0 -13Z';
const DOT_RADIUS = 4;
const RING_RADIUS = 10;

function drawGlow(canvas: SkCanvas, color: string, radius: number, opacity: number): void {
  const paint = createRadialPaint(radius, [
    [0, applyOpacity(color, opacity)],
    [0.25, applyOpacity(color, opacity * 0.5)],
    [0.55, applyOpacity(color, opacity * 0.14)],
    [1, applyOpacity(color, 0)],
  ]);
  canvas.drawCircle(0, 0, radius, paint);
}

function drawDoneMarker(canvas: SkCanvas, color: string): void {
  drawGlow(canvas, color, MARKER_GLOW_RADIUS, 0.6);
  const sparkle = Skia.Path.MakeFromSVGString(SPARKLE_SVG_PATH);
  const paint = createRadialPaint(SPARKLE_RADIUS, [
    [0.22, colors.highlight],
    [0.8, color],
  ]);
  if (sparkle) canvas.drawPath(sparkle, paint);
}

function drawPendingMarker(canvas: SkCanvas): void {
  drawGlow(canvas, colors.pending, DOT_RADIUS * 4, 0.4);
  canvas.drawCircle(0, 0, DOT_RADIUS, createFillPaint(colors.pending));
}

const markerDrawers: Record<MarkerKind, (canvas: SkCanvas, color: string) => void> = {
  done: drawDoneMarker,
  pending: drawPendingMarker,
  overdue(canvas) {
    drawPendingMarker(canvas);
    canvas.drawCircle(0, 0, RING_RADIUS, createStrokePaint(colors.overdue, 1.8));
  },
  start(canvas, color) {
    canvas.drawCircle(0, 0, DOT_RADIUS + 0.5, createFillPaint(colors.background));
    canvas.drawCircle(0, 0, DOT_RADIUS + 0.5, createStrokePaint(color, 1.6));
  },
};

const pictureCache = new Map<string, SkPicture>();

/** Returns the marker centered on the origin, at scale 1. Each is recorded once. */
export function getMarkerPicture(kind: MarkerKind, color: GoalColor): SkPicture {
  const key = `${kind}-${color}`;
  let picture = pictureCache.get(key);
  if (!picture) {
    const side = MARKER_GLOW_RADIUS * 2;
    const bounds = Skia.XYWHRect(-MARKER_GLOW_RADIUS, -MARKER_GLOW_RADIUS, side, side);
    picture = createPicture((canvas) => markerDrawers[kind](canvas, goalColors[color]), bounds);
    pictureCache.set(key, picture);
  }
  return picture;
}
