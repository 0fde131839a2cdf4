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

/** Lays out `getPathNodes(shape)` downward at `nodeYs`, with x from `minX` to `maxX`. */
export function computeVerticalLayout(
  shape: PathShape,
  nodeYs: readonly number[],
  { minX, maxX }: { minX: number; maxX: number },
): Point[] {
  return getPathNodes(shape).flatMap(({ crossOffset }, index) => {
    const y = nodeYs[index];
    return y === undefined ? [] : { x: minX + ((1 + crossOffset) / 2) * (maxX - minX), y };
  });
}
