import { listGoals } from '@starwend/core';
import { getDueDates, getTitles } from '@starwend/core/test/draft-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pickDate } from '../support/goal-form';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

async function openFormWithTitle(title = 'Learn to swim', options = {}) {
  const services = await renderApp({ url: '/goals/new', ...options });
  await enterText('Title', title);
  return services;
}

describe('saving a new goal', () => {
  it('stores three monthly checkpoints from January 1 to March 31', async () => {
    const services = await openFormWithTitle();
    await pickDate('Target date', 'March 2025', 31);
    await pressControl('radio', 'Monthly');

    await pressButton('Generate checkpoints');
    await pressButton('Save goal');

    const [goal] = await listGoals(services);
    expect(getDueDates(goal)).toEqual(['2025-02-01', '2025-03-01', '2025-03-31']);
  });

  it('needs only a title', async () => {
    const services = await openFormWithTitle();

    await pressButton('Save goal');

    const [goal] = await listGoals(services);
    expect(getTitles(goal).slice(5)).toEqual(['Checkpoint 6', 'Learn to swim']);
  });

  it('stores the destination, the color and the reminder setting', async () => {
    const services = await openFormWithTitle();
    services.notifier.permissionStatus = 'granted';
    await enterText('Destination', ' Cross the lake ');
    await pressControl('radio', 'Teal');
    await pressControl('switch', 'Checkpoint reminders');

    await pressButton('Save goal');

    expect(await listGoals(services)).toMatchObject([
      { destination: 'Cross the lake', color: 'teal', remindersEnabled: true },
    ]);
  });

  it('opens the goal', async () => {
    await openFormWithTitle();

    await pressButton('Save goal');

    expect(screen.getByRole('heading', { name: 'Learn to swim' })).toBeOnTheScreen();
  });

  it('stores and opens one goal after a double tap', async () => {
    await openFormWithTitle();
    const saveButton = screen.getByRole('button', { name: 'Save goal' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    await pressButton('Back');

    expect(screen.getAllByRole('button', { name: /^Learn to swim,/ })).toHaveLength(1);
  });

  it('shows an error and keeps the input when the write fails', async () => {
    const services = await openFormWithTitle();
    services.connection.setFailureCondition((sql) => sql.startsWith('insert'));

    await pressButton('Save goal');

    expect(screen.getByText("Couldn't save that. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Learn to swim');
  });
});

describe("a new goal's text", () => {
  it('shows no error before the first save', async () => {
    await renderApp({ url: '/goals/new' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each(['Save goal', 'Plan with AI'])('asks for a title on "%s"', async (buttonName) => {
    await openFormWithTitle('  ');

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent('Give it a title.');
  });

  it('accepts a title of 79 letters and one emoji outside the BMP whole', async () => {
    const title = `${'a'.repeat(79)}🌟`;
    const services = await openFormWithTitle(title);

    await pressButton('Save goal');

    expect(await listGoals(services)).toMatchObject([{ title }]);
  });

  it.each([
    ['Title', 80],
    ['Destination', 500],
  ])('keeps a %s above %i characters, with a counter and an error', async (label, limit) => {
    const text = 'a'.repeat(limit + 1);
    await renderApp({ url: '/goals/new' });

    await enterText(label, text);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(screen.getByText(`${limit + 1}/${limit}`)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(`Keep it to ${limit} characters or fewer.`);
  });

  it('joins the lines of a pasted title', async () => {
    await openFormWithTitle('Learn\r\nto swim');

    expect(screen.getByLabelText('Title')).toHaveProp('value', 'Learn to swim');
  });
});

describe('leaving a new goal', () => {
  it('does not ask when nothing changed', async () => {
    await renderApp({ url: '/goals/new' });

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });

  it("asks before the system's back action discards changes", async () => {
    await openFormWithTitle();

    act(() => router.back());

    expect(await screen.findByRole('heading', { name: 'Discard this goal?' })).toBeOnTheScreen();
  });

  it('keeps the input after "Keep editing"', async () => {
    await openFormWithTitle();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Learn to swim');
  });

  it('starts the next goal blank after "Discard"', async () => {
    await openFormWithTitle();

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('New goal');

    expect(screen.getByLabelText('Title')).toHaveProp('value', '');
  });
});
