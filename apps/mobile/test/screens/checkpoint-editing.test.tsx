import { buildGoal } from '@starwend/core/test/goal-builders';
import { screen } from '@testing-library/react-native';

import { getStoredGoal, queryButton, renderGoalDetail } from '../support/goal-detail';
import { enterText, pressButton } from '../support/render-app';

const DONE_CHECKPOINT = {
  title: 'Run 5 km',
  dueDate: '2025-02-01',
  completedAt: '2025-02-10T08:30:00.000Z',
};

async function openEditMenu(goal, options) {
  const services = await renderGoalDetail(goal, options);
  await pressButton(/^Run 5 km,/);
  await pressButton('Edit checkpoint');
  return services;
}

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
