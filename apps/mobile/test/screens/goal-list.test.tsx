import { buildGoal } from '@starwend/core/test/goal-builders';
import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const completedGoal = buildGoal({
  title: 'Learn to sail',
  status: 'completed',
  checkpoints: [{ completedAt: '2024-12-20T09:00:00.000Z' }],
});
const archivedGoal = buildGoal({ title: 'Learn to knit', status: 'archived' });

const getCard = (title) => screen.getByRole('button', { name: new RegExp(`^${title},`) });

describe('goal cards', () => {
  it.each([
    ['On track, 0 of 3 lit, next: Run 5 km, Feb 1', '2025-01-10'],
    ['2 overdue, 0 of 3 lit, next: Run 5 km, Feb 1', '2025-03-02'],
    ['Starts Jan 1, 0 of 3 lit, next: Run 5 km, Feb 1', '2024-12-20'],
  ])('reads "%s" on %s', async (description, today) => {
    await renderApp({ goals: [buildGoal({ title: 'A' })], now: `${today}T12:00:00.000Z` });

    expect(getCard('A')).toHaveAccessibleName(`A, ${description}`);
  });

  it('reads "Ahead" when a future checkpoint is done', async () => {
    await renderApp({ goals: [buildGoal({ title: 'A', checkpoints: [{ status: 'done' }, {}] })] });

    expect(getCard('A')).toHaveAccessibleName(/^A, Ahead, 1 of 2 lit/);
  });

  it('opens its goal', async () => {
    await renderApp({
      goals: [buildGoal({ title: 'A' }), buildGoal({ title: 'B', sortOrder: 1 })],
    });

    await pressButton(/^B,/);

    expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
  });
});

describe('segments', () => {
  it.each([
    ['Active 1', /^Run a half marathon, On track/],
    ['Completed 1', 'Learn to sail, completed Dec 20, 1 star'],
    ['Archived 1', /^Learn to knit, Archived/],
  ])('lists only its own goal under %s', async (tabName, expectedName) => {
    await renderApp({ goals: [buildGoal(), completedGoal, archivedGoal] });

    await pressControl('tab', tabName);

    expect(screen.getByRole('button', { name: /^(Run|Learn) [a-z ]+,/ })).toHaveAccessibleName(
      expectedName,
    );
  });

  it.each([
    ['Completed', 'No constellations yet', buildGoal()],
    ['Archived', 'Nothing set aside', buildGoal()],
    ['Active', 'Every star is lit', completedGoal],
    ['Active', 'A clear sky', archivedGoal],
  ])('gives an empty %s segment the heading "%s"', async (tabName, heading, goal) => {
    await renderApp({ goals: [goal] });

    await pressControl('tab', tabName);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  it('shows the goals when a retry succeeds', async () => {
    const services = await createTestServices({ goals: [buildGoal({ title: 'A' })] });
    services.connection.setFailureCondition((sql) => sql.startsWith('select'));
    await launchApp(services);
    services.connection.setFailureCondition(null);

    await pressButton('Try again');

    expect(getCard('A')).toBeOnTheScreen();
  });
});
