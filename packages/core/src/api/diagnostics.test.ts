import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { sendDiagnostics } from './diagnostics';
import { createCoreServices } from '../../test/core-services';
import { updateSettings } from '../settings';

const fetchMock = vi.fn();
let services;

beforeEach(async () => {
  services = { ...(await createCoreServices()), apiUrl: 'https://planner.invalid' };
  await updateSettings(services, { diagnosticsOn: true });
  fetchMock.mockReset().mockResolvedValue(new Response(null, { status: 204 }));
  vi.stubGlobal('fetch', fetchMock);
});

afterEach(() => vi.unstubAllGlobals());

describe('sendDiagnostics', () => {
  it('sends nothing while diagnostics are off', async () => {
    await updateSettings(services, { diagnosticsOn: false });

    await sendDiagnostics(services);

    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('sends nothing without an apiUrl', async () => {
    await sendDiagnostics({ ...services, apiUrl: null });

    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('sends one request for concurrent calls', async () => {
    await Promise.all([sendDiagnostics(services), sendDiagnostics(services)]);

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  it('does not retry a failed request on the same day', async () => {
    fetchMock.mockRejectedValue(new TypeError('fetch failed'));

    await sendDiagnostics(services);
    await sendDiagnostics(services);

    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  it('sends nothing if the attempt cannot be recorded', async () => {
    vi.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await sendDiagnostics(services);

    expect(fetchMock).not.toHaveBeenCalled();
  });
});
