import { listGoals } from '@starwend/core';
import { screen, userEvent } from '@testing-library/react-native';

import { getRowTitles, pickDate } from '../support/goal-form';
import { enterText, pressButton, pressControl, renderApp } from '../support/render-app';

async function openFormWithTargetInMarch(year) {
  await renderApp({ url: '/goals/new' });
  await pressButton(/^Target date,/);
  await pressButton(/choose month and year$/);
  for (let visibleYear = 2025; visibleYear < year; visibleYear += 1) await pressButton('Next year');
  await pressButton(`March ${year}`);
  await pressButton(new RegExp(`March 1, ${year}$`));
}

describe("the goal form's dates", () => {
  it("starts on today's date in the device's time zone", async () => {
    await renderApp({
      url: '/goals/new',
      now: '2025-03-02T04:00:00.000Z',
      timeZone: 'America/Los_Angeles',
    });

    expect(screen.getByRole('button', { name: 'Start date, Mar 1, 2025' })).toBeOnTheScreen();
  });

  it('reaches a day of the next year in five taps', async () => {
    await openFormWithTargetInMarch(2026);

    expect(screen.getByRole('button', { name: 'Target date, Mar 1, 2026' })).toBeOnTheScreen();
  });

  it.each([
    ['fa-IR', 6],
    ['th-TH', 0],
  ])('stores March 1 as a Gregorian date under %s', async (languageTag, firstWeekday) => {
    const services = await renderApp({ url: '/goals/new', locale: { languageTag, firstWeekday } });
    await enterText('Title', 'Learn to swim');

    await pressButton(/^Target date,/);
    await pressButton('Previous month');
    await userEvent.press(screen.getByText('1'));
    await pressButton('Save goal');

    expect(await listGoals(services)).toMatchObject([{ targetDate: '2025-03-01' }]);
  });

  it('refuses a target that is not after the start', async () => {
    await renderApp({ url: '/goals/new' });
    await pickDate('Start date', 'April 2025', 1);

    await pressButton('Generate checkpoints');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose a target date after the start date.',
    );
    expect(getRowTitles()).toEqual([]);
  });

  it('refuses a span above 1,000 days', async () => {
    await openFormWithTargetInMarch(2028);

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 1,000 days/);
  });
});

describe("the goal form's rhythm", () => {
  it('starts biweekly, with a summary', async () => {
    await renderApp({ url: '/goals/new' });

    expect(screen.getByRole('radio', { name: 'Biweekly' })).toBeChecked();
    expect(screen.getByText('Every 2 weeks · 7 checkpoints')).toBeOnTheScreen();
  });

  it('selects Weekly when the interval drops to 1', async () => {
    await renderApp({ url: '/goals/new' });

    await pressButton('Shorter interval');

    expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Shorter interval' })).toBeDisabled();
  });

  it('stops the interval at 4', async () => {
    await renderApp({ url: '/goals/new' });

    await pressButton('Longer interval');
    await pressButton('Longer interval');

    expect(screen.getByText('Every 4 weeks · 4 checkpoints')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Longer interval' })).toBeDisabled();
  });
});

describe('a rhythm that gives more than 60 checkpoints', () => {
  beforeEach(async () => {
    await openFormWithTargetInMarch(2026);
    await pressControl('radio', 'Weekly');
  });

  it('names the count', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'This rhythm makes 61 checkpoints, and a goal holds up to 60.',
    );
  });

  it('offers the nearest rhythm that fits', async () => {
    await pressButton('Use every 2 weeks');

    expect(screen.getByText('Every 2 weeks · 31 checkpoints')).toBeOnTheScreen();
  });

  it('generates with the offered rhythm instead of truncating', async () => {
    await pressButton('Generate checkpoints');
    await pressButton('Use every 2 weeks');

    expect(getRowTitles()).toHaveLength(31);
  });
});
