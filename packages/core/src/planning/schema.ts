import type { Checkpoint, Goal } from '../goals/schema';

export interface PlanRequest extends Pick<
  Goal,
  'title' | 'destination' | 'startDate' | 'targetDate' | 'rhythmUnit' | 'rhythmInterval'
> {
  locale: string;
}

export type PlanItem = Pick<Checkpoint, 'title' | 'dueDate'>;
