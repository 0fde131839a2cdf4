import { z } from 'zod';

import {
  calendarDateSchema,
  countDaysBetween,
  isDateInRange,
  timestampSchema,
  type CalendarDate,
  type DateRange,
} from '../dates';
import { createTextSchema } from '../text';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESTINATION_LENGTH = 500;
export const MAX_SPAN_DAYS = 1000;
export const MAX_CHECKPOINT_COUNT = 60;
export const MAX_RHYTHM_INTERVAL = 4;

export const GOAL_COLORS = ['gold', 'violet', 'teal', 'pink', 'blue'] as const;
export const GOAL_STATUSES = ['active', 'completed', 'archived'] as const;
export const RHYTHM_UNITS = ['week', 'month'] as const;
export const CHECKPOINT_STATUSES = ['pending', 'done'] as const;
export const CHECKPOINT_SOURCES = ['manual', 'generated', 'ai'] as const;

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH).refine(
  (title) => title !== '',
  'Give it a title.',
);

export const rhythmSchema = z.object({
  rhythmUnit: z.enum(RHYTHM_UNITS),
  rhythmInterval: z.number().int().min(1).max(MAX_RHYTHM_INTERVAL),
});

export const checkpointSchema = z.object({
  id: z.string().uuid(),
  goalId: z.string().uuid(),
  title: titleSchema,
  dueDate: calendarDateSchema,
  index: z.number().int().nonnegative().lt(MAX_CHECKPOINT_COUNT),
  status: z.enum(CHECKPOINT_STATUSES),
  completedAt: timestampSchema.nullable(),
  source: z.enum(CHECKPOINT_SOURCES),
});

export const goalFieldsSchema = rhythmSchema.extend({
  id: z.string().uuid(),
  title: titleSchema,
  destination: createTextSchema(MAX_DESTINATION_LENGTH),
  startDate: calendarDateSchema,
  targetDate: calendarDateSchema,
  color: z.enum(GOAL_COLORS),
  status: z.enum(GOAL_STATUSES),
  sortOrder: z.number().int().safe(),
  remindersEnabled: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Returns the message for an invalid range, or `undefined` for a valid one. */
export function getDateRangeError(range: DateRange): string | undefined {
  const spanDays = countDaysBetween(range.startDate, range.targetDate);
  if (spanDays < 1) return 'Choose a target date after the start date.';
  if (spanDays > MAX_SPAN_DAYS) return 'A goal can span up to 1,000 days. Choose a closer target.';
  return undefined;
}

/** The rules that span a goal's fields, as a `superRefine` callback. */
export function validateSchedule(
  goal: DateRange & { checkpoints: { dueDate: CalendarDate }[] },
  context: z.RefinementCtx,
): void {
  const addIssue = (path: (string | number)[], message: string) => {
    context.addIssue({ code: 'custom', path, message });
  };

  if (goal.checkpoints.length === 0) addIssue(['checkpoints'], 'Add at least one checkpoint.');
  if (goal.checkpoints.length > MAX_CHECKPOINT_COUNT) {
    addIssue(['checkpoints'], `A goal holds up to ${MAX_CHECKPOINT_COUNT} checkpoints.`);
  }

  const rangeError = getDateRangeError(goal);
  if (rangeError) {
    addIssue(['targetDate'], rangeError);
    return;
  }
  goal.checkpoints.forEach(({ dueDate }, index) => {
    if (!isDateInRange(dueDate, goal)) {
      addIssue(
        ['checkpoints', index, 'dueDate'],
        'Choose a date between the start and the target.',
      );
    }
  });
}

export const goalSchema = goalFieldsSchema
  .extend({ checkpoints: z.array(checkpointSchema) })
  .superRefine(validateSchedule);

/** `checkpoints` is in display order: by `dueDate`, then by `index`. */
export type Goal = z.infer<typeof goalSchema>;
export type GoalColor = Goal['color'];
export type GoalStatus = Goal['status'];
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type Rhythm = z.infer<typeof rhythmSchema>;
