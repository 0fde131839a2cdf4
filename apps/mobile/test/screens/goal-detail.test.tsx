import { addDays } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { PathCanvas } from '../../src/components/goal-detail/PathCanvas';
import { navigateToEntryEditor, navigateToGoal } from '../../src/lib/navigation';
import { queryButton, renderGoalDetail } from '../support/goal-detail';
import { advanceTime, flushUpdates, pressButton, renderApp } from '../support/render-app';

const listMeasurements = jest.requireMock(
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
);

const DONE_CHECKPOINT = {
  title: 'Run 5 km',
  dueDate: '2025-02-01',
  completedAt: '2025-02-10T08:30:00.000Z',
};

function getLabels(elements) {
  return elements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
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

  it('moves the markers with their rows when the header grows', async () => {
    await renderGoalDetail(buildGoal());
    const getStartMarkerY = () => screen.UNSAFE_getByType(PathCanvas.type).props.markerYs[0];
    const previousY = getStartMarkerY();
    const measureRows = jest.spyOn(listMeasurements, 'measureFirstChildLayout');
    measureRows.mockReturnValue({ x: 0, y: 40, width: 390, height: 844 });

    fireEvent(screen.getByText('Want a gentle nudge?'), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
    });
    measureRows.mockRestore();

    expect(getStartMarkerY()).toBe(previousY + 40);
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

  it('is not cleared on a later screen when the sheet closes', async () => {
    const goal = buildGoal();
    const checkpointId = goal.checkpoints[0].id;
    await renderGoalDetail(goal);
    await pressButton(/^Run 5 km,/);
    const dismissButton = queryButton('Dismiss');
    act(() => navigateToEntryEditor(checkpointId));
    await flushUpdates();

    fireEvent.press(dismissButton);
    await flushUpdates();

    expect(screen).toHaveSearchParams({ checkpointId });
  });

  it('shows the goal if no checkpoint has that ID', async () => {
    const goal = buildGoal();

    await renderApp({ url: `/goals/${goal.id}?checkpointId=unknown`, goals: [goal] });

    expect(screen.getByRole('heading', { name: goal.title })).toBeOnTheScreen();
  });
});
