import { addDays } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';
import { act, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { navigateToGoal } from '../../src/lib/navigation';
import { getStoredGoal, queryButton, renderGoalDetail } from '../support/goal-detail';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
} from '../support/render-app';

const DONE_CHECKPOINT = {
  title: 'Run 5 km',
  dueDate: '2025-02-01',
  completedAt: '2025-02-10T08:30:00.000Z',
};

function getLabels(elements) {
  return elements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

async function openEditMenu(goal, options) {
  const services = await renderGoalDetail(goal, options);
  await pressButton(/^Run 5 km,/);
  await pressButton('Edit checkpoint');
  return services;
}

describe('the checkpoint list', () => {
  it('has a button for each checkpoint with its title, date and state', async () => {
    const checkpoints = [
      DONE_CHECKPOINT,
      { title: 'Run 10 km', dueDate: '2025-03-01' },
      { title: 'Race day', dueDate: '2025-03-31' },
    ];

    await renderGoalDetail(buildGoal({ checkpoints }), { now: '2025-03-05T12:00:00.000Z' });

    expect(getLabels(screen.getAllByRole('button', { name: /, due / }))).toEqual([
      'Run 5 km, due Saturday, February 1, lit Feb 10',
      'Run 10 km, due Saturday, March 1, overdue',
      'Race day, due Monday, March 31, not lit',
    ]);
  });

  it('puts the Today line between the checkpoints that it separates', async () => {
    await renderGoalDetail(buildGoal(), { now: '2025-02-15T12:00:00.000Z' });

    const labels = getLabels(screen.getAllByLabelText(/, due |^Today,/));

    expect(labels.indexOf('Today, Saturday, February 15')).toBe(1);
  });

  it('does not show a checkpoint as overdue on its local due date', async () => {
    const options = { now: '2025-03-02T04:00:00.000Z', timeZone: 'America/Los_Angeles' };

    await renderGoalDetail(buildGoal(), options);

    expect(queryButton('Run 10 km, due Saturday, March 1, not lit')).toBeOnTheScreen();
  });

  it('shows a checkpoint as overdue once midnight passes', async () => {
    const services = await renderGoalDetail(buildGoal(), { now: '2025-02-01T23:59:59.000Z' });

    services.clock.setNow('2025-02-02T00:00:00.000Z');
    await advanceTime(1000);

    expect(queryButton('Run 5 km, due Saturday, February 1, overdue')).toBeOnTheScreen();
  });

  it('opens at the next pending checkpoint of 60', async () => {
    const checkpoints = Array.from({ length: 60 }, (_, index) => ({
      dueDate: addDays('2025-01-02', index),
      status: index < 50 ? 'done' : 'pending',
    }));

    await renderGoalDetail(buildGoal({ checkpoints }));

    expect(await screen.findByRole('button', { name: /^Checkpoint 51,/ })).toBeOnTheScreen();
  });

  it('marks a checkpoint that has journal entries', async () => {
    const goal = buildGoal();
    const entry = { checkpointId: goal.checkpoints[1].id, text: 'Hi', createdAt: goal.createdAt };

    await renderGoalDetail(goal, { entries: [entry, entry] });

    expect(queryButton(/^Run 10 km,.* 2 entries$/)).toBeOnTheScreen();
  });

  it('lets a row grow to fit an 80-character title at any font scale', async () => {
    const title = 'a'.repeat(80);

    await renderGoalDetail(buildGoal({ checkpoints: [{ title }] }));

    expect(screen.getByText(title)).not.toHaveProp('numberOfLines');
    expect(queryButton(/^a+,/)).toHaveStyle({ minHeight: 72, height: undefined });
  });

  it('keeps the completion button reachable by scrolling under an 80-character title', async () => {
    await renderGoalDetail(buildGoal({ checkpoints: [{ title: 'a'.repeat(80) }] }));

    await pressButton(/^a+,/);

    const sheetScrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
    expect(within(sheetScrollView).getByRole('button', { name: 'Illuminate' })).toBeOnTheScreen();
  });
});

describe('the checkpointId param', () => {
  it("opens the screen with that checkpoint's sheet up", async () => {
    const goal = buildGoal();
    const url = `/goals/${goal.id}?checkpointId=${goal.checkpoints[1].id}`;

    await renderApp({ url, goals: [goal] });

    expect(screen.getByText('Checkpoint 2 of 3')).toBeOnTheScreen();
  });

  it('replaces the open sheet when it changes', async () => {
    const goal = buildGoal();
    await renderGoalDetail(goal);
    await pressButton(/^Run 5 km,/);

    act(() => navigateToGoal(goal.id, goal.checkpoints[2].id));
    await flushUpdates();

    expect(screen.getByText('Checkpoint 3 of 3')).toBeOnTheScreen();
  });

  it('opens a dismissed sheet again', async () => {
    const goal = buildGoal();
    await renderGoalDetail(goal);
    await pressButton(/^Run 5 km,/);
    await pressButton('Dismiss');

    act(() => navigateToGoal(goal.id, goal.checkpoints[0].id));
    await flushUpdates();

    expect(screen.getByText('Checkpoint 1 of 3')).toBeOnTheScreen();
  });

  it('shows the goal if no checkpoint has that ID', async () => {
    const goal = buildGoal();

    await renderApp({ url: `/goals/${goal.id}?checkpointId=unknown`, goals: [goal] });

    expect(screen.getByRole('heading', { name: goal.title })).toBeOnTheScreen();
  });
});

describe('renaming a checkpoint', () => {
  async function enterNewTitle(title) {
    const services = await openEditMenu(buildGoal());
    await pressButton('Rename');
    await enterText('Title', title);
    return services;
  }

  it('returns to the sheet with the new title', async () => {
    await enterNewTitle('Park run');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Park run' })).toBeOnTheScreen();
  });

  it.each([
    [' ', 'Give it a title.'],
    ['a'.repeat(81), 'Keep it to 80 characters or fewer.'],
  ])('refuses an invalid title with a message (%#)', async (title, expectedMessage) => {
    await enterNewTitle(title);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the typed title if the write fails', async () => {
    const services = await enterNewTitle('Park run');
    services.connection.setFailureCondition((sql) => sql.startsWith('insert'));

    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Park run');
  });

  it('asks before discarding a typed title', async () => {
    await enterNewTitle('Park run');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard the new title?' })).toBeOnTheScreen();
  });
});

describe("changing a checkpoint's date", () => {
  const now = '2025-02-12T12:00:00.000Z';

  it('moves the due date of a pending checkpoint', async () => {
    const services = await openEditMenu(buildGoal());

    await pressButton('Change due date');
    await pressButton('Friday, February 14, 2025');

    expect((await getStoredGoal(services)).checkpoints[0].dueDate).toBe('2025-02-14');
  });

  it('corrects the completion date of a done checkpoint', async () => {
    const services = await openEditMenu(buildGoal({ checkpoints: [DONE_CHECKPOINT] }), { now });

    await pressButton('Change the day you did it');
    await pressButton('Monday, February 3, 2025');

    expect((await getStoredGoal(services)).checkpoints).toMatchObject([
      { dueDate: '2025-02-01', completedAt: '2025-02-03T08:30:00.000Z' },
    ]);
  });

  it('offers no completion date after today', async () => {
    await openEditMenu(buildGoal({ checkpoints: [DONE_CHECKPOINT] }), { now });

    await pressButton('Change the day you did it');

    expect(queryButton('Thursday, February 13, 2025')).toBeDisabled();
  });
});
