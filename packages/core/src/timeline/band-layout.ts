import { countDaysBetween } from '../dates';
import { computeHorizontalLayout, getDistance, type Point } from '../geometry';
import type { Checkpoint, Goal } from '../goals';

/** The vertical extent that a path can use within its band, in points. */
export interface PathArea {
  top: number;
  height: number;
}

export interface BandLayout {
  /** The start point, at x = 0, followed by one point per checkpoint. */
  points: Point[];
  /** The mean horizontal distance between points. */
  pointSpacing: number;
}

/** A crowded path is flattened to this multiple of its point spacing, or it would be a scribble. */
const MAX_HEIGHT_PER_SPACING = 2.4;

/** Half of a 44-point touch target. */
const HIT_RADIUS = 22;

export function computeBandLayout(goal: Goal, pointsPerDay: number, area: PathArea): BandLayout {
  const width = countDaysBetween(goal.startDate, goal.targetDate) * pointsPerDay;
  const pointSpacing = width / goal.checkpoints.length;
  const height = Math.min(area.height, pointSpacing * MAX_HEIGHT_PER_SPACING);
  const top = area.top + (area.height - height) / 2;
  const points = computeHorizontalLayout(goal, { width, height });

  return { points: points.map(({ x, y }) => ({ x, y: y + top })), pointSpacing };
}

/** Returns the checkpoint nearest to `position`, if one is within a touch target of it. */
export function findCheckpointNear(
  goal: Goal,
  { points }: BandLayout,
  position: Point,
): Checkpoint | undefined {
  const distances = points.slice(1).map((point) => getDistance(point, position));
  const minDistance = Math.min(...distances);
  return minDistance <= HIT_RADIUS ? goal.checkpoints[distances.indexOf(minDistance)] : undefined;
}
