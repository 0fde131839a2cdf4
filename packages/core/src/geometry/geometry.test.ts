import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../dates';
import { computeHorizontalLayout, computeVerticalLayout } from './axis-layout';
import { computeCrossOffsets } from './cross-offsets';
import { computeDiagonalLayout } from './diagonal-layout';
import { buildSpline, getDistance } from './spline';
import { sampleSpline } from './spline-samples';

const SIZE = { width: 300, height: 300 };
const PROPERTY_OPTIONS = { seed: 20250101, numRuns: 40 };

function buildShape(checkpointCount, id = 'goal') {
  const checkpoints = Array.from({ length: checkpointCount }, (_, index) => ({
    dueDate: addDays('2025-01-01', index + 1),
  }));
  return { id, startDate: '2025-01-01', targetDate: checkpoints.at(-1).dueDate, checkpoints };
}

function toPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

function getPairs(items, minIndexGap = 1) {
  return items.flatMap((left, index) =>
    items.slice(index + minIndexGap).map((right) => [left, right]),
  );
}

function separatesEnds(line, other) {
  const getSide = ({ x, y }) =>
    (line.end.x - line.start.x) * (y - line.start.y) -
    (line.end.y - line.start.y) * (x - line.start.x);
  return getSide(other.start) * getSide(other.end) < 0;
}

describe('buildSpline', () => {
  const points = toPoints([0, 0], [50, 70], [10, 140], [60, 260]);

  it('passes through every point', () => {
    const segments = buildSpline(points);

    expect([segments[0].start, ...segments.map(({ end }) => end)]).toEqual(points);
  });

  it('leaves a point in the direction in which it arrived', () => {
    const [, incoming, outgoing] = buildSpline(points);
    const getDirection = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

    expect(getDirection(outgoing.start, outgoing.startControl)).toBeCloseTo(
      getDirection(incoming.endControl, incoming.end),
    );
  });

  it('does not loop in a short segment between long ones', () => {
    const [, shortSegment] = buildSpline(toPoints([0, 0], [500, 0], [506, 8], [1000, 8]));

    expect(sampleSpline([shortSegment]).totalLength).toBeLessThan(12);
  });

  it('keeps the arc between two points inside their rectangle', () => {
    const { ys } = sampleSpline(buildSpline(toPoints([0, 10], [9000, 50])));

    expect([Math.min(...ys), Math.max(...ys)]).toEqual([10, 50]);
  });

  it('has no segment for a single point', () => {
    expect(buildSpline(toPoints([1, 1]))).toEqual([]);
  });
});

describe('sampleSpline', () => {
  it('gives the end of each segment as a fraction of the whole length', () => {
    const samples = sampleSpline(buildSpline(toPoints([0, 0], [25, 0], [100, 0])));

    expect(samples.segmentEndFractions).toEqual([expect.closeTo(0.25), 1]);
  });

  it('gives finite fractions for a spline of length 0', () => {
    const samples = sampleSpline(buildSpline(toPoints([0, 0], [0, 0], [0, 0])));

    expect(new Set(samples.fractions)).toEqual(new Set([0]));
  });
});

describe('computeCrossOffsets', () => {
  const dates = ['2025-01-02', '2025-01-03', '2025-01-04'];

  it('alternates sides', () => {
    expect(computeCrossOffsets('a', dates).map(Math.sign)).toEqual([1, -1, 1]);
  });

  it('gives different offsets for different seeds', () => {
    expect(computeCrossOffsets('a', dates)).not.toEqual(computeCrossOffsets('b', dates));
  });

  it('fans out equal dates', () => {
    expect(computeCrossOffsets('a', Array(3).fill('2025-01-02'))).toEqual([1, 0, -1]);
  });
});

describe('computeHorizontalLayout', () => {
  it('makes x proportional to the date', () => {
    const points = computeHorizontalLayout(buildShape(4), SIZE);

    expect(points.map(({ x }) => x)).toEqual([0, 75, 150, 225, 300]);
  });

  it('keeps neighbors at similar heights in a crowded path', () => {
    const segments = buildSpline(computeHorizontalLayout(buildShape(60), SIZE));
    const steps = segments.map(({ start, end }) => Math.abs(end.y - start.y));

    expect(Math.max(...steps)).toBeLessThan(SIZE.height / 4);
  });
});

describe('computeVerticalLayout', () => {
  const xRange = { minX: 40, maxX: 100 };

  it('puts each node at its y', () => {
    const points = computeVerticalLayout(buildShape(2), [10, 80, 200], xRange);

    expect(points.map(({ y }) => y)).toEqual([10, 80, 200]);
  });

  it('keeps x within the range', () => {
    const points = computeVerticalLayout(buildShape(60), Array(61).fill(0), xRange);

    expect(points.filter(({ x }) => x >= 40 && x <= 100)).toHaveLength(61);
  });
});

describe('computeDiagonalLayout', () => {
  it.each([1, 6, 12, 60])('has the start point and %i more', (count) => {
    expect(computeDiagonalLayout(buildShape(count), SIZE)).toHaveLength(count + 1);
  });

  it('leads from the bottom left to the top right', () => {
    const points = computeDiagonalLayout(buildShape(12), SIZE);

    expect([points[0], points.at(-1)]).toEqual(toPoints([0, 300], [300, 0]));
  });

  it('gives a goal the same shape at every size', () => {
    const smallPoints = computeDiagonalLayout(buildShape(12), { width: 150, height: 75 });

    expect(computeDiagonalLayout(buildShape(12), SIZE)).toEqual(
      smallPoints.map(({ x, y }) => ({ x: x * 2, y: y * 4 })),
    );
  });

  it('gives different goals different shapes', () => {
    expect(computeDiagonalLayout(buildShape(6, 'a'), SIZE)).not.toEqual(
      computeDiagonalLayout(buildShape(6, 'b'), SIZE),
    );
  });

  const layouts = fc
    .tuple(fc.integer({ min: 1, max: 60 }), fc.uuid())
    .map(([count, id]) => computeDiagonalLayout(buildShape(count, id), SIZE));

  it('keeps every point within the size', () => {
    fc.assert(
      fc.property(layouts, (points) => {
        const coordinates = points.flatMap(({ x, y }) => [x, y]);
        expect(coordinates.filter((value) => value < 0 || value > 300)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps points apart by a third of the spacing of an even grid', () => {
    fc.assert(
      fc.property(layouts, (points) => {
        const distances = getPairs(points).map(([left, right]) => getDistance(left, right));
        expect(Math.min(...distances)).toBeGreaterThan(SIZE.width / Math.sqrt(points.length) / 3);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never crosses its own route', () => {
    fc.assert(
      fc.property(layouts, (points) => {
        const crossings = getPairs(buildSpline(points), 2).filter(
          ([left, right]) => separatesEnds(left, right) && separatesEnds(right, left),
        );
        expect(crossings).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
