import assert from 'node:assert/strict';

import { checkpointOperations } from './checkpoint-operations';
import { deviceOperations } from './device-operations';
import { createGoal, goalOperations } from './goal-operations';
import { journalOperations } from './journal-operations';
import type { Command, OperationContext } from './operation';
import type { Goal } from '../../src';

const DEFAULT_WEIGHT = 6;

/** Operations that delete data are rare, so that the data can grow. */
const WEIGHTS: Record<string, number> = {
  completeCheckpoint: 12,
  saveEntry: 18,
  deleteEntry: 3,
  deleteGoal: 3,
  createBackup: 3,
  restoreBackup: 3,
  deleteAllData: 1,
};

const WEIGHTED_OPERATIONS = Object.entries({
  ...goalOperations,
  ...checkpointOperations,
  ...journalOperations,
  ...deviceOperations,
}).flatMap(([name, createCommand]) =>
  Array.from({ length: WEIGHTS[name] ?? DEFAULT_WEIGHT }, () => ({ name, createCommand })),
);

/** Picks an operation and its target. Without a goal, the only choice is to create one. */
export function pickCommand(
  context: OperationContext,
  storedGoals: Goal[],
): Command & { name: string } {
  const { model, random } = context;
  if (storedGoals.length === 0) return { name: 'createGoal', ...createGoal(context) };

  const storedGoal = random.pickItem(storedGoals);
  const goal = model.goals.find(({ id }) => id === storedGoal.id);
  assert(goal, `The model has no goal with id ${storedGoal.id}`);
  const checkpoint = random.pickItem(model.checkpoints.filter(({ goalId }) => goalId === goal.id));

  const { name, createCommand } = random.pickItem(WEIGHTED_OPERATIONS);
  return { name, ...createCommand({ ...context, goal, checkpoint, storedGoal }) };
}
