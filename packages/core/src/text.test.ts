import { describe, expect, it } from 'vitest';

import { countCharacters, normalizeSearchText, truncateText } from './text';

describe('countCharacters', () => {
  it('counts code points after trimming', () => {
    expect(countCharacters(' a🏃\n')).toBe(2);
  });
});

describe('truncateText', () => {
  it('never splits a surrogate pair', () => {
    expect(truncateText('a🏃🏃', 2)).toBe('a🏃');
  });
});

describe('normalizeSearchText', () => {
  it.each([
    ['Crème Brûlée', 'creme brulee'],
    ['Łódź, Tromsø, Đà Nẵng', 'lodz, tromso, da nang'],
    ['Straße', 'strasse'],
    ['İstanbul ılık', 'istanbul ilik'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['ＲＵＮ', 'run'],
    ['마라톤', '마라톤'],
  ])('folds "%s" to "%s"', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});
