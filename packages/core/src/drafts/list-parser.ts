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

/** A hyphen or a plus before a digit is a sign, as in "-5 kg". U+F0B7 is Microsoft Word's bullet. */
const BULLET =
  /^(?:(?:[-+*>–—]|#{1,6})(?=\s|$)|[-–—](?!\d)|[•◦▪▫‣⁃·・●○■□☐☑☒✓✔✅⬜→➤\uf0b7]\ufe0f?)\s*/;
/** Punctuation before another digit is part of a number, as in "2.5 km" or "5 - 10 km". */
const NUMBERING =
  /^(?:\(?\d{1,3}[)）、\t]|\d{1,3}[.．,;](?!\d)|\d{1,3}(?::| [-–—]) (?!\d)|\(?[a-zA-Z]\)\s|(?:[a-z]|[ivx]{2,4})[.)]\s|\d\ufe0f?\u20e3)\s*/;
const CHECKBOX = /^\[[ xX]?\]\s*/;

const DATE = DATE_PATTERN.source;
const ENCLOSED_DATE = `\\( ?${DATE} ?\\)|\\[${DATE}\\]`;
const SEPARATOR = '[\\s,;:|–—-]';
const LEADING_DATE = new RegExp(
  `^(?:${ENCLOSED_DATE}|${DATE}(?:${SEPARATOR}|$))(?:(?!-\\d)${SEPARATOR})*`,
);
// The lookbehinds anchor a match at the start of a run of separators, which keeps matching linear.
const TRAILING_DATE = new RegExp(
  `(?<!${SEPARATOR})(?:${SEPARATOR}*(?:${ENCLOSED_DATE})|${SEPARATOR}+${DATE})\\.?$`,
);
const EMPTY_OUTER_CELLS = /^[\s,;|]+|(?<![\s,;|])[\s,;|]+$/g;
/** Matches blank lines, empty spreadsheet rows, and Markdown rules and code fences. */
const EMPTY_LINE = new RegExp(`^(?:${SEPARATOR}*|\`{3}\\w*)$`);

/** A line break inside a cell does not end its row. */
function unquoteCell(cell: string): string {
  return cell.slice(1, -1).replace(/""/g, '"').replace(/\s+/g, ' ');
}

function stripFormatting(line: string): string {
  return line
    .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/(?!\t)[\s\p{Cc}]/gu, ' ')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/\*\*([^*]+)\*\*/g, '$1')
    .replace(EMPTY_OUTER_CELLS, '')
    .replace(BULLET, '')
    .replace(CHECKBOX, '')
    .replace(NUMBERING, '')
    .replace(CHECKBOX, '');
}

function parseLine(line: string): ListItem {
  const pattern = LEADING_DATE.test(line) ? LEADING_DATE : TRAILING_DATE;

  return {
    title: line.replace(pattern, '').replace(/\s+/g, ' '),
    dueDate: pattern.exec(line)?.[0].match(DATE_PATTERN)?.[0] ?? null,
  };
}

/**
 * Returns one item for each line that is not blank, valid or not. A date at the start or the end
 * of a line is its `dueDate`. A second date stays in the title.
 */
export function parseCheckpointList(text: string): ListItem[] {
  return text
    .replace(QUOTED_CELL, unquoteCell)
    .split(LINE_BREAK)
    .map(stripFormatting)
    .filter((line) => !EMPTY_LINE.test(line))
    .map(parseLine);
}
