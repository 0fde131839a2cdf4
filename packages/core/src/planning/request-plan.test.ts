import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { requestCloudPlan, requestLocalPlan } from './request-plan';
import { createCoreServices } from '../../test/core-services';
import { PLAN_REQUEST } from '../../test/plan-request';
import { updateSettings } from '../settings';

const fetchMock = vi.fn();
let services;

beforeEach(async () => {
  services = {
    ...(await createCoreServices()),
    apiUrl: 'https://planner.invalid/',
    localPlanner: { generatePlan: () => new Promise(() => undefined) },
    networkStatus: { isOnline: async () => true },
  };
  await updateSettings(services, { cloudAiConsent: true });
  const checkpoints = [{ title: 'Right hand', dueDate: '2025-02-01' }];
  vi.stubGlobal('fetch', fetchMock.mockReset().mockResolvedValue(Response.json({ checkpoints })));
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function sendRequest() {
  return requestCloudPlan(services, PLAN_REQUEST, new AbortController().signal);
}

describe('requestCloudPlan', () => {
  it('accepts an apiUrl with a trailing slash', async () => {
    await sendRequest();

    expect(fetchMock.mock.lastCall[0].url).toBe('https://planner.invalid/v1/plan');
  });

  it('sends no cookies', async () => {
    await sendRequest();

    expect(fetchMock.mock.lastCall[0].credentials).toBe('omit');
  });

  it('sends nothing without consent', async () => {
    await updateSettings(services, { cloudAiConsent: false });

    await expect(sendRequest()).rejects.toThrow('cloudAiConsent');
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('sends nothing without an apiUrl', async () => {
    services.apiUrl = null;

    await expect(sendRequest()).rejects.toThrow('apiUrl');
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it('times out if the body stalls and fetch ignores the abort', async () => {
    fetchMock.mockResolvedValue(new Response(new ReadableStream()));

    const result = sendRequest().catch((error) => error.message);
    await vi.advanceTimersByTimeAsync(30_000);

    expect(await result).toBe('Task exceeded timeoutMs (30000)');
  });

  it('clears its timer after a reply', async () => {
    await sendRequest();

    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('requestLocalPlan', () => {
  it('rejects on abort without waiting for the model', async () => {
    const controller = new AbortController();

    const result = requestLocalPlan(services, PLAN_REQUEST, controller.signal);
    controller.abort();

    await expect(result).rejects.toThrow('aborted');
  });

  it('times out after two minutes', async () => {
    const result = requestLocalPlan(services, PLAN_REQUEST, new AbortController().signal);
    vi.advanceTimersByTime(120_000);

    await expect(result).rejects.toThrow('timeoutMs (120000)');
  });
});
