import { listGoals } from '@starwend/core';
import { getDueDates, getTitles } from '@starwend/core/test/draft-builders';
import { buildGoal } from '@starwend/core/test/goal-builders';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { navigateHome, navigateToGoal } from '../../src/lib/navigation';
import { getRowDates, getRowTitles, pickDate } from '../support/goal-form';
import { enterText, flushUpdates, pressButton, renderApp } from '../support/render-app';

const goal = buildGoal({
  checkpoints: [
    { title: 'Run 5 km', dueDate: '2025-02-01', status: 'done' },
    { title: 'Run 10 km', dueDate: '2025-03-01' },
    { title: 'Race day', dueDate: '2025-03-31' },
  ],
});
const entry = {
  checkpointId: goal.checkpoints[1].id,
  text: 'Try the river route',
  createdAt: goal.createdAt,
  photoCount: 1,
};

function openForm(options = {}) {
  return renderApp({ url: `/goals/${goal.id}/edit`, goals: [goal], ...options });
}

describe("editing a goal's dates", () => {
  it('keeps the done checkpoint and shifts the pending ones when the target moves a month', async () => {
    const services = await openForm();

    await pickDate('Target date', 'April 2025', 30);
    await pressButton('Save goal');

    const [storedGoal] = await listGoals(services);
    expect(storedGoal.checkpoints[0]).toEqual(goal.checkpoints[0]);
    expect(getDueDates(storedGoal)).toEqual(['2025-02-01', '2025-03-21', '2025-04-30']);
  });

  it('shows the new dates before anything is stored', async () => {
    const services = await openForm();

    await pickDate('Target date', 'April 2025', 30);

    expect(getRowDates()).toEqual(['Mar 21, 2025', 'Apr 30, 2025']);
    expect(await listGoals(services)).toEqual([goal]);
  });

  it('refuses a range that excludes a done checkpoint, and names it', async () => {
    await openForm();

    await pickDate('Start date', 'February 2025', 2);
    await pressButton('Save goal');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“Run 5 km” is already lit. Choose dates that include Feb 1, 2025.',
    );
  });
});

describe("editing a goal's checkpoints", () => {
  it('says why a done checkpoint cannot be re-dated or removed', async () => {
    await openForm();

    expect(screen.queryByRole('button', { name: /checkpoint 1/i })).toBeNull();
    expect(screen.getByText(/mark it as not done first/)).toBeOnTheScreen();
  });

  it('renames a done checkpoint', async () => {
    const services = await openForm();

    await enterText('Checkpoint 1 title', 'First 5 km');
    await pressButton('Save goal');

    const [storedGoal] = await listGoals(services);
    expect(storedGoal.checkpoints[0]).toEqual({ ...goal.checkpoints[0], title: 'First 5 km' });
  });

  it('counts the entries before removing their checkpoint', async () => {
    await openForm({ entries: [entry, entry] });

    await pressButton('Remove checkpoint 2');

    expect(screen.getByText(/2 journal entries/)).toBeOnTheScreen();
  });

  it('deletes a removed checkpoint and its photo files on save', async () => {
    const services = await openForm({ entries: [entry] });
    await pressButton('Remove checkpoint 2');
    await pressButton('Remove');

    await pressButton('Save goal');

    expect((await listGoals(services)).map(getTitles)).toEqual([['Run 5 km', 'Race day']]);
    expect(services.fileStore.files.size).toBe(0);
  });

  it('generates around done checkpoints and those with entries', async () => {
    await openForm({ entries: [entry] });

    await pressButton('Generate checkpoints');
    await pressButton('Replace');

    expect(getRowTitles()).toEqual(['Run 5 km', 'Run 10 km', goal.title]);
  });

  it('takes in a completion that is made above the open form', async () => {
    await openForm({ settings: { reduceMotion: true } });
    await pressButton('Remove checkpoint 2');
    act(() => navigateToGoal(goal.id, goal.checkpoints[1].id));
    await flushUpdates();

    await pressButton('Illuminate');
    await pressButton('Back');

    expect(getRowTitles()).toEqual(['Run 5 km', 'Run 10 km', 'Race day']);
    expect(getRowDates()).toEqual(['Mar 31, 2025']);
  });
});

describe('a checkpoint that is renamed above the open form', () => {
  beforeEach(async () => {
    await openForm();
    act(() => router.navigate(`/checkpoints/${goal.checkpoints[1].id}/rename`));
    await flushUpdates();
    await enterText('Title', 'River run');
    await pressButton('Save');
  });

  it('has its new title in the form', () => {
    expect(getRowTitles()).toEqual(['Run 5 km', 'River run', 'Race day']);
  });

  it('does not count as an unsaved change', async () => {
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });
});

describe('opening and leaving the edit form', () => {
  async function renameFromGoalScreen(title) {
    await renderApp({ url: `/goals/${goal.id}`, goals: [goal] });
    await pressButton('Edit goal');
    await enterText('Title', title);
  }

  it('returns to the updated goal on save', async () => {
    await renameFromGoalScreen('Run a marathon');

    await pressButton('Save goal');

    expect(screen.getByRole('heading', { name: 'Run a marathon' })).toBeOnTheScreen();
  });

  it('leaves one goal screen in the stack after a save', async () => {
    await renameFromGoalScreen('Run a marathon');
    await pressButton('Save goal');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });

  it('returns to the unchanged goal on "Discard"', async () => {
    await renameFromGoalScreen('Run a marathon');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: goal.title })).toBeOnTheScreen();
  });

  it('asks in view when a screen above the form navigates past it', async () => {
    await renameFromGoalScreen('Run a marathon');
    await pressButton('Paste a list');

    act(() => navigateHome());
    await flushUpdates();
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });

  it('does not edit an archived goal', async () => {
    await openForm({ goals: [{ ...goal, status: 'archived' }] });

    expect(screen.getByRole('heading', { name: 'This goal is archived' })).toBeOnTheScreen();
  });

  it('says that a deleted goal is gone', async () => {
    await openForm({ goals: [] });

    expect(screen.getByRole('heading', { name: "This goal isn't here" })).toBeOnTheScreen();
  });
});
