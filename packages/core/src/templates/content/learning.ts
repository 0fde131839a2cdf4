import type { GoalTemplate } from '../template';

export const LEARNING_TEMPLATES: GoalTemplate[] = [
  {
    id: 'new-language',
    category: 'learning',
    title: 'Speak a new language',
    destination:
      'Hold a 15-minute conversation with a native speaker, on 20 minutes of practice a day.',
    rhythmUnit: 'week',
    rhythmInterval: 2,
    checkpointTitles: [
      'Learn the sounds and ten greetings',
      'Introduce yourself from memory',
      'Know your first 100 words',
      'Use numbers, days and times',
      'Order a meal and ask the way',
      'Describe your day out loud',
      'Find a conversation partner',
      'Tell a story about last weekend',
      'Chat for 5 minutes without notes',
      'Follow a podcast for beginners',
      'Talk about your plans for 10 minutes',
      'Hold a 15-minute conversation',
    ],
  },
  {
    id: 'first-guitar-song',
    category: 'learning',
    title: 'Play a song on guitar',
    destination: 'Play one song you love from start to finish, for someone who will enjoy it.',
    rhythmUnit: 'week',
    rhythmInterval: 1,
    checkpointTitles: [
      'Tune up and play Em and Am',
      'Make G, C and D ring clearly',
      'Change chords 20 times in a minute',
      'Strum in time with a metronome',
      'Pick your song and learn the verse',
      'Learn the chorus',
      'Play it all the way through, slowly',
      'Keep up with the recording',
      'Record yourself playing from memory',
      'Play it for someone',
    ],
  },
];
