import { describe, expect, it } from 'vitest';

import { reconcileReminders } from './reconciliation';
import { seedGoal } from '../../test/goal-builders';
import { createReminderServices } from '../../test/reminder-services';
import { updateSettings } from '../settings';

async function scheduleDailyReminder(goal = {}) {
  const services = await createReminderServices();
  await seedGoal(services, goal);
  await updateSettings(services, { dailyReminderOn: true });
  await reconcileReminders(services);
  services.notifier.calls = [];
  return services;
}

describe('the daily reminder', () => {
  it('is one repeating notification', async () => {
    const { notifier } = await scheduleDailyReminder();

    expect(notifier.scheduled).toMatchObject([{ dailyTime: '20:00', checkpointId: null }]);
  });

  it('is absent while every goal is completed', async () => {
    const { notifier } = await scheduleDailyReminder({ checkpoints: [{ status: 'done' }] });

    expect(notifier.scheduled).toEqual([]);
  });

  it('is not scheduled again on a later day', async () => {
    const services = await scheduleDailyReminder();
    services.clock.setNow('2025-01-20T20:30:00.000Z');

    await reconcileReminders(services);

    expect(services.notifier.calls).toEqual([]);
  });

  it('is scheduled again in a new time zone', async () => {
    const services = await scheduleDailyReminder();
    services.clock.setTimeZone('Asia/Tokyo');

    await reconcileReminders(services);

    expect(services.notifier.calls).toEqual(['cancelNotification', 'scheduleDailyNotification']);
  });

  it('is scheduled once for a local time that daylight saving time skips', async () => {
    const services = await scheduleDailyReminder();
    services.clock.setNow('2025-03-08T20:00:00.000Z');
    services.clock.setTimeZone('America/New_York');
    await updateSettings(services, { dailyTime: '02:30' });

    await reconcileReminders(services);
    await reconcileReminders(services);

    expect(services.notifier.calls).toEqual(['cancelNotification', 'scheduleDailyNotification']);
  });
});
