import { describe, expect, it } from 'vitest';

import { createSearchExcerpt } from './search-terms';

describe('createSearchExcerpt', () => {
  it.each([
    ['an accent', 'cafe', 'At the ', 'Café', ' today'],
    ['a combining accent', 'cafe', 'At the ', 'Cafe\u0301', ' today'],
    ['characters that expand', 'bahn', 'Straße… ', 'Bahn', 'hof'],
    ['emoji', 'run', '🏃🏃', 'run', '🏃'],
    ['Chinese', '跑步', '今天去', '跑步', '了'],
  ])('locates the match in a note with %s', (_description, query, before, match, after) => {
    expect(createSearchExcerpt(before + match + after, query)).toEqual({ before, match, after });
  });

  it('starts a few words before a match that is deep in the note', () => {
    const excerpt = createSearchExcerpt(`${'kilometre\n'.repeat(100)}finish`, 'finish');

    expect(excerpt.before).toBe('…kilometre kilometre kilometre ');
  });

  it.each(['', 'rain'])('returns null for the query "%s"', (query) => {
    expect(createSearchExcerpt('Frost', query)).toBeNull();
  });
});
