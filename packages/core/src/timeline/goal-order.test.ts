import { describe, expect, it } from 'vitest';

import { reorderGoals } from './goal-order';
import { createCoreServices } from '../../test/core-services';
import { seedGoal } from '../../test/goal-builders';
import { listGoals } from '../goals';

/** Stores a goal for each letter of `titles`, applies the move and returns the stored letters. */
async function getOrderAfterMove(titles, movedTitle, targetTitle, overrides = {}) {
  const services = await createCoreServices();
  const ids = {};
  for (const [index, title] of [...titles].entries()) {
    ids[title] = (
      await seedGoal(services, { title, sortOrder: index * 10, ...overrides[title] })
    ).id;
  }

  await reorderGoals(services, { goalId: ids[movedTitle], targetGoalId: ids[targetTitle] });

  return (await listGoals(services)).map(({ title }) => title).join('');
}

describe('reorderGoals', () => {
  it('moves a goal up to the position of the target', async () => {
    expect(await getOrderAfterMove('ABC', 'C', 'A')).toBe('CAB');
  });

  it('moves a goal down to the position of the target', async () => {
    expect(await getOrderAfterMove('ABC', 'A', 'B')).toBe('BAC');
  });

  it('moves a goal past an archived one', async () => {
    expect(await getOrderAfterMove('ABC', 'A', 'C', { B: { status: 'archived' } })).toBe('BCA');
  });

  it('separates goals that share a sortOrder', async () => {
    expect(await getOrderAfterMove('AB', 'B', 'A', { B: { sortOrder: 0 } })).toBe('BA');
  });

  it('keeps the order if the target no longer exists', async () => {
    expect(await getOrderAfterMove('ABC', 'A', 'Z')).toBe('ABC');
  });
});
