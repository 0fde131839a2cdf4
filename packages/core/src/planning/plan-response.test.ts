import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parsePlanResponse } from './plan-response';
import { buildGoal } from '../../test/goal-builders';
import { addDays } from '../dates';
import { goalSchema } from '../goals';

const RANGE = { startDate: '2025-01-01', targetDate: '2025-03-31' };
const ITEM = { title: 'Draft outline', dueDate: '2025-02-01' };

function parseItems(...overrides) {
  const checkpoints = overrides.map((override) => ({ ...ITEM, ...override }));
  return parsePlanResponse({ checkpoints }, RANGE);
}

describe('parsePlanResponse', () => {
  it('returns only the title and the date of an item', () => {
    expect(parseItems({ status: 'done' })).toEqual([ITEM]);
  });

  it('clamps dates into the range', () => {
    const items = parseItems({ dueDate: '2024-12-31' }, { dueDate: '2030-01-01' });

    expect(items.map(({ dueDate }) => dueDate)).toEqual(['2025-01-01', '2025-03-31']);
  });

  it('sorts by date and keeps the order of items with the same date', () => {
    const items = parseItems({ title: 'C', dueDate: '2025-03-01' }, { title: 'A' }, { title: 'B' });

    expect(items.map(({ title }) => title)).toEqual(['A', 'B', 'C']);
  });

  it('keeps the first 60 items of the reply, not the earliest 60', () => {
    const firstItems = Array(60).fill(ITEM);

    expect(parseItems(...firstItems, { dueDate: '2025-01-02' })).toEqual(firstItems);
  });

  it('shortens a title to 80 code points without splitting an emoji', () => {
    const expectedTitle = `${'a'.repeat(79)}🎹`;

    expect(parseItems({ title: `${expectedTitle}🎹` })[0].title).toBe(expectedTitle);
  });

  it('puts a title on one line', () => {
    expect(parseItems({ title: ' Draft\r\n\toutline ' })).toEqual([ITEM]);
  });

  it.each([
    ['no body', undefined],
    ['a body that is text', '<html>'],
    ['a body without checkpoints', {}],
    ['no items', { checkpoints: [] }],
    ['an item that is null', { checkpoints: [null] }],
  ])('throws for %s', (_, body) => {
    expect(() => parsePlanResponse(body, RANGE)).toThrow();
  });

  it.each([
    ['a blank title', { title: ' \n' }],
    ['a title that is not text', { title: 5 }],
    ['an impossible date', { dueDate: '2025-02-29' }],
    ['a timestamp as its date', { dueDate: '2025-02-01T00:00:00Z' }],
    ['no date', { dueDate: undefined }],
  ])('throws if one item has %s', (_, override) => {
    expect(() => parseItems(ITEM, override)).toThrow();
  });

  it('turns any valid reply into the checkpoints of a valid goal', () => {
    const itemArbitrary = fc.record({
      title: fc.string({ unit: 'binary', maxLength: 120, size: 'max' }).map((text) => `a${text}`),
      dueDate: fc.integer({ min: -400, max: 400 }).map((days) => addDays(RANGE.startDate, days)),
    });
    const itemsArbitrary = fc.array(itemArbitrary, { minLength: 1, maxLength: 90, size: 'max' });

    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        const goal = buildGoal({ ...RANGE, checkpoints: parseItems(...items) });
        expect(goalSchema.safeParse(goal).error).toBeUndefined();
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
