export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface CubicSegment {
  start: Point;
  startControl: Point;
  endControl: Point;
  end: Point;
}

/** Catmull-Rom's usual 1/3 turns almost on the spot. Longer tangents round each turn. */
const TANGENT_SCALE = 0.42;

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Returns the Bézier control point that leaves `point` toward `next`. */
function getControlPoint(previous: Point, point: Point, next: Point): Point {
  // Weighting the tangent by chord length keeps a short segment beside a long one from looping.
  const nextLength = getDistance(point, next);
  const totalLength = getDistance(previous, point) + nextLength;
  const weight = totalLength === 0 ? 0 : (nextLength / totalLength) * TANGENT_SCALE;

  return {
    x: point.x + (next.x - previous.x) * weight,
    y: point.y + (next.y - previous.y) * weight,
  };
}

/** Returns a shallow arc that stays within the rectangle between `start` and `end`. */
function buildArc(start: Point, end: Point): CubicSegment {
  const getPointAt = (xFraction: number, yFraction: number) => ({
    x: start.x + (end.x - start.x) * xFraction,
    y: start.y + (end.y - start.y) * yFraction,
  });
  return { start, startControl: getPointAt(0.45, 0.15), endControl: getPointAt(0.85, 0.55), end };
}

/**
 * Returns a Catmull-Rom spline through `points`. Segment `i` joins points `i` and `i + 1`.
 * Two points would give a straight line, so they are joined by an arc.
 */
export function buildSpline(points: readonly Point[]): CubicSegment[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    if (!end) return [];
    if (points.length === 2) return buildArc(start, end);

    return {
      start,
      startControl: getControlPoint(points[index - 1] ?? start, start, end),
      endControl: getControlPoint(points[index + 2] ?? end, end, start),
      end,
    };
  });
}
