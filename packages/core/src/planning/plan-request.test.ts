import { describe, expect, it } from 'vitest';

import { buildPlanRequest } from './plan-request';
import { buildGoal } from '../../test/goal-builders';
import { PLAN_REQUEST } from '../../test/plan-request';

describe('buildPlanRequest', () => {
  it('takes only the title, destination, dates and rhythm from a goal', () => {
    const goal = buildGoal({ title: 'Learn Clair de Lune', destination: 'Play it from memory' });

    expect(buildPlanRequest(goal, 'en-US')).toStrictEqual(PLAN_REQUEST);
  });

  it('trims the text', () => {
    const goal = buildGoal({ title: ' Piano ', destination: '\n' });

    expect(buildPlanRequest(goal, 'en-US')).toMatchObject({ title: 'Piano', destination: '' });
  });

  it.each([
    ['en-US-u-fw-mon-mu-celsius', 'en-US'],
    ['zh-Hant-TW', 'zh-Hant-TW'],
  ])('sends the language tag %s as %s', (languageTag, expectedLocale) => {
    expect(buildPlanRequest(buildGoal(), languageTag).locale).toBe(expectedLocale);
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['a destination of 501 characters', { destination: 'a'.repeat(501) }],
    ['a target date before the start date', { targetDate: '2024-12-31' }],
  ])('returns undefined for %s', (_, overrides) => {
    expect(buildPlanRequest(buildGoal(overrides), 'en-US')).toBeUndefined();
  });
});
