import { z } from 'zod';

import { countDaysBetween } from '../dates.js';

export const MAX_TITLE_LENGTH = 80;
export const MAX_CHECKPOINT_COUNT = 60;
const MAX_DESTINATION_LENGTH = 500;
const MAX_LOCALE_LENGTH = 100;
export const MAX_SPAN_DAYS = 1000;

function isLanguageTag(value: string): boolean {
  try {
    Intl.getCanonicalLocales(value);
    return true;
  } catch {
    return false;
  }
}

// zod measures string length in Unicode code points, as the app does.
const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

export const planRequestSchema = z
  .strictObject({
    title: titleSchema,
    destination: z.string().trim().max(MAX_DESTINATION_LENGTH),
    startDate: z.iso.date(),
    targetDate: z.iso.date().meta({ description: `1 to ${MAX_SPAN_DAYS} days after startDate.` }),
    rhythmUnit: z.enum(['week', 'month']),
    rhythmInterval: z.int().min(1).max(4),
    locale: z
      .string()
      .max(MAX_LOCALE_LENGTH)
      .refine(isLanguageTag, 'Expected a BCP 47 language tag')
      .meta({ description: 'The BCP 47 language tag for checkpoint titles.', example: 'en-US' }),
  })
  .refine(
    ({ startDate, targetDate }) => {
      const spanDays = countDaysBetween(startDate, targetDate);
      return spanDays >= 1 && spanDays <= MAX_SPAN_DAYS;
    },
    { path: ['targetDate'], error: `Expected a date 1 to ${MAX_SPAN_DAYS} days after startDate` },
  )
  .meta({ id: 'PlanRequest' });

const checkpointSchema = z
  .object({ title: titleSchema, dueDate: z.iso.date() })
  .meta({ id: 'PlanCheckpoint' });

export const planResponseSchema = z
  .object({ checkpoints: z.array(checkpointSchema).min(1).max(MAX_CHECKPOINT_COUNT) })
  .meta({ id: 'PlanResponse' });

export type PlanRequest = z.infer<typeof planRequestSchema>;
export type PlanResponse = z.infer<typeof planResponseSchema>;
