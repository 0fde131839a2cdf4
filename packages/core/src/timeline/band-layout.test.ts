import { describe, expect, it } from 'vitest';

import { computeBandLayout, findCheckpointNear } from './band-layout';
import { buildGoal } from '../../test/goal-builders';

const AREA = { top: 30, height: 40 };
const goal = buildGoal();
const layout = computeBandLayout(goal, 2, AREA);

describe('computeBandLayout', () => {
  it('gives each checkpoint the x of its date', () => {
    expect(layout.points.map(({ x }) => Math.round(x))).toEqual([0, 62, 118, 178]);
  });

  it('keeps every point within the area', () => {
    const yValues = layout.points.map(({ y }) => y);

    expect(Math.min(...yValues)).toBeGreaterThanOrEqual(30);
    expect(Math.max(...yValues)).toBeLessThanOrEqual(70);
  });

  it('separates checkpoints that share a date', () => {
    const { points } = computeBandLayout(buildGoal({ checkpoints: [{}, {}] }), 2, AREA);

    expect(Math.abs(points[1].y - points[2].y)).toBe(AREA.height);
  });
});

describe('findCheckpointNear', () => {
  it('finds a checkpoint within a touch target of the position', () => {
    const { x, y } = layout.points[2];

    expect(findCheckpointNear(goal, layout, { x: x + 15, y: y - 15 })).toBe(goal.checkpoints[1]);
  });

  it('finds nothing further away', () => {
    const { x, y } = layout.points[3];

    expect(findCheckpointNear(goal, layout, { x: x + 23, y })).toBeUndefined();
  });

  it('ignores the start point', () => {
    expect(findCheckpointNear(goal, layout, layout.points[0])).toBeUndefined();
  });

  it('chooses the nearest of several checkpoints in range', () => {
    const crowdedLayout = computeBandLayout(goal, 0.1, AREA);

    expect(findCheckpointNear(goal, crowdedLayout, crowdedLayout.points[2])).toBe(
      goal.checkpoints[1],
    );
  });
});
