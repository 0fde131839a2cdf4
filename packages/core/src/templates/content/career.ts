import type { GoalTemplate } from '../template';

export const CAREER_TEMPLATES: GoalTemplate[] = [
  {
    id: 'new-job',
    category: 'career',
    title: 'Find a new job',
    destination: 'Move into a role that suits your strengths and the life you want.',
    rhythmUnit: 'week',
    rhythmInterval: 2,
    checkpointTitles: [
      'Write down what you want next',
      'Refresh your résumé and profile',
      'Shortlist 15 places to work',
      'Talk to three people in the field',
      'Send five tailored applications',
      'Rehearse five stories about your work',
      'Send five more and follow up',
      'Do a mock interview with a friend',
      'Interview, and settle on your pay range',
      'Weigh your options and choose',
    ],
  },
  {
    id: 'first-talk',
    category: 'career',
    title: 'Give your first talk',
    destination: 'Give a 15-minute talk on something you know well, at work or at a meetup.',
    rhythmUnit: 'week',
    rhythmInterval: 1,
    checkpointTitles: [
      'Put your idea into one sentence',
      'Find an audience and set a date',
      'Outline three points, each with a story',
      'Write the opening and the ending',
      'Make ten simple slides',
      'Record a run-through and trim it',
      'Rehearse for a friend and take questions',
      'Give the talk',
    ],
  },
];
