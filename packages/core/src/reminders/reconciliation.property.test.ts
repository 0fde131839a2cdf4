import fc from 'fast-check';
import { expect, it } from 'vitest';

import { setGoalReminders } from './goal-reminders';
import { reconcileReminders } from './reconciliation';
import { seedGoal } from '../../test/goal-builders';
import { createReminderServices } from '../../test/reminder-services';
import {
  completeCheckpoint,
  renameCheckpoint,
  revertCheckpointCompletion,
  setCheckpointDueDate,
} from '../checkpoints';
import { addDays } from '../dates';
import { archiveGoal, deleteGoal, listGoals, restoreGoal } from '../goals';
import { loadSettings, updateSettings } from '../settings';

const DAY_MS = 86_400_000;

/** Zones without daylight saving time, so that the expected times need no time zone library. */
const UTC_OFFSETS = { UTC: 'Z', 'Asia/Tokyo': '+09:00', 'Pacific/Honolulu': '-10:00' };

/** `value` is an arbitrary integer from 0 to 89. */
const EDITS = {
  complete: (services, checkpoint) => completeCheckpoint(services, checkpoint),
  revert: (services, checkpoint) => revertCheckpointCompletion(services, checkpoint),
  rename: (services, checkpoint, value) =>
    renameCheckpoint(services, { ...checkpoint, title: `Title ${value}` }),
  setDueDate: (services, checkpoint, value) =>
    checkpoint.status === 'pending' &&
    setCheckpointDueDate(services, { ...checkpoint, dueDate: addDays('2025-01-01', value) }),
  archive: (services, { goalId }) => archiveGoal(services, goalId),
  replaceGoal: async (services, { goalId }) => {
    await deleteGoal(services, goalId);
    await seedGoal(services, { remindersEnabled: true });
  },
  setGoalReminders: (services, { goalId }, value) =>
    setGoalReminders(services, { goalId, isOn: value > 30 }),
  setDailyReminder: (services, _checkpoint, value) =>
    updateSettings(services, { dailyReminderOn: value > 30, dailyTime: `20:0${value % 10}` }),
  setReminderTime: (services, _checkpoint, value) =>
    updateSettings(services, { checkpointReminderTime: `0${value % 10}:30` }),
  setTimeZone: ({ clock }, _checkpoint, value) =>
    clock.setTimeZone(Object.keys(UTC_OFFSETS)[value % 3]),
  advanceTime: ({ clock, notifier }, _checkpoint, value) => {
    clock.setNow(new Date(clock.getNow().getTime() + (value * DAY_MS) / 5).toISOString());
    notifier.fireDueNotifications(clock);
  },
};

async function listExpectedReminders(services) {
  const { checkpointReminderTime, dailyReminderOn, dailyTime } = await loadSettings(services);
  const activeGoals = (await listGoals(services)).filter(({ status }) => status === 'active');
  const offset = UTC_OFFSETS[services.clock.getTimeZone()];

  const reminders = activeGoals
    .flatMap(({ remindersEnabled, checkpoints }) => (remindersEnabled ? checkpoints : []))
    .filter(({ status }) => status === 'pending')
    .flatMap(({ id, title, dueDate }) => {
      const dueMs = Date.parse(`${dueDate}T${checkpointReminderTime}${offset}`);
      return [new Date(dueMs - DAY_MS), new Date(dueMs)]
        .filter((fireAt) => fireAt > services.clock.getNow())
        .map((fireAt) => `${fireAt.toISOString()} ${id} ${title}`);
    });
  return dailyReminderOn && activeGoals.length > 0 ? [...reminders, dailyTime] : reminders;
}

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  goalIndex: fc.nat(1),
  checkpointIndex: fc.nat(2),
  value: fc.nat(89),
});

it('keeps the queue equal to the expected reminders after any edits', async () => {
  const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 10 }), async (edits) => {
    const services = await createReminderServices();
    await seedGoal(services, { remindersEnabled: true });
    await seedGoal(services, { remindersEnabled: true });

    for (const { name, goalIndex, checkpointIndex, value } of edits) {
      const goal = (await listGoals(services))[goalIndex];
      if (goal.status === 'archived') await restoreGoal(services, goal.id);
      else await EDITS[name](services, goal.checkpoints[checkpointIndex], value);
      await reconcileReminders(services);

      const queue = services.notifier.scheduled.map(
        (item) => item.dailyTime ?? `${item.fireAt} ${item.checkpointId} ${item.title}`,
      );
      expect(queue.sort()).toEqual((await listExpectedReminders(services)).sort());
    }
  });

  await fc.assert(property, { seed: 5, numRuns: 40 });
}, 60_000);
