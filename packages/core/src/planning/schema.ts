import type { components } from '../api/schema';

export type PlanRequest = components['schemas']['PlanRequest'];
export type PlanItem = components['schemas']['PlanCheckpoint'];
