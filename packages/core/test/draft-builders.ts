import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { addDays, type DateRange } from '../src/dates';
import { createBlankDraft, setDraftDates, type DraftContext, type GoalDraft } from '../src/drafts';
import { MAX_SPAN_DAYS } from '../src/goals';

export function buildDraftContext(today = '2025-01-01'): DraftContext {
  return { createId: randomUUID, today };
}

/** Builds the draft of a new goal, by default biweekly from 2025-01-01 to 2025-04-01. */
export function buildNewDraft(overrides: Partial<GoalDraft> = {}): GoalDraft {
  const context = buildDraftContext();
  const draft = { ...createBlankDraft([], context), title: 'Learn to swim', ...overrides };
  return setDraftDates(draft, {}, context.today);
}

export function getTitles(plan: { checkpoints: { title: string }[] }): string[] {
  return plan.checkpoints.map(({ title }) => title);
}

export function getDueDates(plan: { checkpoints: { dueDate: string }[] }): string[] {
  return plan.checkpoints.map(({ dueDate }) => dueDate);
}

/** Any day of the years 2000 to 2099. */
export const dateArbitrary = fc.nat(36_524).map((dayCount) => addDays('2000-01-01', dayCount));

export const rangeArbitrary = fc
  .tuple(dateArbitrary, fc.integer({ min: 1, max: MAX_SPAN_DAYS }))
  .map(([startDate, spanDays]): DateRange => ({
    startDate,
    targetDate: addDays(startDate, spanDays),
  }));
