import type { Goal } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';

const CHECKPOINTS = [
  { title: 'Run 5 km without stopping', dueDate: '2026-11-27' },
  { title: 'Three runs in one week', dueDate: '2026-12-12' },
  { title: 'First 10 km', dueDate: '2026-12-30' },
  { title: 'Long run of 14 km', dueDate: '2027-01-16' },
  { title: '10 km under an hour', dueDate: '2027-02-06' },
  { title: 'Long run of 18 km', dueDate: '2027-02-27' },
  { title: 'Taper week', dueDate: '2027-03-20' },
  { title: 'Race day', dueDate: '2027-04-04' },
];

/** Builds a goal of eight checkpoints. Its ID is fixed, because the ID seeds the path's shape. */
export function buildRaceGoal(doneCount: number): Goal {
  return buildGoal({
    id: '00000000-0000-4000-8000-000000000008',
    destination: 'Cross the finish line in spring, smiling.',
    startDate: '2026-11-07',
    targetDate: '2027-04-04',
    checkpoints: CHECKPOINTS.map((checkpoint, index) => ({
      ...checkpoint,
      completedAt: index < doneCount ? `${checkpoint.dueDate}T09:00:00.000Z` : null,
    })),
  });
}
