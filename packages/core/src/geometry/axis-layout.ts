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

/** Between these average gaps, a horizontal path changes from a zigzag into a slow wave. */
const ZIGZAG_MIN_GAP = 24;
const WAVE_MAX_GAP = 14;
/** The zigzag keeps a small share, so that checkpoints on one date still fan out. */
const MAX_WAVE_WEIGHT = 0.9;
const WAVE_LENGTH = 120;

export interface PathNode {
  date: CalendarDate;
  crossOffset: number;
}

/** Returns the start point followed by one node per checkpoint. */
function getPathNodes(shape: PathShape): PathNode[] {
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
  const averageGap = size.width / Math.max(1, shape.checkpoints.length);
  const density = (ZIGZAG_MIN_GAP - averageGap) / (ZIGZAG_MIN_GAP - WAVE_MAX_GAP);
  const waveWeight = Math.min(MAX_WAVE_WEIGHT, Math.max(0, density));

  return getPathNodes(shape).map(({ date, crossOffset }) => {
    const x = (countDaysBetween(shape.startDate, clampDate(date, shape)) / spanDays) * size.width;
    const waveOffset = -Math.cos((x / WAVE_LENGTH) * 2 * Math.PI);
    const offset = waveWeight * waveOffset + (1 - waveWeight) * crossOffset;
    return { x, y: ((1 - offset) / 2) * size.height };
  });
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
