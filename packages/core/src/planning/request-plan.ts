import { createApiClient } from '../api/client';
import type { Services } from '../device';
import { parsePlanResponse } from './plan-response';
import type { PlanItem, PlanRequest } from './schema';
import { runWithTimeout } from './timeout';
import { loadSettings, type SettingsServices } from '../settings/storage';

type CloudServices = SettingsServices & Pick<Services, 'apiUrl' | 'networkStatus'>;

const CLOUD_TIMEOUT_MS = 30_000;

// A phone may have to load its model first, and it generates more slowly than a server.
const LOCAL_TIMEOUT_MS = 120_000;

async function postPlanRequest(services: CloudServices, body: PlanRequest, signal: AbortSignal) {
  const { apiUrl, networkStatus } = services;
  const { cloudAiConsent } = await loadSettings(services);
  if (!cloudAiConsent) throw new Error('A cloud plan requires cloudAiConsent to be true');
  if (apiUrl === null) throw new Error('A cloud plan requires apiUrl to be set');
  if (!(await networkStatus.isOnline())) throw new Error('A cloud plan requires a connection');

  const { data, response } = await createApiClient(apiUrl).POST('/v1/plan', { body, signal });
  if (!response.ok) throw new Error(`POST /v1/plan returned status ${response.status}`);
  return parsePlanResponse(data, body);
}

/** Makes one attempt. Without consent or a connection, it rejects and sends nothing. */
export function requestCloudPlan(
  services: CloudServices,
  request: PlanRequest,
  signal: AbortSignal,
): Promise<PlanItem[]> {
  return runWithTimeout((taskSignal) => postPlanRequest(services, request, taskSignal), {
    signal,
    timeoutMs: CLOUD_TIMEOUT_MS,
  });
}

export function requestLocalPlan(
  { localPlanner }: Pick<Services, 'localPlanner'>,
  request: PlanRequest,
  signal: AbortSignal,
): Promise<PlanItem[]> {
  return runWithTimeout((taskSignal) => localPlanner.generatePlan(request, taskSignal), {
    signal,
    timeoutMs: LOCAL_TIMEOUT_MS,
  });
}
