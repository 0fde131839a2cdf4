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

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the Bézier control point that leaves `point` toward `next`. */
function getControlPoint(previous: Point, point: Point, next: Point): Point {
  // Weighting the tangent by chord length keeps a short segment beside a long one from looping.
  const nextLength = getDistance(point, next);
  const totalLength = getDistance(previous, point) + nextLength;
  const weight = totalLength === 0 ? 0 : nextLength / totalLength / 3;

  return {
    x: point.x + (next.x - previous.x) * weight,
    y: point.y + (next.y - previous.y) * weight,
  };
}

/** Returns a Catmull-Rom spline through `points`. Segment `i` joins points `i` and `i + 1`. */
export function buildSpline(points: readonly Point[]): CubicSegment[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    if (!end) return [];

    return {
      start,
      startControl: getControlPoint(points[index - 1] ?? start, start, end),
      endControl: getControlPoint(points[index + 2] ?? end, end, start),
      end,
    };
  });
}
