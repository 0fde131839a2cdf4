import { normalizeSearchText } from '../text';

/** A note split around a match. `before` is shortened, so that the match is near the start. */
export interface SearchExcerpt {
  before: string;
  match: string;
  after: string;
}

/** Bounds the size of the SQL statement when a whole paragraph is pasted as the query. */
const MAX_TERM_COUNT = 16;
const MAX_CONTEXT_LENGTH = 40;

/** Returns the distinct normalized words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(query).match(/\S+/g))].slice(0, MAX_TERM_COUNT);
}

/** Maps an offset in the normalized text back to `text`, whose length can differ, by bisection. */
function findOriginalOffset(text: string, normalizedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalizeSearchText(text.slice(0, middle)).length <= normalizedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function shortenContext(context: string): string {
  const characters = Array.from(context);
  if (characters.length <= MAX_CONTEXT_LENGTH) return context;

  const tail = characters.slice(-MAX_CONTEXT_LENGTH).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

/** Splits `note` around the first term of `query` that it contains. Returns `null` if it has none. */
export function createSearchExcerpt(note: string, query: string): SearchExcerpt | null {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return null;

  const text = note.replace(/\s+/g, ' ');
  const normalizedText = normalizeSearchText(text);
  const term = terms.find((candidate) => normalizedText.includes(candidate));
  if (term === undefined) return null;

  const normalizedStart = normalizedText.indexOf(term);
  const start = findOriginalOffset(text, normalizedStart);
  const end = findOriginalOffset(text, normalizedStart + term.length);
  return {
    before: shortenContext(text.slice(0, start)),
    match: text.slice(start, end),
    after: text.slice(end),
  };
}
