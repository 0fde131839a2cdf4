import type { GoalTemplate } from '../template';

export const HOME_TEMPLATES: GoalTemplate[] = [
  {
    id: 'declutter',
    category: 'home',
    title: 'Declutter your home',
    destination: 'Go through one space a week, until everything you keep has a place.',
    rhythmUnit: 'week',
    rhythmInterval: 1,
    checkpointTitles: [
      'Clear the entryway',
      'Sort the bathroom cabinets',
      'Keep only the clothes you wear',
      'Clear the kitchen counters and cupboards',
      'Sort the books, cables and gadgets',
      'File or shred the paperwork',
      'Tackle the storage space',
      'Donate, sell or recycle what is left',
    ],
  },
  {
    id: 'ten-dinners',
    category: 'home',
    title: 'Cook ten dinners',
    destination: 'Learn ten dinners you can make with confidence, then share your favorite.',
    rhythmUnit: 'week',
    rhythmInterval: 1,
    checkpointTitles: [
      'An omelet and a green salad',
      'Pasta with your own tomato sauce',
      'A one-tray roast dinner',
      'A soup from scratch',
      'A stir-fry with fluffy rice',
      'Tacos with fresh salsa',
      'A curry from whole spices',
      'A creamy risotto',
      'A slow-cooked stew',
      'Pizza with homemade dough',
      'Cook your favorite for friends',
    ],
  },
];
