import assert from 'node:assert/strict';

import type { FaultyServices } from './faulty-services';
import type { StoredState } from './model';
import { computeCheckpointReminders, countDaysBetween, type Goal } from '../../src';

function assertWithin<Value>(name: string, value: Value, min: Value, max: Value): void {
  if (value >= min && value <= max) return;
  assert.fail(`${name} (${String(value)}) must be from ${String(min)} to ${String(max)}`);
}

function assertUnique(name: string, values: number[]): void {
  assert.equal(new Set(values).size, values.length, `${name} repeats in ${values.join()}`);
}

function assertSameItems(actual: unknown[], expected: unknown[]): void {
  const serializeItems = (items: unknown[]) => items.map((item) => JSON.stringify(item)).sort();
  assert.deepEqual(serializeItems(actual), serializeItems(expected));
}

function assertGoalInvariants({ startDate, targetDate, status, checkpoints }: Goal): void {
  assertWithin('spanDays', countDaysBetween(startDate, targetDate), 1, 1000);
  assertWithin('checkpoints.length', checkpoints.length, 1, 60);
  for (const { dueDate } of checkpoints) assertWithin('dueDate', dueDate, startDate, targetDate);

  const indexes = checkpoints.map(({ index }) => index);
  assertUnique('index', indexes);

  const isEveryCheckpointDone = checkpoints.every(({ completedAt }) => completedAt !== null);
  if (status !== 'archived') assert.equal(status, isEveryCheckpointDone ? 'completed' : 'active');
}

/** The rules that hold after every operation, whether it succeeded or not. */
export function assertInvariants(state: StoredState): void {
  state.goals.forEach(assertGoalInvariants);

  const sortOrders = state.goals.map(({ sortOrder }) => sortOrder);
  assertUnique('sortOrder', sortOrders);

  for (const { id, text } of state.entries) {
    const photoCount = state.photos.filter(({ entryId }) => entryId === id).length;
    assertWithin('photoCount', photoCount, text === '' ? 1 : 0, 3);
  }
  assert.equal(state.settings.cloudAiConsent, state.settings.consentAt !== null);
}

/** A checkpoint that stays done keeps its `dueDate`, `completedAt` and `index`. */
export function assertHistoryUnchanged(state: StoredState, previousState: StoredState): void {
  const listDoneCheckpoints = ({ goals }: StoredState) =>
    goals.flatMap(({ checkpoints }) => checkpoints.filter(({ status }) => status === 'done'));
  const previousById = new Map(listDoneCheckpoints(previousState).map((done) => [done.id, done]));

  for (const checkpoint of listDoneCheckpoints(state)) {
    const previous = previousById.get(checkpoint.id);
    if (previous) assert.deepEqual(checkpoint, { ...previous, title: checkpoint.title });
  }
}

export function assertFilesMatchRows({ fileStore }: FaultyServices, state: StoredState): void {
  const referencedPaths = new Set([
    ...state.photos.map(({ localUri }) => localUri),
    ...state.drafts.flatMap(({ photoPaths }) => photoPaths),
  ]);
  assertSameItems([...fileStore.files.keys()], [...referencedPaths]);
}

/** The system's queue equals both the expected reminders and the reminder rows. */
export function assertRemindersMatch({ clock, notifier }: FaultyServices, state: StoredState) {
  const { goals, settings, reminders } = state;
  const expectedReminders = computeCheckpointReminders({
    goals,
    reminderTime: settings.checkpointReminderTime,
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
  });
  const isDailyExpected =
    settings.dailyReminderOn && goals.some(({ status }) => status === 'active');

  assertSameItems(
    notifier.scheduled
      .filter(({ dailyTime }) => !dailyTime)
      .map((item) => [item.fireAt, item.checkpointId, item.title, item.body]),
    expectedReminders.map((item) => [item.fireAt, item.checkpointId, item.title, item.body]),
  );
  assertSameItems(
    notifier.scheduled.flatMap(({ dailyTime }) => dailyTime ?? []),
    isDailyExpected ? [settings.dailyTime] : [],
  );
  assertSameItems(
    reminders.map(({ osNotificationId, checkpointId }) => [osNotificationId, checkpointId]),
    notifier.scheduled.map(({ id, checkpointId }) => [id, checkpointId]),
  );
}
