import type { GoalContext, Operations } from './operation';
import * as core from '../../src';

export const checkpointOperations: Operations<GoalContext> = {
  completeCheckpoint: ({ services, goal, checkpoint }) => ({
    isInvalid: goal.isArchived && checkpoint.completedAt === null,
    async run() {
      await core.completeCheckpoint(services, checkpoint);
      checkpoint.completedAt ??= core.getTimestamp(services.clock);
    },
  }),

  revertCompletion: ({ services, goal, checkpoint }) => ({
    isInvalid: goal.isArchived && checkpoint.completedAt !== null,
    async run() {
      await core.revertCheckpointCompletion(services, checkpoint);
      checkpoint.completedAt = null;
    },
  }),

  renameCheckpoint({ services, random, goal, checkpoint }) {
    const isTitleInvalid = random.getBoolean(0.2);
    const title = isTitleInvalid ? random.pickItem([' ', 'a'.repeat(81)]) : random.getText();
    return {
      isInvalid: goal.isArchived || isTitleInvalid,
      async run() {
        await core.renameCheckpoint(services, { ...checkpoint, title });
        checkpoint.title = title;
      },
    };
  },

  setDueDate({ services, random, goal, checkpoint }) {
    const dueDate = core.addDays(random.getDate(goal), random.getInteger(-3, 3));
    return {
      isInvalid:
        goal.isArchived || checkpoint.completedAt !== null || !core.isDateInRange(dueDate, goal),
      async run() {
        await core.setCheckpointDueDate(services, { ...checkpoint, dueDate });
        checkpoint.dueDate = dueDate;
      },
    };
  },
};
