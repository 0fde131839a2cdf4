import type { GoalTemplate } from '../template';

export const FITNESS_TEMPLATES: GoalTemplate[] = [
  {
    id: 'first-5k',
    category: 'fitness',
    title: 'Run your first 5K',
    destination: 'Run 5 km without stopping, on three easy sessions a week.',
    rhythmUnit: 'week',
    rhythmInterval: 1,
    checkpointTitles: [
      'Six 1-minute runs, with walks between',
      'Five 2-minute runs',
      'Four 3-minute runs',
      'Three 5-minute runs',
      'Two 10-minute runs',
      'Run 20 minutes nonstop',
      'Run 25 minutes and pick your route',
      'Run 30 minutes at a talking pace',
      'Run the full 5 km',
    ],
  },
  {
    id: 'twenty-push-ups',
    category: 'fitness',
    title: 'Do 20 push-ups',
    destination: 'Do 20 full push-ups in a row with steady form, training three days a week.',
    rhythmUnit: 'week',
    rhythmInterval: 2,
    checkpointTitles: [
      '3 sets of 12 against a wall',
      '3 sets of 12 on a countertop',
      '3 sets of 10 on a low step',
      '3 slow push-ups from the floor',
      '6 push-ups in a row',
      '10 push-ups in a row',
      '15 push-ups in a row',
      '20 push-ups in a row',
    ],
  },
];
