import { buildGoal } from '@starwend/core/test/goal-builders';
import { screen } from '@testing-library/react-native';

import {
  finishAnimation,
  getStoredGoal,
  renderGoalDetail,
  startCompletion,
} from '../support/goal-detail';
import { pressButton } from '../support/render-app';

describe('completing the last pending checkpoint', () => {
  async function completeGoal({ hasMotion = false } = {}) {
    const goal = buildGoal({ checkpoints: [{ status: 'done' }, {}] });
    const settings = { reduceMotion: !hasMotion };
    const services = await renderGoalDetail(goal, { now: '2025-01-31T12:00:00.000Z', settings });
    await startCompletion(/^Checkpoint 2,/);
    if (hasMotion) await finishAnimation();
    return services;
  }

  it('shows the summary after the animation', async () => {
    await completeGoal({ hasMotion: true });

    expect(screen.getByText('Constellation complete')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 stars lit')).toBeOnTheScreen();
    expect(screen.getByLabelText('30 days')).toBeOnTheScreen();
  });

  it('returns to the active goal with Undo', async () => {
    await completeGoal();

    await pressButton('Undo');

    expect(screen.getByText('1 of 2 lit · 59 days left')).toBeOnTheScreen();
  });

  it('keeps Undo working on the home screen', async () => {
    const services = await completeGoal();
    await pressButton('Back to your sky');

    await pressButton('Undo');

    expect((await getStoredGoal(services)).status).toBe('active');
  });

  it('opens the entry editor from the summary', async () => {
    await completeGoal();

    await pressButton('Write about it');

    expect(screen).toHavePathname('/journal/editor');
  });

  it('opens a closed summary again', async () => {
    await completeGoal();
    await pressButton('Close');

    await pressButton('View constellation');

    expect(screen.getByText('Constellation complete')).toBeOnTheScreen();
  });
});
