import { randomUUID } from 'node:crypto';

import type { Services } from '../src/device';
import { upsertGoal, type Checkpoint, type Goal } from '../src/goals';

export interface GoalOverrides extends Partial<Omit<Goal, 'checkpoints'>> {
  checkpoints?: Partial<Checkpoint>[];
}

const CREATED_AT = '2025-01-01T09:00:00.000Z';

const DEFAULT_CHECKPOINTS: Partial<Checkpoint>[] = [
  { title: 'Run 5 km', dueDate: '2025-02-01' },
  { title: 'Run 10 km', dueDate: '2025-03-01' },
  { title: 'Race day', dueDate: '2025-03-31' },
];

/** Builds a goal from 2025-01-01 to 2025-03-31. `status: 'done'` and `completedAt` imply each other. */
export function buildGoal({
  checkpoints = DEFAULT_CHECKPOINTS,
  ...overrides
}: GoalOverrides = {}): Goal {
  const fields: Omit<Goal, 'checkpoints'> = {
    id: randomUUID(),
    title: 'Run a half marathon',
    destination: '',
    startDate: '2025-01-01',
    targetDate: '2025-03-31',
    rhythmUnit: 'month',
    rhythmInterval: 1,
    color: 'gold',
    status: 'active',
    sortOrder: 0,
    remindersEnabled: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };

  return {
    ...fields,
    checkpoints: checkpoints.map((checkpoint, index) => ({
      id: randomUUID(),
      goalId: fields.id,
      title: `Checkpoint ${index + 1}`,
      dueDate: fields.targetDate,
      index,
      status: checkpoint.completedAt ? 'done' : 'pending',
      completedAt: checkpoint.status === 'done' ? CREATED_AT : null,
      source: 'manual',
      ...checkpoint,
    })),
  };
}

/** Stores `buildGoal(overrides)` and returns the stored goal. */
export function seedGoal(
  { database }: Pick<Services, 'database'>,
  overrides?: GoalOverrides,
): Promise<Goal> {
  return database.runTransaction((session) => upsertGoal(session, buildGoal(overrides)));
}
