import { listEntryReferences, listGoals } from '@starwend/core';
import { getDueDates } from '@starwend/core/test/draft-builders';
import { buildGoal } from '@starwend/core/test/goal-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getRowDates, getRowTitles, pickDate } from '../support/goal-form';
import { enterText, flushUpdates, pressButton, renderApp } from '../support/render-app';

const TEMPLATE_TITLE = 'Run your first 5K';
const TEMPLATE_LABEL = 'Run your first 5K, 9 weeks, 9 steps';

async function chooseTemplate(label = TEMPLATE_LABEL) {
  await pressButton('Start from a template');
  await pressButton(label);
}

describe('templates from the empty home screen', () => {
  it('saves a plan from today in three taps', async () => {
    const services = await renderApp();

    await pressButton('Start from a template');
    await pressButton(TEMPLATE_LABEL);
    await pressButton('Save goal');

    expect(await listGoals(services)).toMatchObject([
      { title: TEMPLATE_TITLE, startDate: '2025-01-01', targetDate: '2025-03-05' },
    ]);
  });

  it('goes back from the saved goal to the home screen', async () => {
    await renderApp();
    await chooseTemplate();
    await pressButton('Save goal');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });

  it('returns from an unchanged template to the gallery without asking', async () => {
    await renderApp();
    await chooseTemplate();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Templates' })).toBeOnTheScreen();
  });

  it('rescales the plan when the target moves', async () => {
    await renderApp({ url: '/goals/new?templateId=first-5k' });

    await pickDate('Target date', 'May 2025', 7);

    expect(getRowDates().slice(0, 2)).toEqual(['Jan 15, 2025', 'Jan 29, 2025']);
  });

  it('says that an unknown template is not there', async () => {
    await renderApp({ url: '/goals/new?templateId=unknown' });

    expect(screen.getByRole('heading', { name: "This template isn't here" })).toBeOnTheScreen();
  });
});

describe('templates from the goal form', () => {
  beforeEach(() => renderApp({ url: '/goals/new' }));

  it('fills the open form', async () => {
    await chooseTemplate();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(TEMPLATE_TITLE);
    expect(getRowTitles()).toHaveLength(9);
  });

  it('goes back once after a double tap', async () => {
    await pressButton('Start from a template');
    const card = screen.getByRole('button', { name: TEMPLATE_LABEL });

    act(() => {
      fireEvent.press(card);
      fireEvent.press(card);
    });
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
  });

  it('replaces one template with another without asking', async () => {
    await chooseTemplate();

    await chooseTemplate(/^Draft a novel,/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft a novel');
  });

  it('asks before replacing a typed title', async () => {
    await enterText('Title', 'Learn to swim');

    await chooseTemplate();

    expect(screen.getByRole('heading', { name: 'Replace what you wrote?' })).toBeOnTheScreen();
  });
});

describe('duplicating a goal', () => {
  const goal = buildGoal({
    status: 'archived',
    checkpoints: [{ dueDate: '2025-01-11', status: 'done' }, { dueDate: '2025-01-21' }],
  });

  async function duplicateGoal() {
    const services = await renderApp({
      url: `/goals/${goal.id}`,
      now: '2025-06-01T12:00:00.000Z',
      goals: [goal],
      entries: [
        { checkpointId: goal.checkpoints[0].id, text: 'Felt good', createdAt: goal.createdAt },
      ],
    });
    await pressButton('Goal options');
    await pressButton('Duplicate goal');
    await pressButton('Save goal');
    const [original, copy] = await listGoals(services);
    return { services, original, copy };
  }

  it('starts the copy today', async () => {
    const { copy } = await duplicateGoal();

    expect(getDueDates(copy)).toEqual(['2025-06-11', '2025-06-21']);
  });

  it('copies no history', async () => {
    const { services, copy } = await duplicateGoal();

    expect(copy).toMatchObject({
      status: 'active',
      checkpoints: [{ status: 'pending' }, { status: 'pending' }],
    });
    expect(await listEntryReferences(services, copy.id)).toEqual([]);
  });

  it('leaves the original unchanged', async () => {
    const { original } = await duplicateGoal();

    expect(original).toEqual(goal);
  });
});
