import type { LocalPlanner } from '@starwend/core';

export interface FakeLocalPlanner extends LocalPlanner {
  isSupported: boolean;
}

export function createFakeLocalPlanner(): FakeLocalPlanner {
  const planner: FakeLocalPlanner = {
    isSupported: false,
    isAvailable: async () => planner.isSupported,
    generatePlan: async ({ title, targetDate }) => [{ title, dueDate: targetDate }],
  };
  return planner;
}
