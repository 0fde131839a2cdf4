import {
  computeDiagonalLayout,
  computeHorizontalLayout,
  type CheckpointState,
  type GoalColor,
  type PathShape,
  type Size,
} from '@starwend/core';

import { MARKER_GLOW_RADIUS } from './marker-pictures';
import type { PathDrawing } from './path-picture';

export interface FittedPathOptions {
  shape: PathShape;
  color: GoalColor;
  /** One state per checkpoint. Without it, every checkpoint is pending. */
  states?: readonly CheckpointState[];
  layout: 'horizontal' | 'diagonal';
  /** The largest marker scale. Markers shrink from it as they get crowded. */
  maxScale: number;
}

const layoutFunctions = { horizontal: computeHorizontalLayout, diagonal: computeDiagonalLayout };

/** The width that each checkpoint needs for its marker to stay apart from the next, at scale 1. */
const WIDTH_PER_MARKER = 18;
const MIN_SCALE = 0.22;

/** Lays a whole path out within `size`, with room at the edges for the markers. */
export function computeFittedDrawing(options: FittedPathOptions, size: Size): PathDrawing {
  const { shape, color, layout, maxScale } = options;
  const states = options.states ?? shape.checkpoints.map((): CheckpointState => 'pending');
  const uncrowdedScale = size.width / (shape.checkpoints.length * WIDTH_PER_MARKER);
  const scale = Math.max(MIN_SCALE, Math.min(maxScale, uncrowdedScale));
  const inset = MARKER_GLOW_RADIUS * scale * (states.includes('done') ? 1 : 0.4);
  const innerSize = { width: size.width - inset * 2, height: size.height - inset * 2 };
  const points = layoutFunctions[layout](shape, innerSize).map(({ x, y }) => ({
    x: x + inset,
    y: y + inset,
  }));

  return { points, states, color, scale };
}
