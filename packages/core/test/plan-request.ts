import type { PlanRequest } from '../src/planning';

/** Its rhythm gives three dates: 2025-02-01, 2025-03-01 and 2025-03-31. */
export const PLAN_REQUEST: PlanRequest = {
  title: 'Learn Clair de Lune',
  destination: 'Play it from memory',
  startDate: '2025-01-01',
  targetDate: '2025-03-31',
  rhythmUnit: 'month',
  rhythmInterval: 1,
  locale: 'en-US',
};
