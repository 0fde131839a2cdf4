import { listGoals } from '@starwend/core';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getRowDates, getRowTitles } from '../support/goal-form';
import { FAILURE_MESSAGE, openPlanner } from '../support/planner';
import { enterText, flushUpdates, pressButton, renderApp } from '../support/render-app';

const PROPOSED_TITLES = [
  'Sketch the whole route',
  'Take the first small step',
  'Learn Clair de Lune',
];

async function openProposal(options) {
  const services = await openPlanner({ isLocalPlannerSupported: true, ...options });
  await pressButton('On-device');
  return services;
}

async function editFirstTitle(title) {
  await openProposal();
  await pressButton('Edit');
  await enterText('Checkpoint 1 title', title);
}

describe('the choice of planner', () => {
  it('omits On-device where the phone does not support it', async () => {
    await openPlanner();

    expect(screen.getByRole('heading', { name: 'Get a first draft' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'On-device' })).toBeNull();
  });

  it('checks on-device support again on each visit', async () => {
    const services = await openPlanner();
    await pressButton('Close');

    services.localPlanner.isSupported = true;
    await pressButton('Plan with AI');

    expect(screen.getByRole('button', { name: 'On-device' })).toBeOnTheScreen();
  });

  it('shows Cloud as unavailable in a build without a server', async () => {
    await openPlanner();

    expect(screen.getByText('Cloud is unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cloud' })).toBeNull();
  });

  it('offers the generator if there is no planner', async () => {
    await openPlanner();

    await pressButton('Generate checkpoints');

    expect(getRowTitles()).toHaveLength(3);
  });

  it('can be changed after a failure', async () => {
    const services = await openPlanner({
      isLocalPlannerSupported: true,
      apiUrl: 'https://planner.invalid',
    });
    services.networkStatus.isOnline.mockResolvedValue(false);
    await pressButton('Cloud');

    await pressButton('Choose another planner');
    await pressButton('On-device');

    expect(screen.getByRole('button', { name: 'Accept all' })).toBeOnTheScreen();
  });

  it('is not offered to a link while the goal has no title', async () => {
    await renderApp({ url: '/goals/new' });

    act(() => router.navigate('/draft/plan'));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Describe your goal first' })).toBeOnTheScreen();
  });
});

describe('a proposal', () => {
  it('lists each checkpoint with its date', async () => {
    await openProposal();

    expect(screen.getAllByRole('listitem').map(({ props }) => props['aria-label'])).toEqual([
      'Sketch the whole route, due Feb 1, 2025',
      'Take the first small step, due Mar 1, 2025',
      'Learn Clair de Lune, due Mar 31, 2025',
    ]);
  });

  it('covers only the remaining time of a goal that is underway', async () => {
    await openProposal({ now: '2025-02-10T12:00:00.000Z' });

    await pressButton('Accept all');

    expect(getRowDates()).toEqual(['Mar 10, 2025', 'Mar 31, 2025']);
  });

  it('is replaced by the failure message if the on-device model fails', async () => {
    const services = await openPlanner({ isLocalPlannerSupported: true });
    jest.spyOn(services.localPlanner, 'generatePlan').mockRejectedValue(new Error('Refused'));

    await pressButton('On-device');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('fills the form on Accept all', async () => {
    await openProposal();

    await pressButton('Accept all');

    expect(getRowTitles()).toEqual(PROPOSED_TITLES);
  });

  it('is not stored before Save', async () => {
    const services = await openProposal();
    const expectedGoals = await listGoals(services);

    await pressButton('Accept all');

    expect(await listGoals(services)).toEqual(expectedGoals);
  });

  it('replaces typed titles after a confirmation and keeps done checkpoints', async () => {
    const checkpoints = [
      { title: 'Buy the score', dueDate: '2025-01-01', status: 'done' },
      { title: 'Recital' },
    ];
    await openProposal({ goal: { checkpoints } });

    await pressButton('Accept all');
    await pressButton('Replace');

    expect(getRowTitles()).toEqual(['Buy the score', ...PROPOSED_TITLES]);
  });

  it('leaves the form unchanged on Discard', async () => {
    await openProposal();

    await pressButton('Discard');
    await pressButton('Close');

    expect(getRowTitles()).toEqual(['Checkpoint 1']);
  });

  it('returns to the choice of planner on Discard', async () => {
    await openProposal();

    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Get a first draft' })).toBeOnTheScreen();
  });
});

describe('editing a proposal', () => {
  it('passes a changed title to the form', async () => {
    await editFirstTitle('Find a teacher');

    await pressButton('Use this plan');

    expect(screen.getByRole('heading', { name: 'Edit goal' })).toBeOnTheScreen();
    expect(getRowTitles()[0]).toBe('Find a teacher');
  });

  it('omits a removed checkpoint from the form', async () => {
    await openProposal();
    await pressButton('Edit');

    await pressButton('Remove checkpoint 1');
    await pressButton('Use this plan');

    expect(screen.getByRole('heading', { name: 'Edit goal' })).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(PROPOSED_TITLES.slice(1));
  });

  it('passes a changed date to the saved goal', async () => {
    const services = await openProposal();
    await pressButton('Edit');

    await pressButton(/^Checkpoint 1 date/);
    await pressButton('Friday, February 14, 2025');
    await pressButton('Use this plan');
    await pressButton('Save goal');

    const [goal] = await listGoals(services);
    expect(goal.checkpoints[0].dueDate).toBe('2025-02-14');
  });

  it.each([
    ['a blank title', ' ', 'Give it a title.'],
    ['a title of 81 characters', 'a'.repeat(81), 'Keep it to 80 characters or fewer.'],
  ])('refuses %s', async (_, title, expectedError) => {
    await editFirstTitle(title);

    await pressButton('Use this plan');

    expect(screen.getByRole('heading', { name: 'Plan with AI' })).toBeOnTheScreen();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('cannot apply an empty plan', async () => {
    await openProposal({ goal: { rhythmInterval: 4 } });
    await pressButton('Edit');

    await pressButton('Remove checkpoint 1');

    expect(screen.getByRole('button', { name: 'Use this plan' })).toBeDisabled();
  });

  it('restores the proposal when the user discards the edits', async () => {
    await editFirstTitle('Find a teacher');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByRole('listitem', { name: /^Sketch the whole route/ })).toBeOnTheScreen();
  });

  it('asks before Close loses the edits', async () => {
    await editFirstTitle('Find a teacher');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getRowTitles()[0]).toBe('Find a teacher');
  });
});
