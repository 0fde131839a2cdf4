import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { GOAL_TEMPLATES, hasCustomGoalText } from './catalog';
import { applyTemplate, TEMPLATE_CATEGORIES } from './template';
import {
  buildDraftContext,
  buildNewDraft,
  dateArbitrary,
  getDueDates,
} from '../../test/draft-builders';
import { findInvalidField, generateCheckpointDates } from '../drafts';

const PROPERTY_OPTIONS = { seed: 20250101, examples: [['2024-02-29'], ['2025-01-31']] };

describe('GOAL_TEMPLATES', () => {
  it('has twelve distinct IDs', () => {
    expect(new Set(GOAL_TEMPLATES.map(({ id }) => id)).size).toBe(12);
  });

  it.each(TEMPLATE_CATEGORIES)('has two templates for %s', (category) => {
    expect(GOAL_TEMPLATES.filter((template) => template.category === category)).toHaveLength(2);
  });
});

describe.each(GOAL_TEMPLATES)('template $id', (template) => {
  it('has 6 to 12 checkpoints', () => {
    expect(template.checkpointTitles.length).toBeGreaterThanOrEqual(6);
    expect(template.checkpointTitles.length).toBeLessThanOrEqual(12);
  });

  it('is a valid goal from any start date', () => {
    fc.assert(
      fc.property(dateArbitrary, (today) => {
        const draft = applyTemplate(buildNewDraft(), template, buildDraftContext(today));

        expect(findInvalidField(draft, today)).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('follows its rhythm from any start date', () => {
    fc.assert(
      fc.property(dateArbitrary, (today) => {
        const draft = applyTemplate(buildNewDraft(), template, buildDraftContext(today));

        expect(getDueDates(draft)).toEqual(generateCheckpointDates(draft));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('hasCustomGoalText', () => {
  const templateDraft = applyTemplate(buildNewDraft(), GOAL_TEMPLATES[0], buildDraftContext());

  it.each([
    ['a blank draft', false, buildNewDraft({ title: '' })],
    ["a template's own text", false, templateDraft],
    ['a typed title', true, buildNewDraft({ title: 'Mine' })],
    ['a changed destination', true, { ...templateDraft, destination: 'Mine' }],
  ])('for %s is %s', (_description, expected, draft) => {
    expect(hasCustomGoalText(draft)).toBe(expected);
  });
});
