import { buildGoal } from '@starwend/core/test/goal-builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { getRowDates, getRowTitles, pickDate } from '../support/goal-form';
import { enterText, pressButton, pressControl, renderApp } from '../support/render-app';

const GENERATED_TITLES = ['Checkpoint 1', 'Checkpoint 2', 'Checkpoint 3'];

describe('three generated checkpoints', () => {
  beforeEach(async () => {
    await renderApp({ url: '/goals/new' });
    await pressControl('radio', 'Monthly');
    await pressButton('Generate checkpoints');
  });

  it('adds an untitled checkpoint at the end', async () => {
    await pressButton('Add checkpoint');

    expect(getRowTitles()).toEqual([...GENERATED_TITLES, '']);
  });

  it('asks for the title of an added checkpoint on save', async () => {
    await enterText('Title', 'Learn to swim');
    await pressButton('Add checkpoint');

    await pressButton('Save goal');

    expect(screen.getByRole('alert')).toHaveTextContent('Give it a title.');
  });

  it('removes a checkpoint', async () => {
    await pressButton('Remove checkpoint 2');

    expect(getRowDates()).toEqual(['Feb 1, 2025', 'Apr 1, 2025']);
  });

  it('does not save an emptied list', async () => {
    await enterText('Title', 'Learn to swim');
    for (const position of [3, 2, 1]) await pressButton(`Remove checkpoint ${position}`);

    await pressButton('Save goal');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one checkpoint.');
  });

  it('orders a re-dated checkpoint by its new date', async () => {
    await pickDate('Checkpoint 1 date', 'March 2025', 15);

    expect(getRowTitles()).toEqual(['Checkpoint 2', 'Checkpoint 1', 'Checkpoint 3']);
  });

  it('offers no due date after the target', async () => {
    await pressButton(/^Checkpoint 3 date,/);

    expect(screen.getByRole('button', { name: /April 2, 2025$/ })).toBeDisabled();
  });

  it('focuses the next title on Return', () => {
    const focus = jest.spyOn(TextInput.prototype, 'focus');

    fireEvent(screen.getByLabelText('Checkpoint 1 title'), 'submitEditing');

    expect(focus.mock.contexts.at(-1).props['aria-label']).toBe('Checkpoint 2 title');
  });

  it('replaces generated titles without asking', async () => {
    await pressControl('radio', 'Biweekly');

    await pressButton('Generate checkpoints');

    expect(getRowTitles()).toHaveLength(7);
  });

  it.each([
    ['Cancel', 'Float'],
    ['Replace', 'Checkpoint 1'],
  ])('asks before replacing a typed title, and "%s" leaves "%s"', async (answer, expectedTitle) => {
    await enterText('Checkpoint 1 title', 'Float');

    await pressButton('Generate checkpoints');
    await pressButton(answer);

    expect(getRowTitles()[0]).toBe(expectedTitle);
  });
});

describe('a list of 60 checkpoints', () => {
  beforeEach(async () => {
    const goal = buildGoal({ checkpoints: Array(60).fill({}) });
    await renderApp({ url: `/goals/new?sourceGoalId=${goal.id}`, goals: [goal] });
  });

  it('accepts no more, and says why', () => {
    expect(screen.getByLabelText('Add checkpoint')).toBeDisabled();
    expect(screen.getByText('This goal is full, at 60 checkpoints.')).toBeOnTheScreen();
  });

  it.each(['Title', 'Checkpoint 30 title'])(
    'renders only the input "%s" while it is typed in',
    (label) => {
      const inputs = screen.getAllByLabelText(/^(Title|Destination|Checkpoint \d+ title)$/);
      // An element gets a new props object each time it renders.
      const previousProps = inputs.map(({ props }) => props);

      fireEvent.changeText(screen.getByLabelText(label), 'Float');

      const renderedInputs = inputs.filter(({ props }, index) => props !== previousProps[index]);
      expect(renderedInputs.map(({ props }) => props['aria-label'])).toEqual([label]);
    },
  );
});
