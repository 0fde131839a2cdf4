import type { PathShape } from './axis-layout';
import { createSeededRandom } from './random';
import { getDistance, type Point, type Size } from './spline';

// The layout is computed in a unit square, so that a goal has the same shape at every size.
const START_POINT: Point = { x: 0, y: 1 };
const END_POINT: Point = { x: 1, y: 0 };

/** More candidates per point give more even spacing and less variety. */
const CANDIDATE_COUNT = 10;

// Points keep clear of the diagonal's ends, most of all of the larger final marker.
const MIN_PROGRESS = 0.06;
const MAX_PROGRESS = 0.84;

// More points get a wider lens. Above 1 / π, it would reach outside the square.
const MIN_HALF_WIDTH = 0.16;
const MAX_HALF_WIDTH = 0.31;
const HALF_WIDTH_PER_POINT = 0.003;

/** Several routes are tried, with at most this many points among them. */
const POINT_BUDGET = 90;
/** The chosen route is neither a straight line nor one that doubles back on itself. */
const PREFERRED_SHARPEST_ANGLE = Math.PI / 2;

/** Returns a random point in a lens around the diagonal. Its edges are likelier than its middle. */
function createCandidate(getRandom: () => number, halfWidth: number): Point {
  const progress = MIN_PROGRESS + getRandom() * (MAX_PROGRESS - MIN_PROGRESS);
  const shift = Math.cos(getRandom() * Math.PI) * Math.sin(progress * Math.PI) * halfWidth;
  return { x: progress + shift, y: 1 - progress + shift };
}

function getNearestDistance(candidate: Point, points: readonly Point[]): number {
  return points.reduce((min, point) => Math.min(min, getDistance(candidate, point)), Infinity);
}

/** Mitchell's best-candidate sampling: each point is the candidate furthest from the others. */
function scatterPoints(seed: string, pointCount: number): Point[] {
  const getRandom = createSeededRandom(seed);
  const halfWidth = Math.min(MAX_HALF_WIDTH, MIN_HALF_WIDTH + pointCount * HALF_WIDTH_PER_POINT);
  const points = [START_POINT, END_POINT].slice(0, pointCount);

  while (points.length < pointCount) {
    let best = { point: START_POINT, distance: 0 };
    for (let attempt = 0; attempt < CANDIDATE_COUNT; attempt += 1) {
      const point = createCandidate(getRandom, halfWidth);
      const distance = getNearestDistance(point, points);
      if (distance > best.distance) best = { point, distance };
    }
    points.push(best.point);
  }
  return points;
}

function isShorterReversed(route: Point[], firstIndex: number, lastIndex: number): boolean {
  const before = route[firstIndex - 1];
  const first = route[firstIndex];
  const last = route[lastIndex];
  const after = route[lastIndex + 1];
  if (!before || !first || !last || !after) return false;

  const currentLength = getDistance(before, first) + getDistance(last, after);
  return getDistance(before, last) + getDistance(first, after) < currentLength;
}

/** The 2-opt heuristic: reverses sections while that shortens the route, which leaves no crossing. */
function findShortRoute(points: readonly Point[]): Point[] {
  const route = [...points].sort((left, right) => left.x - left.y - (right.x - right.y));
  let hasChanged = true;

  while (hasChanged) {
    hasChanged = false;
    for (let firstIndex = 1; firstIndex < route.length - 2; firstIndex += 1) {
      for (let lastIndex = firstIndex + 1; lastIndex < route.length - 1; lastIndex += 1) {
        if (!isShorterReversed(route, firstIndex, lastIndex)) continue;
        const section = route.slice(firstIndex, lastIndex + 1).reverse();
        route.splice(firstIndex, section.length, ...section);
        hasChanged = true;
      }
    }
  }
  return route;
}

/** Returns the smallest angle, in radians, between two consecutive segments of `route`. */
function getSharpestAngle(route: readonly Point[]): number {
  const angles = route.map((point, index) => {
    const previous = route[index - 1];
    const next = route[index + 1];
    if (!previous || !next) return Math.PI;

    const getDirection = ({ x, y }: Point) => Math.atan2(y - point.y, x - point.x);
    return Math.acos(Math.cos(getDirection(previous) - getDirection(next)));
  });
  return Math.min(...angles);
}

/**
 * Returns the start point and one point per checkpoint, on a route that winds from the bottom left
 * of `size` to its top right. It depends only on the shape's ID and its number of checkpoints.
 */
export function computeDiagonalLayout(shape: PathShape, size: Size): Point[] {
  const pointCount = shape.checkpoints.length + 1;
  const attemptCount = Math.max(1, Math.floor(POINT_BUDGET / pointCount));

  const attempts = Array.from({ length: attemptCount }, (_, attemptIndex) => {
    const route = findShortRoute(scatterPoints(`${shape.id}-${attemptIndex}`, pointCount));
    return { route, error: Math.abs(getSharpestAngle(route) - PREFERRED_SHARPEST_ANGLE) };
  });
  const { route } = attempts.reduce((best, next) => (next.error < best.error ? next : best));

  return route.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
}
