import { listGoals, loadSettings } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';
import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp, restartApp } from '../support/render-app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ...actual.default.expoConfig, version: '1.2.3' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

describe('settings', () => {
  it.each([
    ['Sound', 'soundOn', false],
    ['Haptics', 'hapticsOn', false],
    ['Reduced motion', 'reduceMotion', true],
    ['Anonymous diagnostics', 'diagnosticsOn', true],
  ])('stores the switch "%s" as %s', async (name, field, checked) => {
    const services = await renderApp({ url: '/settings' });

    await pressControl('switch', name);

    expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
    expect(await loadSettings(services)).toMatchObject({ [field]: checked });
  });

  it('keeps a change after a restart', async () => {
    const services = await renderApp({ url: '/settings' });
    await pressControl('switch', 'Sound');

    await restartApp(services, '/settings');

    expect(screen.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  });

  it('shows an error and keeps the switch when the write fails', async () => {
    const services = await renderApp({ url: '/settings' });
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('EIO'));

    await pressControl('switch', 'Sound');

    expect(screen.getByText("Couldn't save that. Please try again.")).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
  });

  it('records consent and its time when Cloud AI is turned on', async () => {
    const services = await renderApp({ url: '/settings', now: '2025-02-03T04:05:06.000Z' });

    await pressControl('switch', 'Cloud AI');

    expect(await loadSettings(services)).toMatchObject({
      cloudAiConsent: true,
      consentAt: '2025-02-03T04:05:06.000Z',
    });
  });

  it('clears consent and its time when Cloud AI is turned off', async () => {
    const services = await renderApp({
      url: '/settings',
      settings: { cloudAiConsent: true, consentAt: '2025-01-01T00:00:00.000Z' },
    });

    await pressControl('switch', 'Cloud AI');

    expect(await loadSettings(services)).toMatchObject({ cloudAiConsent: false, consentAt: null });
  });

  it('shows the local date of the last backup', async () => {
    await renderApp({
      url: '/settings',
      timeZone: 'America/Los_Angeles',
      settings: { lastBackupAt: '2025-01-01T02:00:00.000Z' },
    });

    expect(screen.getByRole('button', { name: 'Back up and restore, Dec 31' })).toBeOnTheScreen();
  });

  it("shows the app's version", async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText('Starwend 1.2.3')).toBeOnTheScreen();
  });

  it("names the system's own backups on the privacy screen", async () => {
    await renderApp({ url: '/settings' });

    await pressButton('Your privacy');

    expect(screen.getByText("Your phone's own backups")).toBeOnTheScreen();
  });
});

describe('deleting all data', () => {
  const goal = buildGoal();
  const entry = { checkpointId: goal.checkpoints[0].id, createdAt: goal.createdAt };
  const data = { goals: [goal], entries: [{ ...entry, text: 'Frosty run', photoCount: 2 }] };

  async function openConfirmation() {
    await pressButton('Settings');
    await pressButton('Erase all data');
  }

  it('names what will be lost', async () => {
    await renderApp(data);

    await openConfirmation();

    expect(screen.getByText(/1 goal, 1 journal entry, 2 photos/)).toBeOnTheScreen();
  });

  it('deletes nothing when it is cancelled', async () => {
    const services = await renderApp(data);
    await openConfirmation();

    await pressButton('Cancel');

    expect(await listGoals(services)).toHaveLength(1);
  });

  it('returns to the empty home screen', async () => {
    await renderApp(data);
    await openConfirmation();

    await pressButton('Erase');

    expect(screen.getByRole('heading', { name: 'Plant your first goal' })).toBeOnTheScreen();
  });

  it('shows the default settings afterwards', async () => {
    await renderApp({ ...data, settings: { soundOn: false } });
    await openConfirmation();
    await pressButton('Erase');

    await pressButton('Settings');

    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
  });

  it('shows no cached entry afterwards', async () => {
    await renderApp({ ...data, url: '/journal' });
    expect(screen.getByText('Frosty run')).toBeOnTheScreen();
    await pressButton('Back');
    await openConfirmation();
    await pressButton('Erase');

    await pressButton('Journal');

    expect(screen.queryByText('Frosty run')).not.toBeOnTheScreen();
  });

  it('shows an error and keeps the data when the database fails', async () => {
    const services = await renderApp(data);
    await openConfirmation();
    services.connection.setFailureCondition((sql) => sql.startsWith('delete'));

    await pressButton('Erase');

    expect(screen.getByText("Couldn't erase everything. Please try again.")).toBeOnTheScreen();
    expect(await listGoals(services)).toHaveLength(1);
  });
});
