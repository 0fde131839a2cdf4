import { describe, expect, it, vi } from 'vitest';

import { computeCheckpointReminders } from './checkpoint-reminders';
import { reconcileReminders } from './reconciliation';
import { seedGoal } from '../../test/goal-builders';
import { createReminderServices } from '../../test/reminder-services';
import { completeCheckpoint } from '../checkpoints';
import { addDays } from '../dates';
import { listGoals, updateGoal } from '../goals';

const EXPECTED_TIMES = ['2025-01-31T09:00:00.000Z', '2025-02-01T09:00:00.000Z'];

async function createScenario(overrides = {}) {
  const services = await createReminderServices();
  const goal = await seedGoal(services, {
    remindersEnabled: true,
    checkpoints: [{ dueDate: '2025-02-01' }],
    ...overrides,
  });
  return { services, notifier: services.notifier, goal };
}

async function createReconciledScenario(overrides = {}) {
  const scenario = await createScenario(overrides);
  await reconcileReminders(scenario.services);
  scenario.notifier.calls = [];
  return scenario;
}

function getFireTimes(notifier) {
  return notifier.scheduled.map(({ fireAt }) => fireAt).sort();
}

describe('reconcileReminders', () => {
  it('makes no schedule or cancel call when nothing has changed', async () => {
    const { services, notifier } = await createReconciledScenario();

    await reconcileReminders(services);

    expect(notifier.calls).toEqual([]);
  });

  it('writes no row when nothing has changed', async () => {
    const { services } = await createReconciledScenario();
    services.connection.setFailureCondition((sql) => !sql.startsWith('select'));

    await expect(reconcileReminders(services)).resolves.toBeUndefined();
  });

  it('schedules the soonest 60 of 600 once each in ten concurrent runs', async () => {
    const services = await createReminderServices();
    const checkpoints = Array.from({ length: 60 }, (_, index) => ({
      dueDate: addDays('2025-01-10', index),
    }));
    for (const sortOrder of [4, 3, 2, 1, 0]) {
      await seedGoal(services, { remindersEnabled: true, sortOrder, checkpoints });
    }

    await Promise.all(Array.from({ length: 10 }, () => reconcileReminders(services)));

    const expected = computeCheckpointReminders({
      goals: await listGoals(services),
      reminderTime: '09:00',
      now: services.clock.getNow(),
      timeZone: 'UTC',
    });
    expect(services.notifier.calls).toHaveLength(60);
    expect(services.notifier.scheduled).toMatchObject(
      expected.map((reminder) => ({ ...reminder, fireAt: reminder.fireAt.toISOString() })),
    );
  });

  it('updates the text when the goal is renamed', async () => {
    const { services, notifier, goal } = await createReconciledScenario();
    await updateGoal(services, goal.id, (stored) => ({ ...stored, title: 'Run far' }));

    await reconcileReminders(services);

    expect(notifier.scheduled).toMatchObject([
      { body: 'Due tomorrow · Run far' },
      { body: 'Due today · Run far' },
    ]);
  });

  it('schedules nothing without the permission', async () => {
    const { services, notifier } = await createScenario();
    notifier.permissionStatus = 'undetermined';

    await reconcileReminders(services);

    expect(notifier.calls).toEqual([]);
  });

  it('keeps the queue while the permission is revoked', async () => {
    const { services, notifier } = await createReconciledScenario();
    notifier.permissionStatus = 'denied';

    await reconcileReminders(services);

    expect(getFireTimes(notifier)).toEqual(EXPECTED_TIMES);
  });

  it('cancels before it schedules, so that the queue never exceeds its limit', async () => {
    const { services, notifier } = await createReconciledScenario();

    await reconcileReminders(services, { shouldReschedule: true });

    expect(notifier.calls).toEqual([
      'cancelNotification',
      'cancelNotification',
      'scheduleNotification',
      'scheduleNotification',
    ]);
  });
});

describe('after an interrupted run', () => {
  it('does not duplicate notifications whose rows were never written', async () => {
    const { services, notifier } = await createScenario();
    services.connection.setFailureCondition((sql) => sql.startsWith('insert into "reminders"'));
    await expect(reconcileReminders(services)).rejects.toThrow();
    services.connection.setFailureCondition(null);

    await reconcileReminders(services);

    expect(getFireTimes(notifier)).toEqual(EXPECTED_TIMES);
  });

  it('cancels a notification whose first cancellation failed', async () => {
    const { services, notifier, goal } = await createReconciledScenario();
    await completeCheckpoint(services, goal.checkpoints[0]);
    vi.spyOn(notifier, 'cancelNotification').mockRejectedValueOnce(new Error('EIO'));
    await expect(reconcileReminders(services)).rejects.toThrow();

    await reconcileReminders(services);

    expect(notifier.scheduled).toEqual([]);
  });
});

describe('a reminder that is still queued after its time', () => {
  it.each([false, true])('is kept with shouldReschedule %s', async (shouldReschedule) => {
    const { services, notifier } = await createReconciledScenario();
    const [delayedNotification] = notifier.scheduled;
    services.clock.setNow('2025-01-31T09:40:00.000Z');

    await reconcileReminders(services, { shouldReschedule });

    expect(notifier.scheduled).toContainEqual(delayedNotification);
  });

  it('is cancelled when its checkpoint is done', async () => {
    const { services, notifier, goal } = await createReconciledScenario();
    services.clock.setNow('2025-01-31T09:40:00.000Z');
    await completeCheckpoint(services, goal.checkpoints[0]);

    await reconcileReminders(services);

    expect(notifier.scheduled).toEqual([]);
  });

  it('is cancelled after two hours', async () => {
    const { services, notifier } = await createReconciledScenario();
    services.clock.setNow('2025-01-31T11:00:00.000Z');

    await reconcileReminders(services);

    expect(getFireTimes(notifier)).toEqual(['2025-02-01T09:00:00.000Z']);
  });

  it('is not scheduled again once it has been delivered', async () => {
    const { services, notifier } = await createReconciledScenario();
    services.clock.setNow('2025-01-31T09:40:00.000Z');
    notifier.fireDueNotifications(services.clock);

    await reconcileReminders(services);

    expect(notifier.calls).toEqual([]);
  });
});
