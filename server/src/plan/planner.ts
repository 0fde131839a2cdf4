import type { PlanRequest } from './schemas.js';

export interface PlanStep {
  title: string;
  /** Days after the request's `startDate`. */
  dayOffset: number;
}

export interface Planner {
  /** Resolves with at least one step. Rejects as soon as `signal` aborts. */
  proposeSteps(request: PlanRequest, signal: AbortSignal): Promise<PlanStep[]>;
}
