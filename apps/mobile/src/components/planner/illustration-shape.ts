import type { PathShape } from '@starwend/core';

const PLACEHOLDER_DATE = '2000-01-01';

/** For the diagonal layout, which depends only on `id` and `checkpointCount`. */
export function createUndatedShape(id: string, checkpointCount: number): PathShape {
  return {
    id,
    startDate: PLACEHOLDER_DATE,
    targetDate: PLACEHOLDER_DATE,
    checkpoints: Array.from({ length: checkpointCount }, () => ({ dueDate: PLACEHOLDER_DATE })),
  };
}

/** Stands for the plan before it exists. */
export const ILLUSTRATION_SHAPE = createUndatedShape('planner', 6);
