import { describe, expect, it } from 'vitest';

import { getGoalCompletion, getGoalProgress } from './progress';
import { buildGoal } from '../../test/goal-builders';

describe('getGoalProgress', () => {
  const goal = buildGoal({
    checkpoints: [{ dueDate: '2025-02-01', status: 'done' }, { dueDate: '2025-03-01' }],
  });

  it.each([
    ['ahead', '2025-01-31'],
    ['onTrack', '2025-03-01'],
    ['overdue', '2025-03-02'],
  ])('has the status %s on %s', (expectedStatus, today) => {
    expect(getGoalProgress(goal, today).status).toBe(expectedStatus);
  });

  it('has the status notStarted before the start date', () => {
    expect(getGoalProgress(buildGoal(), '2024-12-31').status).toBe('notStarted');
  });
});

describe('getGoalCompletion', () => {
  function buildCompletedGoal(...timestamps) {
    return buildGoal({ checkpoints: timestamps.map((completedAt) => ({ completedAt })) });
  }

  it('counts the days from the start to the local date of the latest completion', () => {
    const goal = buildCompletedGoal('2025-01-12T02:00:00.000Z', '2025-01-05T20:00:00.000Z');

    expect(getGoalCompletion(goal, 'America/Los_Angeles')).toEqual({
      completionDate: '2025-01-11',
      dayCount: 10,
    });
  });

  it('counts from a completion that came before the start date', () => {
    const goal = buildCompletedGoal('2024-12-20T12:00:00.000Z', '2024-12-25T12:00:00.000Z');

    expect(getGoalCompletion(goal, 'UTC').dayCount).toBe(5);
  });

  it('counts 1 day for a goal that was completed on its start date', () => {
    const goal = buildCompletedGoal('2025-01-01T12:00:00.000Z');

    expect(getGoalCompletion(goal, 'UTC').dayCount).toBe(1);
  });

  it('is undefined while a checkpoint is pending', () => {
    const goal = buildGoal({ checkpoints: [{ status: 'done' }, {}] });

    expect(getGoalCompletion(goal, 'UTC')).toBeUndefined();
  });
});
