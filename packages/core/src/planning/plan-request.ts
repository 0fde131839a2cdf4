import type { PlanRequest } from './schema';
import { getDateRangeError, goalFieldsSchema } from '../goals/schema';

// Parsing trims the text and drops every other field, so nothing else can leave the phone.
const sharedFieldsSchema = goalFieldsSchema
  .pick({
    title: true,
    destination: true,
    startDate: true,
    targetDate: true,
    rhythmUnit: true,
    rhythmInterval: true,
  })
  .refine((fields) => getDateRangeError(fields) === undefined);

// Android appends regional preferences to the language tag, as in `en-US-u-mu-celsius`.
const LANGUAGE_TAG_EXTENSIONS = /-[a-z]-.*/;

/** Returns `undefined` if the text or the dates of `goal` are invalid. */
export function buildPlanRequest(
  goal: Omit<PlanRequest, 'locale'>,
  languageTag: string,
): PlanRequest | undefined {
  const { data: fields } = sharedFieldsSchema.safeParse(goal);
  return fields && { ...fields, locale: languageTag.replace(LANGUAGE_TAG_EXTENSIONS, '') };
}
