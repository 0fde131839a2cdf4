import { describe, expect, it } from 'vitest';

import { groupGoalsByStatus, selectFocusedGoal } from './goal-selection';
import { buildGoal } from '../../test/goal-builders';

const TODAY = '2025-02-10';
const EARLIER = '2025-02-01T09:00:00.000Z';
const LATER = '2025-02-01T09:00:00.001Z';

describe('selectFocusedGoal', () => {
  it('selects the goal with the latest completion', () => {
    const other = buildGoal({ checkpoints: [{ completedAt: EARLIER }, { dueDate: TODAY }] });
    const expected = buildGoal({ sortOrder: 1, checkpoints: [{ completedAt: LATER }, {}] });

    expect(selectFocusedGoal([other, expected], TODAY)).toBe(expected);
  });

  it('prefers any completion to a nearer due date', () => {
    const other = buildGoal({ checkpoints: [{ dueDate: TODAY }] });
    const expected = buildGoal({ sortOrder: 1, checkpoints: [{ completedAt: EARLIER }, {}] });

    expect(selectFocusedGoal([other, expected], TODAY)).toBe(expected);
  });

  it('breaks a tie of completions by the nearest upcoming due date', () => {
    const done = { completedAt: LATER, dueDate: '2025-02-01' };
    const other = buildGoal({ checkpoints: [done, { dueDate: '2025-02-11' }] });
    const expected = buildGoal({ sortOrder: 1, checkpoints: [done, { dueDate: TODAY }] });

    expect(selectFocusedGoal([other, expected], TODAY)).toBe(expected);
  });

  it('does not count an overdue checkpoint as upcoming', () => {
    const other = buildGoal({ checkpoints: [{ dueDate: '2025-02-09' }] });
    const expected = buildGoal({ sortOrder: 1, checkpoints: [{ dueDate: '2025-03-31' }] });

    expect(selectFocusedGoal([other, expected], TODAY)).toBe(expected);
  });

  it('breaks a full tie by the lowest sortOrder', () => {
    const expected = buildGoal({ sortOrder: 1 });

    expect(selectFocusedGoal([buildGoal({ sortOrder: 2 }), expected], TODAY)).toBe(expected);
  });

  it.each(['completed', 'archived'])('never selects a goal with status %s', (status) => {
    const goal = buildGoal({ status, checkpoints: [{ completedAt: LATER }] });

    expect(selectFocusedGoal([goal], TODAY)).toBeUndefined();
  });
});

describe('groupGoalsByStatus', () => {
  it('lists the most recently completed goal first', () => {
    const [older, newer] = [EARLIER, LATER].map((completedAt) =>
      buildGoal({ status: 'completed', checkpoints: [{ completedAt }] }),
    );

    expect(groupGoalsByStatus([older, newer]).completed).toEqual([newer, older]);
  });
});
