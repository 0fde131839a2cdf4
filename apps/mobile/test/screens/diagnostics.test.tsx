import { loadSettings } from '@starwend/core';

import { startFakePlanServer } from '../support/fake-plan-server';
import { pressControl, renderApp, restartApp, setAppState } from '../support/render-app';

let server;

beforeEach(async () => {
  server = await startFakePlanServer();
});

afterEach(() => server.stop());

async function launchWithDiagnostics() {
  const services = await renderApp({
    url: '/settings',
    apiUrl: server.url,
    settings: { diagnosticsOn: true },
  });
  await server.waitForRequest();
  return services;
}

async function resumeOnNextDay(services) {
  await setAppState('background');
  services.clock.setNow('2025-01-02T08:00:00.000Z');
  await setAppState('active');
}

describe('diagnostics', () => {
  it('make no request by default', async () => {
    const services = await renderApp({ apiUrl: server.url });

    await resumeOnNextDay(services);

    expect(await server.listRequests()).toEqual([]);
  });

  it('send only the install ID when the user turns them on', async () => {
    const services = await renderApp({ url: '/settings', apiUrl: server.url });
    const { installId } = await loadSettings(services);

    await pressControl('switch', 'Anonymous diagnostics');

    expect(await server.listRequests()).toEqual([
      { path: '/v1/diagnostics', contentType: 'application/json', body: { installId } },
    ]);
  });

  it('are not sent again after a restart on the same day', async () => {
    const services = await launchWithDiagnostics();

    await restartApp(services);

    expect(await server.listRequests()).toHaveLength(1);
  });

  it('are sent again on the next day', async () => {
    const services = await launchWithDiagnostics();

    await resumeOnNextDay(services);

    expect(await server.listRequests()).toHaveLength(2);
  });

  it('stop when the user turns them off', async () => {
    const services = await launchWithDiagnostics();

    await pressControl('switch', 'Anonymous diagnostics');
    await resumeOnNextDay(services);

    expect(await server.listRequests()).toHaveLength(1);
  });

  it('are not retried after a refusal', async () => {
    server.setOptions({ mode: 'refuse' });
    await launchWithDiagnostics();

    await setAppState('background');
    await setAppState('active');

    expect(await server.listRequests()).toHaveLength(1);
  });
});
