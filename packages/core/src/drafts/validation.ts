import { z } from 'zod';

import type { DraftCheckpoint, GoalDraft } from './draft';
import { isRhythmWithinLimit } from './replacement';
import { isDateInRange, type CalendarDate } from '../dates';
import { getDateRangeError, goalFieldsSchema, titleSchema, validateSchedule } from '../goals';

/** A part of the goal form that can show an error. */
export type DraftField =
  'title' | 'destination' | 'dates' | 'rhythm' | 'list' | `checkpoint:${string}`;

const scheduleSchema = z.custom<GoalDraft>().superRefine(validateSchedule);

export function getTitleError(title: string): string | undefined {
  return titleSchema.safeParse(title).error?.issues[0]?.message;
}

export function getDestinationError(destination: string): string | undefined {
  return goalFieldsSchema.shape.destination.safeParse(destination).error?.issues[0]?.message;
}

/** Returns the message for a list that is empty or too long. */
export function getListError(draft: GoalDraft): string | undefined {
  if (draft.isListUntouched) return undefined;
  const issues = scheduleSchema.safeParse(draft).error?.issues;
  return issues?.find(({ path }) => path.join('.') === 'checkpoints')?.message;
}

/** Returns the first done checkpoint outside the draft's dates. */
export function findExcludedCheckpoint(draft: GoalDraft): DraftCheckpoint | undefined {
  return draft.checkpoints.find(
    ({ status, dueDate }) => status === 'done' && !isDateInRange(dueDate, draft),
  );
}

export function hasValidDates(draft: GoalDraft): boolean {
  return !getDateRangeError(draft) && !findExcludedCheckpoint(draft);
}

/** Checks only the fields that describe the goal, which a planner needs. */
export function findInvalidGoalField(draft: GoalDraft): DraftField | undefined {
  if (getTitleError(draft.title)) return 'title';
  if (getDestinationError(draft.destination)) return 'destination';
  return hasValidDates(draft) ? undefined : 'dates';
}

/** Returns the first field that prevents saving, in the form's order. */
export function findInvalidField(draft: GoalDraft, today: CalendarDate): DraftField | undefined {
  const goalField = findInvalidGoalField(draft);
  if (goalField) return goalField;
  if (draft.isListUntouched && !isRhythmWithinLimit(draft, today)) return 'rhythm';

  const checkpoint = draft.checkpoints.find(({ title }) => getTitleError(title));
  if (checkpoint) return `checkpoint:${checkpoint.id}`;
  return getListError(draft) ? 'list' : undefined;
}
