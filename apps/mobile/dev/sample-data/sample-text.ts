export interface SamplePlan {
  title: string;
  destination: string;
  /** Days from today. */
  startOffset: number;
  spanDays: number;
  overdueCount: number;
  steps: string[];
  notes: string[];
}

export const SAMPLE_PLANS: SamplePlan[] = [
  {
    title: 'Run a half marathon',
    destination: 'Cross the finish line in spring, smiling.',
    startOffset: -57,
    spanDays: 192,
    overdueCount: 0,
    steps: [
      'Run 5 km without stopping',
      'Three runs in one week',
      'First 10 km',
      'Long run of 12 km',
      'Try hill repeats',
      'Long run of 14 km',
      '10 km under an hour',
      'Long run of 16 km',
      'Practice race-day breakfast',
      'Long run of 18 km',
      'Taper week',
      'Race day',
    ],
    notes: [
      'Frost on the river path. The last two kilometres were hard, but I never stopped to walk.',
      'New shoes arrived. Route is planned: out along the canal, back through the park.',
      'Slow and steady today. Coffee at the café by the bridge afterwards.',
    ],
  },
  {
    title: 'Write my first novella',
    destination: 'Hold a printed copy of a story I finished.',
    startOffset: -70,
    spanDays: 156,
    overdueCount: 1,
    steps: [
      'Write a one-page premise',
      'Outline ten chapters',
      'Finish chapter one',
      'Finish chapter two',
      'Finish chapter three',
      'Reach the midpoint',
      'Finish chapter seven',
      'Write the ending',
      'Read it in one sitting',
      'Revise the first half',
      'Revise the second half',
      'Print a copy',
    ],
    notes: [
      'Nine hundred words before breakfast. The lighthouse keeper finally has a voice.',
      'Cut the whole opening scene and the story is better for it.',
    ],
  },
  {
    title: 'Speak Spanish',
    destination: 'Talk for an hour without switching to English.',
    startOffset: -47,
    spanDays: 336,
    overdueCount: 0,
    steps: [
      'Learn 200 everyday words',
      'Order dinner in Spanish',
      'Finish a graded reader',
      'Tell a story in the past tense',
      'First ten-minute call',
      'Keep a diary for a week',
      'Watch a film with subtitles',
      'Follow a podcast episode',
      'Half an hour of conversation',
      'Read a short novel',
      'A whole day in Spanish',
      'Talk for an hour',
    ],
    notes: [
      'Understood a whole song on the radio. ¡Qué alegría!',
      'Flash cards on the train. Mañana I try the past tense.',
    ],
  },
  {
    title: 'Learn Clair de Lune',
    destination: 'Play it from memory for my family.',
    startOffset: -32,
    spanDays: 168,
    overdueCount: 0,
    steps: [
      'Mark the fingering',
      'First page, right hand',
      'First page, hands together',
      'Second page, slowly',
      'Left-hand arpeggios',
      'Middle section together',
      'Learn the final page',
      'Play it through',
      'Add the pedal',
      'Memorize the first half',
      'Memorize the rest',
      'Play it for my family',
    ],
    notes: ['Twenty quiet minutes after dinner. The opening bars are starting to sing.'],
  },
  {
    title: 'Grow a balcony garden',
    destination: 'A salad that I grew myself.',
    startOffset: 23,
    spanDays: 144,
    overdueCount: 0,
    steps: [
      'Track the sunlight',
      'Choose six plants',
      'Buy pots and soil',
      'Sow seeds indoors',
      'Thin the seedlings',
      'Build a trellis',
      'Move the pots outside',
      'Set up watering',
      'Pick the first herbs',
      'Sow a second round',
      'Pick the first tomato',
      'Serve the salad',
    ],
    notes: ['The corner by the railing gets six hours of sun.'],
  },
];
