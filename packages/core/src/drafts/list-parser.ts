import { stripListMarkers } from './list-markers';

export interface ListItem {
  title: string;
  /** Has the form `YYYY-MM-DD`, but may be a date that does not exist. */
  dueDate: string | null;
}

export const DATE_PATTERN = /\d{4}-\d{2}-\d{2}/;

const QUOTED_TEXT = '"(?:[^"]|"")*"';
/** A quoted spreadsheet cell touches a delimiter, unlike the quotation in `"Emma", then rest`. */
const QUOTED_CELL = new RegExp(
  `^${QUOTED_TEXT}(?=\\t|[,;](?! \\D))|(?<=[\\t,;])${QUOTED_TEXT}(?=[\\t,;]|$)`,
  'gm',
);
const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

const DATE = DATE_PATTERN.source;
const ENCLOSED_DATE = `[(（[] ?(?:(?:[Dd]ue|[Bb]y):? )?${DATE} ?[)）\\]]`;
const SEPARATOR = '(?:->|📅|[\\s,;:|·→，：–—-])';
const LEADING_DATE = new RegExp(
  `^(?:${ENCLOSED_DATE}|${DATE}(?:${SEPARATOR}|$))(?:(?!-\\d)${SEPARATOR})*`,
);
// The lookbehinds anchor a match at the start of a run of separators, which keeps matching linear.
const TRAILING_DATE = new RegExp(
  `(?<!${SEPARATOR})(?:${SEPARATOR}*(?:${ENCLOSED_DATE})|${SEPARATOR}+(?:by )?${DATE})\\.?$`,
);
const CELL_DELIMITER = '(?:\\t| \\| )';
const INNER_DATE_CELL = new RegExp(`${CELL_DELIMITER}${DATE}(?=${CELL_DELIMITER})`);
const DUE_DATE_PATTERNS = [LEADING_DATE, TRAILING_DATE, INNER_DATE_CELL];

const EMPTY_OUTER_CELLS = /^[\s,;|]+|(?<![\s,;|])[\s,;|]+$/g;
/** Matches blank lines, empty spreadsheet rows, and Markdown rules and code fences. */
const EMPTY_LINE = new RegExp(`^(?:${SEPARATOR}*|[*_=]{3,}|\`{3}\\w*)$`);

const INVISIBLE_CHARACTER = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const PAIRED_EMPHASIS = /(\*\*|~~|`)([^*`].*?)\1/g;
/** An asterisk beside a letter or a digit is an operator, as in "3*10 squats". */
const ASTERISK_EMPHASIS = /\B\*([^\s*][^*]*)\*\B/g;

/** A line break inside a cell does not end its row. */
function unquoteCell(cell: string): string {
  return cell.slice(1, -1).replace(/""/g, '"').replace(/\s+/g, ' ');
}

function stripFormatting(line: string): string {
  return line
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/(?!\t)[\s\p{Cc}]/gu, ' ')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(PAIRED_EMPHASIS, '$2')
    .replace(ASTERISK_EMPHASIS, '$1')
    .replace(EMPTY_OUTER_CELLS, '');
}

function hasContent(line: string): boolean {
  return !EMPTY_LINE.test(line);
}

function parseLine(line: string): ListItem {
  const pattern = DUE_DATE_PATTERNS.find((candidate) => candidate.test(line));
  const title = pattern ? line.replace(pattern, '') : line;

  return {
    title: title.replace(/\s+/g, ' '),
    dueDate: pattern?.exec(line)?.[0].match(DATE_PATTERN)?.[0] ?? null,
  };
}

/**
 * Returns one item for each line that is not blank, valid or not. A date at the start or the end
 * of a line, or in a cell of its own, is its `dueDate`. A second date stays in the title.
 */
export function parseCheckpointList(text: string): ListItem[] {
  const lines = text.replace(QUOTED_CELL, unquoteCell).split(LINE_BREAK).map(stripFormatting);
  return stripListMarkers(lines.filter(hasContent)).filter(hasContent).map(parseLine);
}
