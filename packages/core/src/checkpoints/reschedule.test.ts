import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { completeCheckpoint } from './completion';
import {
  applyReschedule,
  getRescheduleError,
  RESCHEDULE_STRATEGIES,
  rescheduleGoal,
  revertReschedule,
} from './reschedule';
import { createCoreServices } from '../../test/core-services';
import { buildGoal, seedGoal } from '../../test/goal-builders';
import { addDays } from '../dates';
import { goalSchema } from '../goals';

const TODAY = '2025-02-11';

function getDueDates(goal) {
  return goal.checkpoints.map(({ dueDate }) => dueDate);
}

function getCheckpoints(goal, status) {
  return goal.checkpoints.filter((checkpoint) => checkpoint.status === status);
}

describe('the shift strategy', () => {
  it('starts 7 days from today and keeps the gaps', () => {
    const goal = rescheduleGoal(buildGoal(), 'shift', TODAY);

    expect(getDueDates(goal)).toEqual(['2025-02-18', '2025-03-18', '2025-04-17']);
  });

  it('moves the target as far as the last pending checkpoint', () => {
    const goal = buildGoal({ checkpoints: [{ dueDate: '2025-02-08' }] });

    expect(rescheduleGoal(goal, 'shift', TODAY).targetDate).toBe('2025-04-10');
  });

  it('measures a gap from the done checkpoint just before', () => {
    const goal = buildGoal({
      checkpoints: [
        { dueDate: '2025-02-01' },
        { dueDate: '2025-02-12', status: 'done' },
        { dueDate: '2025-02-15' },
      ],
    });

    expect(getDueDates(rescheduleGoal(goal, 'shift', TODAY)).at(-1)).toBe('2025-02-21');
  });

  it('leaves a checkpoint whose own date is later', () => {
    const goal = buildGoal({
      checkpoints: [
        { dueDate: '2025-02-01' },
        { dueDate: '2025-03-20', status: 'done' },
        { dueDate: '2025-03-31' },
      ],
    });

    expect(getDueDates(rescheduleGoal(goal, 'shift', TODAY)).at(-1)).toBe('2025-03-31');
  });

  it.each([
    { spanDays: 1000, expectedError: undefined },
    { spanDays: 1001, expectedError: 'Would stretch this goal past 1,000 days' },
  ])('has the error $expectedError for a span of $spanDays days', ({ spanDays, expectedError }) => {
    const goal = buildGoal({ startDate: addDays('2025-04-17', -spanDays) });

    expect(getRescheduleError(goal, 'shift', TODAY)).toBe(expectedError);
  });
});

describe('the compress strategy', () => {
  it('maps pending dates proportionally onto tomorrow through the target', () => {
    const goal = rescheduleGoal(buildGoal(), 'compress', TODAY);

    expect(getDueDates(goal)).toEqual(['2025-02-12', '2025-03-07', '2025-03-31']);
  });

  it('puts every checkpoint on a target that is tomorrow', () => {
    const goal = rescheduleGoal(buildGoal(), 'compress', '2025-03-30');

    expect(getDueDates(goal)).toEqual(['2025-03-31', '2025-03-31', '2025-03-31']);
  });

  it('throws if the target is today', () => {
    expect(() => rescheduleGoal(buildGoal(), 'compress', '2025-03-31')).toThrow('unavailable');
  });
});

describe.each(RESCHEDULE_STRATEGIES)('rescheduleGoal with %s', (strategy) => {
  const dayOffsets = fc.nat(100_000);
  const scenarios = fc
    .record({
      spanDays: fc.integer({ min: 1, max: 1000 }),
      overdueDays: fc.integer({ min: 1, max: 200 }),
      pendingOffsets: fc.array(dayOffsets, { minLength: 1, maxLength: 40, size: 'max' }),
      doneOffsets: fc.array(dayOffsets, { maxLength: 20, size: 'max' }),
    })
    .map(({ spanDays, overdueDays, pendingOffsets, doneOffsets }) => {
      const toDueDate = (offset) => addDays('2025-01-01', offset % (spanDays + 1));
      const pendingDates = pendingOffsets.map(toDueDate).sort();
      const doneDates = doneOffsets.map(toDueDate).sort();
      const goal = buildGoal({
        targetDate: toDueDate(spanDays),
        checkpoints: [
          ...pendingDates.map((dueDate) => ({ dueDate })),
          ...doneDates.map((dueDate) => ({ dueDate, status: 'done' })),
        ],
      });
      return { goal, today: addDays(pendingDates[0], overdueDays) };
    })
    .filter(({ goal, today }) => !getRescheduleError(goal, strategy, today));

  function checkProperty(assertResult) {
    fc.assert(
      fc.property(scenarios, ({ goal, today }) => {
        assertResult({ goal, today, result: rescheduleGoal(goal, strategy, today) });
      }),
      { seed: 20250211, numRuns: 200 },
    );
  }

  it('always gives a valid goal', () => {
    checkProperty(({ result }) => expect(goalSchema.safeParse(result).error).toBeUndefined());
  });

  it('always puts every pending checkpoint after today', () => {
    checkProperty(({ result, today }) =>
      expect(getCheckpoints(result, 'pending').filter(({ dueDate }) => dueDate <= today)).toEqual(
        [],
      ),
    );
  });

  it('never changes a done checkpoint', () => {
    checkProperty(({ goal, result }) =>
      expect(getCheckpoints(result, 'done')).toEqual(getCheckpoints(goal, 'done')),
    );
  });

  it('never reorders pending checkpoints', () => {
    const getPendingIds = (goal) => getCheckpoints(goal, 'pending').map(({ id }) => id);

    checkProperty(({ goal, result }) => expect(getPendingIds(result)).toEqual(getPendingIds(goal)));
  });

  it('leaves a goal with nothing overdue unchanged', () => {
    const goal = buildGoal();

    expect(rescheduleGoal(goal, strategy, '2025-02-01')).toBe(goal);
  });
});

describe('revertReschedule', () => {
  async function seedShiftedGoal() {
    const services = await createCoreServices();
    const previousGoal = await seedGoal(services);
    await applyReschedule(services, { goalId: previousGoal.id, strategy: 'shift', today: TODAY });
    return { services, previousGoal };
  }

  it('restores the due dates and the target', async () => {
    const { services, previousGoal } = await seedShiftedGoal();

    expect(await revertReschedule(services, previousGoal)).toEqual({
      ...previousGoal,
      updatedAt: '2025-01-01T12:00:00.000Z',
    });
  });

  it('does not move a checkpoint that was completed in the meantime', async () => {
    const { services, previousGoal } = await seedShiftedGoal();
    await completeCheckpoint(services, previousGoal.checkpoints[2]);

    const goal = await revertReschedule(services, previousGoal);

    expect(getDueDates(goal)).toEqual(['2025-02-01', '2025-03-01', '2025-04-17']);
  });
});
