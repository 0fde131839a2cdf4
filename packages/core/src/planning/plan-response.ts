import { z } from 'zod';

import { calendarDateSchema, clampDate, compareDates, type DateRange } from '../dates';
import { MAX_CHECKPOINT_COUNT, MAX_TITLE_LENGTH } from '../goals/schema';
import { truncateText } from '../text';
import type { PlanItem } from './schema';

const planItemSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1)
    .transform((title) => truncateText(title.replace(/\s+/g, ' '), MAX_TITLE_LENGTH)),
  dueDate: calendarDateSchema,
});

const planResponseSchema = z.object({ checkpoints: z.array(planItemSchema).min(1) });

/**
 * Returns the first 60 items in date order, with one-line titles of at most 80 characters and
 * dates within `range`. Throws if `body` has no items, a blank title or an impossible date.
 */
export function parsePlanResponse(body: unknown, range: DateRange): PlanItem[] {
  return planResponseSchema
    .parse(body)
    .checkpoints.slice(0, MAX_CHECKPOINT_COUNT)
    .map(({ title, dueDate }) => ({ title, dueDate: clampDate(dueDate, range) }))
    .sort((left, right) => compareDates(left.dueDate, right.dueDate));
}
