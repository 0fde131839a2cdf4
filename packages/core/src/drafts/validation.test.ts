import { describe, expect, it } from 'vitest';

import { setCheckpoints } from './draft';
import { addDraftCheckpoint } from './edits';
import { generateDraftCheckpoints } from './replacement';
import { findInvalidField } from './validation';
import { buildDraftContext, buildNewDraft } from '../../test/draft-builders';

const context = buildDraftContext();
const longDraft = buildNewDraft({ targetDate: '2027-09-28' });

describe('findInvalidField', () => {
  it('accepts a new draft that has only a title', () => {
    expect(findInvalidField(buildNewDraft(), context.today)).toBeUndefined();
  });

  it.each([
    ['a blank title', buildNewDraft({ title: ' ' }), 'title'],
    ['a title of 81 characters', buildNewDraft({ title: 'a'.repeat(81) }), 'title'],
    [
      'a destination of 501 characters',
      buildNewDraft({ destination: 'a'.repeat(501) }),
      'destination',
    ],
    ['a target on the start date', buildNewDraft({ targetDate: '2025-01-01' }), 'dates'],
    ['a span of 1,001 days', buildNewDraft({ targetDate: '2027-09-29' }), 'dates'],
    ['a rhythm that would generate 72 checkpoints', longDraft, 'rhythm'],
    ['a list of 72 checkpoints', generateDraftCheckpoints(longDraft, context), 'list'],
    ['an emptied list', setCheckpoints(buildNewDraft(), []), 'list'],
    ['the first of two errors', buildNewDraft({ title: '', targetDate: '2024-01-01' }), 'title'],
  ])('finds %s', (_description, draft, expectedField) => {
    expect(findInvalidField(draft, context.today)).toBe(expectedField);
  });

  it('finds an untitled checkpoint', () => {
    const draft = addDraftCheckpoint(buildNewDraft(), context);

    expect(findInvalidField(draft, context.today)).toBe(`checkpoint:${draft.checkpoints[0].id}`);
  });

  it('ignores the rhythm limit once the list is filled', () => {
    const draft = generateDraftCheckpoints({ ...longDraft, rhythmUnit: 'month' }, context);

    expect(findInvalidField({ ...draft, rhythmUnit: 'week' }, context.today)).toBeUndefined();
  });
});
