import { randomUUID } from 'node:crypto';

import { createCoreServices } from './core-services';
import { loadDataSet, type DataSet, type DataSetEntry } from './data-set';
import { buildGoal, type GoalOverrides } from './goal-builders';
import type { EntryTarget } from '../src/journal';

export const GOAL_ID = randomUUID();
export const CHECKPOINT_ID = randomUUID();
export const ENTRY_ID = randomUUID();

export const NEW_ENTRY: EntryTarget = { checkpointId: CHECKPOINT_ID, entryId: null };
export const SAVED_ENTRY: EntryTarget = { checkpointId: CHECKPOINT_ID, entryId: ENTRY_ID };

const NEWEST_ENTRY_TIME_MS = Date.parse('2025-01-01T10:00:00.000Z');
const MINUTE_MS = 60_000;

/**
 * Builds a goal whose checkpoint "Run 5 km" has `entries`. The first has `ENTRY_ID` and is from
 * 2025-01-01 10:00 UTC, and each next one is a minute older.
 */
export function buildJournal(
  entries: Partial<DataSetEntry>[] = [],
  goalOverrides?: GoalOverrides,
): Required<DataSet> {
  const checkpoints = [{ id: CHECKPOINT_ID, title: 'Run 5 km' }];

  return {
    goals: [buildGoal({ id: GOAL_ID, checkpoints, ...goalOverrides })],
    entries: entries.map((entry, index) => ({
      id: index === 0 ? ENTRY_ID : randomUUID(),
      checkpointId: CHECKPOINT_ID,
      text: `Note ${index + 1}`,
      createdAt: new Date(NEWEST_ENTRY_TIME_MS - index * MINUTE_MS).toISOString(),
      ...entry,
    })),
  };
}

/** Returns core services that store `buildJournal(entries, goalOverrides)`. */
export async function createJournalServices(
  entries?: Partial<DataSetEntry>[],
  goalOverrides?: GoalOverrides,
) {
  const services = await createCoreServices();
  await loadDataSet(services, buildJournal(entries, goalOverrides));
  return services;
}
