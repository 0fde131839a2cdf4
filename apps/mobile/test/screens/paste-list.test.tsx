import { screen } from '@testing-library/react-native';

import { getRowDates, getRowTitles, pickDate } from '../support/goal-form';
import { enterText, pressButton, renderApp } from '../support/render-app';

async function previewList(text) {
  await renderApp({ url: '/goals/new' });
  await pressButton('Paste a list');
  await enterText('Your list', text);
  await pressButton('Preview list');
}

describe('pasting a list', () => {
  it('adds the lines to the goal form', async () => {
    await previewList('- [ ] Buy shoes\r\n\r\n2. 5 km run (2025-01-21)\r\n• Race day');

    await pressButton('Add to goal');

    expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(['Buy shoes', '5 km run', 'Race day']);
    expect(getRowDates()).toEqual(['Jan 11, 2025', 'Jan 21, 2025', 'Apr 1, 2025']);
  });

  it('shows which lines had a date', async () => {
    await previewList('Run 2025-01-21\nRace on March 3');

    expect(getRowDates()).toEqual(['Jan 21, 2025', 'Apr 1, 2025, suggested']);
  });

  it('spaces the other lines around a date that is set in the preview', async () => {
    await previewList('Run\nRace');

    await pickDate('Checkpoint 2 date', 'January 2025', 21);

    expect(getRowDates()).toEqual(['Jan 11, 2025, suggested', 'Jan 21, 2025']);
  });

  it('adds nothing while a line is flagged', async () => {
    await previewList('Run\nRace 2025-02-30');

    await pressButton('Add to goal');

    expect(
      screen.getByRole('alert', { name: /2025-02-30 isn't on the calendar/ }),
    ).toBeOnTheScreen();
  });

  it('clears the flag when the line is corrected', async () => {
    await previewList('2025-02-01');

    await enterText('Checkpoint 1 title', 'Race');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('leaves out a removed line', async () => {
    await previewList('Task\tDue\nRun\t2025-02-01');

    await pressButton('Remove checkpoint 1');
    await pressButton('Add to goal');

    expect(getRowTitles()).toEqual(['Run']);
  });

  it('keeps corrections after a look at the text', async () => {
    await previewList('Run');
    await enterText('Checkpoint 1 title', 'Run 5 km');

    await pressButton('Edit text');
    await pressButton('Preview list');

    expect(getRowTitles()).toEqual(['Run 5 km']);
  });

  it('previews changed text again', async () => {
    await previewList('Run');
    await pressButton('Edit text');

    await enterText('Your list', 'Run\nSwim');
    await pressButton('Preview list');

    expect(getRowTitles()).toEqual(['Run', 'Swim']);
  });

  it('asks for a line when the text is blank', async () => {
    await previewList(' \n');

    expect(screen.getByRole('alert')).toHaveTextContent('Paste or type at least one line.');
  });

  it('asks before discarding the text', async () => {
    await previewList('Run');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard this list?' })).toBeOnTheScreen();
  });

  it('explains a link that arrives with no form open', async () => {
    await renderApp({ url: '/draft/paste' });

    expect(screen.getByRole('heading', { name: 'No goal is open' })).toBeOnTheScreen();
  });
});
