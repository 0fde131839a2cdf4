import { describe, expect, it } from 'vitest';

import { createEditDraft } from './creation';
import { parseCheckpointList } from './list-parser';
import { addListItems, getListTextError, reviewListItems } from './list-review';
import { buildDraftContext, buildNewDraft, getTitles } from '../../test/draft-builders';
import { buildGoal } from '../../test/goal-builders';

function reviewText(text, draft = buildNewDraft({ targetDate: '2025-01-31' })) {
  return reviewListItems(draft, parseCheckpointList(text));
}

describe('reviewListItems', () => {
  it('spaces undated lines evenly, up to the target date', () => {
    expect(reviewText('A\nB\nC').map(({ dueDate }) => dueDate)).toEqual([
      '2025-01-11',
      '2025-01-21',
      '2025-01-31',
    ]);
  });

  it('spaces undated lines between their dated neighbors', () => {
    expect(reviewText('A\nB 2025-01-05\nC\nD\nE 2025-01-11')).toMatchObject([
      { dueDate: '2025-01-03', dateStatus: 'interpolated' },
      { dueDate: '2025-01-05', dateStatus: 'given' },
      { dueDate: '2025-01-07', dateStatus: 'interpolated' },
      { dueDate: '2025-01-09', dateStatus: 'interpolated' },
      { dueDate: '2025-01-11', dateStatus: 'given' },
    ]);
  });

  it('accepts the start date and the target date', () => {
    expect(reviewText('A 2025-01-01\nB 2025-01-31').filter(({ error }) => error)).toEqual([]);
  });

  it.each([
    ['a long title', 'a'.repeat(81), 'Keep it to 80 characters or fewer.'],
    ['a missing title', '2025-01-10', 'Give it a title.'],
    ['a date that does not exist', 'Run 2025-01-32', "2025-01-32 isn't on the calendar."],
    ['a date out of range', 'Run 2025-02-01', "2025-02-01 is outside this goal's dates."],
    ['two dates', 'Run 2025-01-10 – 2025-01-12', 'This line has two dates.'],
  ])('flags %s on its own line', (_description, line, message) => {
    expect(reviewText(`A\n${line}\nB`).map(({ error }) => error)).toEqual([
      undefined,
      expect.stringContaining(message),
      undefined,
    ]);
  });

  it('flags the lines above 60, counting the checkpoints that the draft has', () => {
    const items = reviewText('Run\n'.repeat(58), createEditDraft(buildGoal()));

    expect(items.findIndex(({ error }) => error?.includes('up to 60'))).toBe(57);
  });
});

describe('addListItems', () => {
  it('adds the items among the existing checkpoints, by date', () => {
    const items = parseCheckpointList('Buy shoes 2025-02-15');

    const draft = addListItems(createEditDraft(buildGoal()), items, buildDraftContext());

    expect(getTitles(draft)).toEqual(['Run 5 km', 'Buy shoes', 'Run 10 km', 'Race day']);
  });
});

describe('getListTextError', () => {
  it('accepts 120 lines for review', () => {
    expect(getListTextError('Run\n'.repeat(120))).toBeUndefined();
  });

  it.each([
    ['blank text', ' \n- \n', 'at least one line'],
    ['121 lines', 'Run\n'.repeat(121), 'This list has 121 lines'],
    ['20,001 characters', 'a'.repeat(20_001), '20,000 characters or fewer'],
  ])('refuses %s', (_description, text, message) => {
    expect(getListTextError(text)).toContain(message);
  });
});
