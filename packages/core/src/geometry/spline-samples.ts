import { getDistance, type CubicSegment, type Point } from './spline';

/** A spline as plain numbers, which a worklet can interpolate. */
export interface SplineSamples {
  xs: number[];
  ys: number[];
  /** Each sample's distance along the spline, as a fraction of `totalLength`. */
  fractions: number[];
  /** The same fraction for the end of each segment. */
  segmentEndFractions: number[];
  totalLength: number;
}

const STEPS_PER_SEGMENT = 16;

function evaluateSegment({ start, startControl, endControl, end }: CubicSegment, t: number): Point {
  const evaluateAxis = (axis: keyof Point) =>
    (1 - t) ** 3 * start[axis] +
    3 * (1 - t) ** 2 * t * startControl[axis] +
    3 * (1 - t) * t ** 2 * endControl[axis] +
    t ** 3 * end[axis];
  return { x: evaluateAxis('x'), y: evaluateAxis('y') };
}

export function sampleSpline(segments: readonly CubicSegment[]): SplineSamples {
  const samples = segments.slice(0, 1).map(({ start }) => ({ ...start, distance: 0 }));
  const segmentEndDistances: number[] = [];
  let totalLength = 0;

  for (const segment of segments) {
    for (let step = 1; step <= STEPS_PER_SEGMENT; step += 1) {
      const point = evaluateSegment(segment, step / STEPS_PER_SEGMENT);
      totalLength += getDistance(samples.at(-1) ?? point, point);
      samples.push({ ...point, distance: totalLength });
    }
    segmentEndDistances.push(totalLength);
  }

  const toFraction = (distance: number) => (totalLength === 0 ? 0 : distance / totalLength);
  return {
    xs: samples.map(({ x }) => x),
    ys: samples.map(({ y }) => y),
    fractions: samples.map(({ distance }) => toFraction(distance)),
    segmentEndFractions: segmentEndDistances.map(toFraction),
    totalLength,
  };
}
