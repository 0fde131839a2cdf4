import { listGoals } from '@starwend/core';
import { buildGoal } from '@starwend/core/test/goal-builders';
import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function launchWithFailingDatabase() {
  const services = await createTestServices({ goals: [buildGoal()] });
  services.connection.setFailureCondition(() => true);
  await launchApp(services);
  services.connection.setFailureCondition(null);
  return services;
}

describe('startup', () => {
  it('opens the home screen', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });

  it('shows an error screen when the database cannot open', async () => {
    await launchWithFailingDatabase();

    expect(screen.getByRole('heading', { name: "Couldn't open your sky" })).toBeOnTheScreen();
  });

  it('deletes nothing when the database cannot open', async () => {
    const services = await launchWithFailingDatabase();

    expect(await listGoals(services)).toHaveLength(1);
  });

  it('opens the home screen when a retry succeeds', async () => {
    await launchWithFailingDatabase();

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });

  it('shows an error screen when the settings cannot be read', async () => {
    const services = await createTestServices();
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('EIO'));

    await launchApp(services);

    expect(screen.getByRole('heading', { name: "Couldn't open your sky" })).toBeOnTheScreen();
  });

  it('leads from an unknown link to the home screen', async () => {
    await renderApp({ url: '/unknown' });

    await pressButton('Back to your sky');

    expect(screen.getByRole('heading', { name: 'Your sky' })).toBeOnTheScreen();
  });
});
