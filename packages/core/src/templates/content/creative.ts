import type { GoalTemplate } from '../template';

export const CREATIVE_TEMPLATES: GoalTemplate[] = [
  {
    id: 'novel-draft',
    category: 'creative',
    title: 'Draft a novel',
    destination: 'Finish a 60,000-word first draft, about 400 words a day. Editing can wait.',
    rhythmUnit: 'week',
    rhythmInterval: 3,
    checkpointTitles: [
      'Sketch the premise, cast and ending',
      'Write the opening 8,000 words',
      '16,000 words: no turning back',
      '24,000 words: the trouble grows',
      '32,000 words: the midpoint twist',
      '40,000 words: the plan falls apart',
      '48,000 words: the lowest point',
      '55,000 words: the final showdown',
      'Write “The End”',
    ],
  },
  {
    id: 'sketchbook',
    category: 'creative',
    title: 'Fill a sketchbook',
    destination: 'Draw from life on 40 pages, five a week, and frame the one you like best.',
    rhythmUnit: 'week',
    rhythmInterval: 1,
    checkpointTitles: [
      'Draw five things on your desk',
      'Build five objects from simple shapes',
      'Shade five objects under one lamp',
      'Draw five rooms in perspective',
      'Draw your hand in five poses',
      'Sketch five scenes outdoors',
      'Draw five faces, including your own',
      'Fill page 40 and frame a favorite',
    ],
  },
];
