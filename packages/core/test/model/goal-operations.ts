import { expect } from 'vitest';

import { toModelCheckpoint, type Model } from './model';
import type { Command, GoalContext, OperationContext, Operations } from './operation';
import * as core from '../../src';

function isSpanInvalid({ startDate, targetDate }: core.DateRange): boolean {
  const spanDays = core.countDaysBetween(startDate, targetDate);
  return spanDays < 1 || spanDays > 1000;
}

/** Gives the model the pending checkpoints of `draft`. Done ones must stay as they are. */
async function saveDraft({ services, model }: OperationContext, draft: core.GoalDraft) {
  await core.saveGoalDraft(services, draft);
  model.checkpoints = [
    ...model.checkpoints.filter(({ goalId, completedAt }) => goalId !== draft.id || completedAt),
    ...draft.checkpoints
      .filter(({ status }) => status === 'pending')
      .map((checkpoint) => toModelCheckpoint({ ...checkpoint, goalId: draft.id })),
  ];
}

/** Returns the saved and the unsaved entries. The draft of a new entry has its checkpoint's ID. */
function getEntryReferences({ checkpoints, drafts, entries }: Model) {
  const unsavedEntries = drafts
    .filter((draft) => checkpoints.some(({ id }) => id === draft.id))
    .map(({ id }) => ({ id, checkpointId: id }));
  return [...entries, ...unsavedEntries];
}

function openEditDraft({ storedGoal, model, today }: GoalContext): core.GoalDraft {
  const entries = getEntryReferences(model);
  return core.mergeStoredGoal(core.createEditDraft(storedGoal), storedGoal, entries, today);
}

export function createGoal(context: OperationContext): Command {
  const { model, random, today } = context;
  const startDate = core.addDays(today, random.getInteger(-60, 10));
  const spanDays = random.pickItem([0, 1, 30, 45, 60, 90, 120, 420, 1000, 1001]);
  const fields = { title: random.getText(), remindersEnabled: random.getBoolean(0.7) };
  const range = { startDate, targetDate: core.addDays(startDate, spanDays) };
  const draft = core.generateDraftCheckpoints(
    {
      ...core.setDraftDates(core.createBlankDraft([], context), range, today),
      ...fields,
      rhythmUnit: random.pickItem(core.RHYTHM_UNITS),
      rhythmInterval: random.getInteger(1, 4),
    },
    context,
  );

  return {
    isInvalid: isSpanInvalid(range) || draft.checkpoints.length > 60,
    async run() {
      await saveDraft(context, draft);
      model.goals.push({ ...fields, ...range, id: draft.id, isArchived: false });
    },
  };
}

export const goalOperations: Operations<GoalContext> = {
  createGoal,

  editGoalFields(context) {
    const { goal, storedGoal, random, today } = context;
    const fields = { title: random.getText(), remindersEnabled: random.getBoolean(0.7) };
    const range = {
      startDate: core.addDays(goal.startDate, random.pickItem([-10, 0, 0, 10])),
      targetDate: core.addDays(goal.targetDate, random.getInteger(-30, 60)),
    };
    const excludesDoneCheckpoint = storedGoal.checkpoints.some(
      ({ status, dueDate }) => status === 'done' && !core.isDateInRange(dueDate, range),
    );
    return {
      isInvalid: goal.isArchived || isSpanInvalid(range) || excludesDoneCheckpoint,
      async run() {
        const draft = core.setDraftDates(openEditDraft(context), range, today);
        await saveDraft(context, { ...draft, ...fields });
        Object.assign(goal, fields, range);
      },
    };
  },

  removeCheckpoint(context) {
    const draft = core.removeDraftCheckpoint(openEditDraft(context), context.checkpoint.id);
    return {
      isInvalid: context.goal.isArchived || draft.checkpoints.length === 0,
      run: () => saveDraft(context, draft),
    };
  },

  applyPlan(context) {
    const { goal, model, random } = context;
    const items = Array.from({ length: random.pickItem([1, 2, 3, 5, 8, 60]) }, () => ({
      title: random.getText(),
      dueDate: random.getDate(goal),
    }));
    return {
      isInvalid: goal.isArchived,
      async run() {
        const entries = getEntryReferences(model);
        await saveDraft(context, core.applyPlan(openEditDraft(context), items, context));
        const checkpointIds = model.checkpoints.map(({ id }) => id);
        for (const entry of entries) expect(checkpointIds).toContain(entry.checkpointId);
      },
    };
  },

  rescheduleGoal(context) {
    const { services, model, random, goal, storedGoal, today } = context;
    const strategy = random.pickItem(core.RESCHEDULE_STRATEGIES);
    const isOverdue = core.getGoalProgress(storedGoal, today).overdueCount > 0;
    const isUnavailable = core.getRescheduleError(storedGoal, strategy, today) !== undefined;
    return {
      isInvalid: isOverdue && (goal.isArchived || isUnavailable),
      async run() {
        const result = await core.applyReschedule(services, { goalId: goal.id, strategy, today });
        expect(core.getGoalProgress(result, today).overdueCount).toBe(0);
        goal.targetDate = result.targetDate;
        for (const checkpoint of model.checkpoints.filter(({ completedAt }) => !completedAt)) {
          const moved = result.checkpoints.find(({ id }) => id === checkpoint.id);
          if (moved) checkpoint.dueDate = moved.dueDate;
        }
      },
    };
  },

  reorderGoals: ({ services, model, random, goal }) => ({
    async run() {
      const targetGoal = random.pickItem(model.goals);
      const targetIndex = model.goals.indexOf(targetGoal);
      await core.reorderGoals(services, { goalId: goal.id, targetGoalId: targetGoal.id });
      model.goals = model.goals.filter((other) => other !== goal);
      model.goals.splice(targetIndex, 0, goal);
    },
  }),

  archiveOrRestoreGoal: ({ services, random, goal }) => ({
    async run() {
      goal.isArchived = random.getBoolean(0.3);
      await (goal.isArchived ? core.archiveGoal : core.restoreGoal)(services, goal.id);
    },
  }),

  deleteGoal: ({ services, model, goal }) => ({
    async run() {
      await core.deleteGoal(services, goal.id);
      model.goals = model.goals.filter((other) => other !== goal);
    },
  }),
};
