import {
  addDays,
  createSeededRandom,
  GOAL_COLORS,
  type CalendarDate,
  type Checkpoint,
  type Goal,
} from '@starwend/core';
import type { DataSet, DataSetEntry } from '@starwend/core/test/data-set';

import { SAMPLE_PLANS } from './sample-text';

export interface SampleSize {
  goalCount: number;
  checkpointsPerGoal: number;
  entryCount: number;
}

const SAMPLE_SIZES = {
  empty: { goalCount: 0, checkpointsPerGoal: 0, entryCount: 0 },
  typical: { goalCount: 5, checkpointsPerGoal: 12, entryCount: 50 },
  large: { goalCount: 100, checkpointsPerGoal: 60, entryCount: 5000 },
} satisfies Record<string, SampleSize>;

export type SampleName = keyof typeof SAMPLE_SIZES;

const MAX_SAMPLE_SPAN_DAYS = 960;
const ENTRIES_WITH_PHOTOS = 24;

/** IDs seed the shape of each path, so stable IDs give stable screenshots. */
function createStableId(seed: string): string {
  const getRandom = createSeededRandom(seed);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(getRandom() * 16).toString(16),
  );
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}

function createGoal(goalIndex: number, checkpointCount: number, today: CalendarDate): Goal {
  const plan = getCyclicItem(SAMPLE_PLANS, goalIndex);
  const repetition = Math.floor(goalIndex / SAMPLE_PLANS.length);
  const lengthFactor = checkpointCount / plan.steps.length;
  const spanDays = Math.min(MAX_SAMPLE_SPAN_DAYS, Math.round(plan.spanDays * lengthFactor));
  const startDate = addDays(today, Math.round(plan.startOffset * lengthFactor) - repetition * 17);
  const goalId = createStableId(`goal-${goalIndex}`);

  const dueDates = Array.from({ length: checkpointCount }, (_, index) =>
    addDays(startDate, Math.round(((index + 1) * spanDays) / checkpointCount)),
  );
  const doneCount = dueDates.filter((dueDate) => dueDate < today).length - plan.overdueCount;
  const checkpoints = dueDates.map((dueDate, index): Checkpoint => {
    const isDone = index < doneCount;
    // The first goal has the latest completion, which puts it in focus.
    const isLatestCompletion = goalIndex === 0 && index === doneCount - 1;
    const completionDate = addDays(isLatestCompletion ? today : dueDate, -1);
    return {
      id: createStableId(`${goalId}-${index}`),
      goalId,
      title: getCyclicItem(plan.steps, index),
      dueDate,
      index,
      status: isDone ? 'done' : 'pending',
      completedAt: isDone ? `${completionDate}T12:00:00.000Z` : null,
      source: 'manual',
    };
  });

  return {
    id: goalId,
    title: repetition === 0 ? plan.title : `${plan.title} ${repetition + 1}`,
    destination: plan.destination,
    startDate,
    targetDate: addDays(startDate, spanDays),
    rhythmUnit: 'week',
    rhythmInterval: 2,
    color: getCyclicItem(GOAL_COLORS, goalIndex),
    status: 'active',
    sortOrder: goalIndex,
    remindersEnabled: false,
    createdAt: `${startDate}T09:00:00.000Z`,
    updatedAt: `${startDate}T09:00:00.000Z`,
    checkpoints,
  };
}

function createEntries(goals: Goal[], entryCount: number): DataSetEntry[] {
  const targets = goals.flatMap((goal, goalIndex) =>
    goal.checkpoints
      .filter(({ status }) => status === 'done')
      .map((checkpoint) => ({ checkpoint, notes: getCyclicItem(SAMPLE_PLANS, goalIndex).notes })),
  );

  return Array.from({ length: entryCount }, (_, index) => {
    const { checkpoint, notes } = getCyclicItem(targets, index);
    const repetition = Math.floor(index / targets.length);
    return {
      checkpointId: checkpoint.id,
      text: getCyclicItem(notes, checkpoint.index + repetition + 1),
      createdAt: `${addDays(checkpoint.dueDate, -2 * repetition)}T08:${10 + (index % 50)}:00.000Z`,
      collapsed: repetition > 0,
      photoCount: index < ENTRIES_WITH_PHOTOS ? (index + 1) % 4 : 0,
    };
  });
}

/** The same arguments always give the same data. */
export function createSampleData(
  size: SampleName | SampleSize,
  today: CalendarDate,
): Required<DataSet> {
  const { goalCount, checkpointsPerGoal, entryCount } =
    typeof size === 'string' ? SAMPLE_SIZES[size] : size;
  const goals = Array.from({ length: goalCount }, (_, index) =>
    createGoal(index, checkpointsPerGoal, today),
  );

  return { goals, entries: createEntries(goals, entryCount) };
}
