import { computePlanDates, type LocalPlanner } from '@starwend/core';

interface FakeLocalPlanner extends LocalPlanner {
  isSupported: boolean;
}

const STEP_TITLES = [
  'Sketch the whole route',
  'Take the first small step',
  'Make it a weekly habit',
  'Reach the halfway mark',
  'Show someone your progress',
  'Polish the rough edges',
];

/** Answers at once with fixed titles on the real planner's dates. The last has the goal's title. */
export function createFakeLocalPlanner(): FakeLocalPlanner {
  const planner: FakeLocalPlanner = {
    isSupported: false,
    isAvailable: async () => planner.isSupported,
    generatePlan: async (request) =>
      computePlanDates(request).map((dueDate, index) => {
        const stepTitle = STEP_TITLES[index] ?? `Practice round ${index - STEP_TITLES.length + 1}`;
        return { title: dueDate === request.targetDate ? request.title : stepTitle, dueDate };
      }),
  };
  return planner;
}
