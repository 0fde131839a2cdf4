import { addDays, countStoredData } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';
import { screen } from '@testing-library/react-native';

import { getStoredGoal, queryButton, renderGoalDetail } from '../support/goal-detail';
import { pressButton, pressControl, renderApp, setAppState } from '../support/render-app';

async function chooseMenuItem(name) {
  await pressButton('Goal options');
  await pressButton(name);
}

async function grantNotifications({ notifier }) {
  notifier.permissionStatus = 'granted';
  await setAppState('active');
}

describe('the goal menu', () => {
  it('opens a copy of the goal in the form', async () => {
    await renderGoalDetail(buildGoal());

    await chooseMenuItem('Duplicate goal');

    expect(screen.getByLabelText('Checkpoint 2 title')).toHaveDisplayValue('Run 10 km');
  });

  it('shares a calendar file', async () => {
    const { externalFiles } = await renderGoalDetail(buildGoal());

    await chooseMenuItem('Add to calendar');

    expect([...externalFiles.sharedCalendarFiles.keys()]).toEqual(['Run a half marathon.ics']);
  });
});

describe('archiving a goal', () => {
  it('stores the archived status', async () => {
    const services = await renderGoalDetail(buildGoal());

    await chooseMenuItem('Archive goal');

    expect((await getStoredGoal(services)).status).toBe('archived');
  });

  it('hides the actions that change the goal', async () => {
    await renderGoalDetail(buildGoal(), { now: '2025-02-11T12:00:00.000Z' });

    await chooseMenuItem('Archive goal');

    expect(queryButton(/^(Edit goal|Pick up from today)$/)).toBeNull();
  });

  it.each(['pending', 'done'])('makes the sheet of a %s checkpoint read-only', async (status) => {
    await renderGoalDetail(buildGoal({ status: 'archived', checkpoints: [{ status }] }));

    await pressButton(/^Checkpoint 1,/);

    expect(screen.getByRole('button')).toHaveAccessibleName('Dismiss');
  });

  it('ends when the goal is restored', async () => {
    const services = await renderGoalDetail(buildGoal({ status: 'archived' }));

    await pressButton('Restore goal');

    expect((await getStoredGoal(services)).status).toBe('active');
  });
});

describe('deleting a goal', () => {
  async function openConfirmation() {
    const goal = buildGoal({ remindersEnabled: true });
    const entries = [2, 1].map((photoCount, index) => ({
      checkpointId: goal.checkpoints[index].id,
      text: 'Note',
      createdAt: goal.createdAt,
      photoCount,
    }));
    const services = await renderGoalDetail(goal, { entries });
    await chooseMenuItem('Delete goal');
    return services;
  }

  it('counts what will be lost', async () => {
    await openConfirmation();

    expect(screen.getByText(/3 checkpoints, 2 journal entries and 3 photos/)).toBeOnTheScreen();
  });

  it('removes its rows and photo files', async () => {
    const services = await openConfirmation();

    await pressButton('Delete');

    expect(await countStoredData(services)).toEqual({
      goalCount: 0,
      checkpointCount: 0,
      entryCount: 0,
      photoCount: 0,
    });
    expect(services.fileStore.files.size).toBe(0);
  });

  it('cancels its pending notifications', async () => {
    const services = await openConfirmation();
    await grantNotifications(services);
    expect(services.notifier.scheduled).toHaveLength(6);

    await pressButton('Delete');

    expect(services.notifier.scheduled).toEqual([]);
  });

  it('returns to a home screen without the goal', async () => {
    await openConfirmation();

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Plant your first goal' })).toBeOnTheScreen();
  });

  it('keeps the goal on Cancel', async () => {
    const services = await openConfirmation();

    await pressButton('Cancel');

    expect(await getStoredGoal(services)).toBeDefined();
  });

  it('shows an error if the write fails', async () => {
    const services = await openConfirmation();
    services.connection.setFailureCondition((sql) => sql.startsWith('delete'));

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't delete this goal/);
  });

  it('shows the not-found state for a link to a goal that is gone', async () => {
    await renderApp({ url: `/goals/${buildGoal().id}` });

    expect(screen.getByRole('heading', { name: "This goal isn't here" })).toBeOnTheScreen();
  });
});

describe('rescheduling a goal', () => {
  async function openRescheduleSheet(goal = buildGoal(), today = '2025-02-11') {
    const services = await renderGoalDetail(goal, { now: `${today}T12:00:00.000Z` });
    await pressButton('Pick up from today');
    return services;
  }

  async function getStoredDates(services) {
    const { checkpoints, targetDate } = await getStoredGoal(services);
    return { dueDates: checkpoints.map(({ dueDate }) => dueDate), targetDate };
  }

  it('is not offered while nothing is overdue', async () => {
    await renderGoalDetail(buildGoal());

    expect(queryButton('Pick up from today')).toBeNull();
  });

  it('previews the old and the new dates', async () => {
    await openRescheduleSheet();

    expect(screen.getByLabelText('Run 10 km, from Mar 1 to Mar 18')).toBeOnTheScreen();
  });

  it('keeps the pace by default', async () => {
    const services = await openRescheduleSheet();

    await pressButton('Update plan');

    expect(await getStoredDates(services)).toEqual({
      dueDates: ['2025-02-18', '2025-03-18', '2025-04-17'],
      targetDate: '2025-04-17',
    });
  });

  it('keeps the target date if that is chosen', async () => {
    const services = await openRescheduleSheet();

    await pressControl('radio', /^Keep my target date/);
    await pressButton('Update plan');

    expect(await getStoredDates(services)).toEqual({
      dueDates: ['2025-02-12', '2025-03-07', '2025-03-31'],
      targetDate: '2025-03-31',
    });
  });

  it('restores the dates with Undo', async () => {
    const services = await openRescheduleSheet();
    const originalDates = await getStoredDates(services);
    await pressButton('Update plan');

    await pressButton('Undo');

    expect(await getStoredDates(services)).toEqual(originalDates);
  });

  it('moves the reminders', async () => {
    const goal = buildGoal({ remindersEnabled: true, checkpoints: [{ dueDate: '2025-02-01' }] });
    const services = await openRescheduleSheet(goal);
    await grantNotifications(services);

    await pressButton('Update plan');

    expect(services.notifier.scheduled).toMatchObject([
      { fireAt: '2025-02-17T09:00:00.000Z' },
      { fireAt: '2025-02-18T09:00:00.000Z' },
    ]);
  });

  it('says why a target that has passed cannot be kept', async () => {
    await openRescheduleSheet(buildGoal(), '2025-04-02');

    expect(screen.getByRole('radio', { name: /Needs a target date after today/ })).toBeDisabled();
  });

  it('offers a copy of the goal if neither strategy is available', async () => {
    await openRescheduleSheet(buildGoal({ startDate: addDays('2025-03-31', -1000) }), '2025-04-02');

    await pressButton('Start a fresh copy');

    expect(screen).toHavePathname('/goals/new');
  });
});
