import {
  computeDiagonalLayout,
  computeHorizontalLayout,
  type CheckpointState,
  type GoalColor,
  type PathShape,
  type Size,
} from '@starwend/core';

import { MARKER_GLOW_RADIUS } from './marker-pictures';
import { FINAL_MARKER_SCALE, type PathDrawing } from './path-picture';

export interface FittedPathOptions {
  shape: PathShape;
  color: GoalColor;
  /** One state per checkpoint. Without it, every checkpoint is pending. */
  states?: readonly CheckpointState[];
  layout: 'horizontal' | 'diagonal';
  /** The largest marker scale. Markers shrink from it as they get crowded. */
  maxScale: number;
}

// The room that each checkpoint needs for its marker to stay apart from the others, at scale 1.
const WIDTH_PER_MARKER = 18;
const AREA_PER_MARKER = 80 * 80;
const MIN_SCALE = 0.18;

/** Below this height, the insets of full-size markers would flatten a diagonal path. */
const DIAGONAL_HEIGHT = 230;

const layouts = {
  horizontal: {
    computePoints: computeHorizontalLayout,
    getUncrowdedScale: ({ width }: Size, count: number) => width / (count * WIDTH_PER_MARKER),
  },
  diagonal: {
    computePoints: computeDiagonalLayout,
    getUncrowdedScale: ({ width, height }: Size, count: number) =>
      Math.min(Math.sqrt((width * height) / (count * AREA_PER_MARKER)), height / DIAGONAL_HEIGHT),
  },
};

/** Returns how far the markers reach beyond the path, in units of `MARKER_GLOW_RADIUS`. */
function getInsetFactor(states: readonly CheckpointState[]): number {
  if (states.at(-1) === 'done') return FINAL_MARKER_SCALE;
  return states.includes('done') ? 1 : 0.55;
}

/** Lays a whole path out within `size`, with room at the edges for the markers. */
export function computeFittedDrawing(options: FittedPathOptions, size: Size): PathDrawing {
  const { shape, color, layout, maxScale } = options;
  const states = options.states ?? shape.checkpoints.map((): CheckpointState => 'pending');
  const uncrowdedScale = layouts[layout].getUncrowdedScale(size, shape.checkpoints.length);
  const scale = Math.max(MIN_SCALE, Math.min(maxScale, uncrowdedScale));
  const inset = MARKER_GLOW_RADIUS * scale * getInsetFactor(states);
  const innerSize = { width: size.width - inset * 2, height: size.height - inset * 2 };
  const points = layouts[layout].computePoints(shape, innerSize).map(({ x, y }) => ({
    x: x + inset,
    y: y + inset,
  }));

  return { points, states, color, scale };
}
