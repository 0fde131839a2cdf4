import { countStoredData, listGoals } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';
import { screen } from '@testing-library/react-native';

import {
  getScheduledTimes,
  renderWithPermission,
  returnToApp,
  tapNotification,
} from '../support/reminders';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/render-app';
import { createTestServices } from '../support/test-services';

const goal = buildGoal({ remindersEnabled: true });
const GOAL_URL = `/goals/${goal.id}`;

function openGoal(options = {}) {
  return renderWithPermission('granted', { url: GOAL_URL, goals: [goal], ...options });
}

async function completeFirstCheckpoint() {
  await pressButton(/^Run 5 km,/);
  await pressButton('Illuminate');
  await advanceTime(2000);
}

function getScheduledTitles({ notifier }) {
  return [...new Set(notifier.scheduled.map(({ title }) => title))].sort();
}

describe('reminders after a write', () => {
  const settings = { reduceMotion: true };

  it('are cancelled for a completed checkpoint', async () => {
    const services = await openGoal({ settings });

    await completeFirstCheckpoint();

    expect(getScheduledTitles(services)).toEqual(['Race day', 'Run 10 km']);
  });

  it('return when the completion is undone', async () => {
    const services = await openGoal({ settings });
    await completeFirstCheckpoint();

    await pressButton('Undo');

    expect(getScheduledTitles(services)).toEqual(['Race day', 'Run 10 km', 'Run 5 km']);
  });

  it('do not fail the write when the notifier fails', async () => {
    const services = await openGoal({ settings });
    jest.spyOn(services.notifier, 'cancelNotification').mockRejectedValue(new Error('EIO'));

    await completeFirstCheckpoint();

    expect((await listGoals(services))[0].checkpoints[0].status).toBe('done');
    expect(screen.queryByText(/Couldn't/)).not.toBeOnTheScreen();
  });

  it('take the new title of a renamed checkpoint', async () => {
    const services = await openGoal();
    await pressButton('Edit goal');

    await enterText('Checkpoint 1 title', 'Run 6 km');
    await pressButton(/^Save/);

    expect(getScheduledTitles(services)).toEqual(['Race day', 'Run 10 km', 'Run 6 km']);
  });

  it('are all cancelled, the daily one too, when the only goal is archived', async () => {
    const services = await openGoal({ settings: { dailyReminderOn: true } });

    await pressButton('Goal options');
    await pressButton('Archive goal');

    expect(services.notifier.calls).toContain('scheduleDailyNotification');
    expect(services.notifier.scheduled).toEqual([]);
  });

  it('return when the goal is restored', async () => {
    const services = await openGoal({ goals: [{ ...goal, status: 'archived' }] });

    await pressButton('Goal options');
    await pressButton('Restore goal');

    expect(services.notifier.scheduled).toHaveLength(6);
  });

  it('are removed with the checkpoints, entries and photo files of a deleted goal', async () => {
    const entry = { checkpointId: goal.checkpoints[0].id, text: '', createdAt: goal.createdAt };
    const services = await openGoal({ entries: [{ ...entry, photoCount: 3 }] });
    expect(services.notifier.scheduled).toHaveLength(6);

    await pressButton('Goal options');
    await pressButton('Delete goal');
    await pressButton('Delete');

    expect(services.notifier.scheduled).toEqual([]);
    expect(await countStoredData(services)).toMatchObject({ checkpointCount: 0, entryCount: 0 });
    expect(services.fileStore.files.size).toBe(0);
  });
});

describe('reminders after a change of the device', () => {
  it('follow a new time zone when the app is opened', async () => {
    const checkpoints = [{ dueDate: '2025-06-10' }];
    const services = await renderWithPermission('granted', {
      goals: [buildGoal({ remindersEnabled: true, targetDate: '2025-06-10', checkpoints })],
      now: '2025-06-09T20:00:00.000Z',
      timeZone: 'Europe/Berlin',
    });
    expect(getScheduledTimes(services)).toEqual(['2025-06-10T07:00']);

    services.clock.setTimeZone('America/New_York');
    await returnToApp();

    expect(getScheduledTimes(services)).toEqual(['2025-06-10T13:00']);
  });

  it("are scheduled once over two launches after the system's queue is emptied", async () => {
    const services = await openGoal({ url: '/' });
    services.notifier.scheduled = [];

    await restartApp(services);
    await restartApp(services);

    expect(services.notifier.scheduled).toHaveLength(6);
  });
});

describe('a tap on a reminder', () => {
  it('opens its checkpoint', async () => {
    const services = await openGoal({ url: '/settings' });

    await tapNotification(services, goal.checkpoints[1].id);

    expect(screen.getByRole('heading', { name: 'Run 10 km' })).toBeOnTheScreen();
  });

  it('opens its checkpoint from a cold start', async () => {
    const services = await createTestServices({ goals: [goal] });
    services.notifier.tapNotification(goal.checkpoints[1].id);

    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Run 10 km' })).toBeOnTheScreen();
  });

  it('opens the same checkpoint again after its sheet was closed', async () => {
    const services = await openGoal();
    await tapNotification(services, goal.checkpoints[1].id);
    await pressButton('Dismiss');

    await tapNotification(services, goal.checkpoints[1].id);

    expect(screen.getByRole('heading', { name: 'Run 10 km' })).toBeOnTheScreen();
  });

  it.each([
    ['a deleted checkpoint', '00000000-0000-4000-8000-000000000000'],
    ['the daily reminder', null],
  ])('opens the home screen for %s', async (_description, checkpointId) => {
    const services = await openGoal({ url: '/settings' });

    await tapNotification(services, checkpointId);

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });

  it('opens the home screen for the daily reminder from a cold start', async () => {
    const services = await createTestServices({ goals: [goal] });
    services.notifier.tapNotification(null);

    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });
});

describe('the reminder offer', () => {
  const goals = [{ ...goal, remindersEnabled: false }];

  it('follows the first saved goal', async () => {
    await renderApp({ url: '/goals/new' });

    await enterText('Title', 'Learn to sail');
    await pressButton('Save goal');

    expect(screen.getByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
  });

  it("is not needed after the goal form's switch has scheduled the reminders", async () => {
    const services = await renderApp({ url: '/goals/new' });
    await enterText('Title', 'Learn to sail');

    await pressControl('switch', /reminders/i);
    await pressButton('Save goal');

    expect(getScheduledTitles(services)).toContain('Learn to sail');
    expect(screen.queryByRole('button', { name: 'Remind me' })).not.toBeOnTheScreen();
  });

  it('schedules the reminders when it is accepted', async () => {
    const services = await renderApp({ url: GOAL_URL, goals });

    await pressButton('Remind me');

    expect(services.notifier.scheduled).toHaveLength(6);
    expect(screen.getByText('Reminders will arrive at 9:00 AM')).toBeOnTheScreen();
  });

  it('leads to the system settings after the permission is refused', async () => {
    const services = await renderApp({ url: GOAL_URL, goals });
    services.notifier.promptResult = 'denied';

    await pressButton('Remind me');
    await pressButton('Open settings');

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('stays dismissed after a restart', async () => {
    const services = await renderApp({ url: GOAL_URL, goals });

    await pressButton('No thanks');
    await restartApp(services, GOAL_URL);

    expect(screen.queryByRole('button', { name: 'Remind me' })).not.toBeOnTheScreen();
  });
});
