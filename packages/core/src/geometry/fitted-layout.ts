import { clampDate, countDaysBetween, type CalendarDate, type DateRange } from '../dates';
import { computeCrossOffsets } from './cross-offsets';
import type { Point, Size } from './spline';

/** The fields of a goal, draft or template that give its path a shape. */
export interface PathShape extends DateRange {
  id: string;
  /** In display order. */
  checkpoints: readonly { dueDate: CalendarDate }[];
}

/** The cross-axis offset of a path's start point, on the scale of `computeCrossOffsets`. */
const START_OFFSET = -0.6;

/** The part of a diagonal layout's width and height that cross-axis offsets can use. */
const DIAGONAL_SPREAD = 0.17;

export interface PathNode {
  date: CalendarDate;
  crossOffset: number;
}

/** Returns the start point followed by one node per checkpoint. */
export function getPathNodes(shape: PathShape): PathNode[] {
  const dates = shape.checkpoints.map(({ dueDate }) => dueDate);
  const offsets = computeCrossOffsets(shape.id, dates);

  return [
    { date: shape.startDate, crossOffset: START_OFFSET },
    ...dates.map((date, index) => ({ date, crossOffset: offsets[index] ?? 0 })),
  ];
}

/** Lays out `getPathNodes(shape)` within `size`, with x proportional to the date. */
export function computeHorizontalLayout(shape: PathShape, size: Size): Point[] {
  const spanDays = Math.max(1, countDaysBetween(shape.startDate, shape.targetDate));

  return getPathNodes(shape).map(({ date, crossOffset }) => ({
    x: (countDaysBetween(shape.startDate, clampDate(date, shape)) / spanDays) * size.width,
    y: ((1 - crossOffset) / 2) * size.height,
  }));
}

/** Lays out `getPathNodes(shape)` in even steps from the bottom left of `size` to its top right. */
export function computeDiagonalLayout(shape: PathShape, size: Size): Point[] {
  const nodes = getPathNodes(shape);
  const stepCount = Math.max(1, nodes.length - 1);
  // A long path meanders instead of zigzagging, which keeps neighboring markers apart.
  const meanderWeight = Math.min(0.85, stepCount / 20);
  const meanderCount = Math.ceil(stepCount / 5) + 1;
  const spread = DIAGONAL_SPREAD * (1 + meanderWeight);

  return nodes.map(({ crossOffset }, index) => {
    const progress = index / stepCount;
    const meander = Math.sin(progress * Math.PI * Math.min(meanderCount, 7));
    const offset = meanderWeight * meander + (1 - meanderWeight) * crossOffset;
    const shift = offset * Math.min(spread, progress, 1 - progress);
    return { x: (progress - shift) * size.width, y: (1 - progress - shift) * size.height };
  });
}
