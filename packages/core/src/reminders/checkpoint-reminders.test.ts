import { describe, expect, it } from 'vitest';

import { computeCheckpointReminders } from './checkpoint-reminders';
import { buildGoal } from '../../test/goal-builders';
import { addDays } from '../dates';

const TIMING = { reminderTime: '09:00', now: new Date('2025-01-01T12:00:00Z'), timeZone: 'UTC' };

function computeFireTimes(goal, timing = {}) {
  return computeCheckpointReminders({
    goals: [buildGoal({ remindersEnabled: true, ...goal })],
    ...TIMING,
    ...timing,
  }).map(({ fireAt }) => fireAt.toISOString().slice(0, 16));
}

describe('computeCheckpointReminders', () => {
  it('reminds on the day before and on the day, naming the checkpoint and the goal', () => {
    const goal = buildGoal({
      remindersEnabled: true,
      checkpoints: [{ title: 'Run 5 km', dueDate: '2025-02-01' }],
    });
    const checkpointId = goal.checkpoints[0].id;

    expect(computeCheckpointReminders({ goals: [goal], ...TIMING })).toEqual([
      {
        checkpointId,
        fireAt: new Date('2025-01-31T09:00:00Z'),
        title: 'Run 5 km',
        body: 'Due tomorrow · Run a half marathon',
      },
      {
        checkpointId,
        fireAt: new Date('2025-02-01T09:00:00Z'),
        title: 'Run 5 km',
        body: 'Due today · Run a half marathon',
      },
    ]);
  });

  it.each([
    ['a goal with reminders off', { remindersEnabled: false }],
    ['an archived goal', { status: 'archived' }],
    ['a done checkpoint', { checkpoints: [{ status: 'done' }] }],
  ])('returns nothing for %s', (_description, goal) => {
    expect(computeFireTimes(goal)).toEqual([]);
  });

  it('omits a reminder whose time is now', () => {
    const goal = { checkpoints: [{ dueDate: '2025-01-02' }] };

    expect(computeFireTimes(goal, { reminderTime: '12:00' })).toEqual(['2025-01-02T12:00']);
  });

  it('includes a reminder whose time is a minute from now', () => {
    const goal = { checkpoints: [{ dueDate: '2025-01-01' }] };

    expect(computeFireTimes(goal, { reminderTime: '12:01' })).toEqual(['2025-01-01T12:01']);
  });

  it('keeps the local time when daylight saving time starts', () => {
    const goal = { checkpoints: [{ dueDate: '2025-03-09' }] };

    expect(computeFireTimes(goal, { timeZone: 'America/New_York' })).toEqual([
      '2025-03-08T14:00',
      '2025-03-09T13:00',
    ]);
  });

  it('reminds on a day whose local time daylight saving time skips', () => {
    const goal = { checkpoints: [{ dueDate: '2025-03-09' }] };

    expect(computeFireTimes(goal, { timeZone: 'America/New_York', reminderTime: '02:30' })).toEqual(
      ['2025-03-08T07:30', expect.stringMatching(/^2025-03-09T0[67]:30/)],
    );
  });

  it('takes today from the time zone when UTC is a day ahead', () => {
    const goal = { checkpoints: [{ dueDate: '2025-03-01' }] };
    const now = new Date('2025-03-02T03:00:00Z');

    expect(
      computeFireTimes(goal, { now, timeZone: 'America/Los_Angeles', reminderTime: '20:00' }),
    ).toEqual(['2025-03-02T04:00']);
  });

  it('returns the soonest 60, soonest first', () => {
    const checkpoints = Array.from({ length: 40 }, (_, index) => ({
      dueDate: addDays('2025-01-03', index * 2),
    })).reverse();

    expect(computeFireTimes({ checkpoints })).toEqual(
      Array.from({ length: 60 }, (_, index) => `${addDays('2025-01-02', index)}T09:00`),
    );
  });
});
