import { buildGoal, type GoalOverrides } from '@starwend/core/test/goal-builders';
import { PLAN_REQUEST } from '@starwend/core/test/plan-request';

import { launchApp, pressButton } from './render-app';
import { createTestServices, type TestServicesOptions } from './test-services';

interface PlannerOptions extends TestServicesOptions {
  goal?: GoalOverrides;
  isLocalPlannerSupported?: boolean;
}

export const FAILURE_MESSAGE = "Couldn't reach the planner. Your goal is unchanged.";

/** Opens Plan with AI from the form of a stored goal that gives `PLAN_REQUEST`. */
export async function openPlanner({
  goal: overrides,
  isLocalPlannerSupported = false,
  ...options
}: PlannerOptions = {}) {
  const { locale, ...goalFields } = PLAN_REQUEST;
  const goal = buildGoal({ ...goalFields, checkpoints: [{ source: 'generated' }], ...overrides });
  const services = await createTestServices({ goals: [goal], ...options });
  services.localPlanner.isSupported = isLocalPlannerSupported;

  await launchApp(services, `/goals/${goal.id}/edit`);
  await pressButton('Plan with AI');
  return services;
}
