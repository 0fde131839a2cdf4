import { z } from 'zod';

/** Counts Unicode code points after trimming, so an emoji outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.trim()).slice(0, maxLength).join('').trimEnd();
}

/** Returns a schema that trims a string and refuses more than `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Keep it to ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    );
}

/** Characters that Unicode does not decompose, and the quotes that iOS substitutes while typing. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const SEARCH_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g');

/** Folds case, accents and character width. SQLite itself folds case only for ASCII. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(SEARCH_EQUIVALENT_PATTERN, (character) => SEARCH_EQUIVALENTS[character] ?? character);
}
