import { loadSettings } from '@starwend/core';
import { screen } from '@testing-library/react-native';

import { startFakePlanServer } from '../support/fake-plan-server';
import { openPlanner } from '../support/planner';
import { pressButton } from '../support/render-app';

let server;

beforeEach(async () => {
  server = await startFakePlanServer();
});

afterEach(() => server.stop());

describe('cloud consent', () => {
  it('is stored with its time when the user turns cloud AI on', async () => {
    const services = await openPlanner({ apiUrl: server.url });

    await pressButton('Cloud');
    await pressButton('Turn on cloud AI');

    expect(await loadSettings(services)).toMatchObject({
      cloudAiConsent: true,
      consentAt: '2025-01-01T12:00:00.000Z',
    });
  });

  it('leads to the confirmation sheet without sending anything', async () => {
    await openPlanner({ apiUrl: server.url });

    await pressButton('Cloud');
    await pressButton('Turn on cloud AI');

    expect(screen.getByRole('heading', { name: 'Send this to cloud AI?' })).toBeOnTheScreen();
    expect(await server.listRequests()).toEqual([]);
  });

  it('stays off when the user declines', async () => {
    const services = await openPlanner({ apiUrl: server.url });

    await pressButton('Cloud');
    await pressButton('Not now');

    expect(await loadSettings(services)).toMatchObject({ cloudAiConsent: false });
    expect(await server.listRequests()).toEqual([]);
  });

  it('offers no Send button if it cannot be stored', async () => {
    const services = await openPlanner({ apiUrl: server.url });
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Cloud');
    await pressButton('Turn on cloud AI');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });
});
