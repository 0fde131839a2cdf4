function joinPatterns(patterns: RegExp[]): string {
  return `(?:${patterns.map(({ source }) => source).join('|')})\\s*`;
}

const BULLET = joinPatterns([
  /(?:[-+*>–—]|[-=]>|#{1,6})(?=\s|$)/,
  // A hyphen before a digit is a sign, as in "-5 kg".
  /[-–—](?![\s\d>]|$)/,
  /(?:[•‣⁃·∙⦁・■-◿★☆☐-☒✓✔✅❑❖⬜→➔-➤]|🔲|🔸|🔹|👉)\ufe0f?/,
  // Microsoft Word's bullets are characters of its symbol fonts.
  /[\uf020-\uf0ff]|[o§]\t/,
  // The checkboxes of Markdown and of spreadsheets.
  /\[[ xX✓]?\]|(?:TRUE|FALSE)\t/,
]);

const NUMBERING = joinPatterns([
  /\(?\d{1,3}(?:\.?\)|[）、\t]|- | \|)/,
  /(?:\d{1,2}\.){2,}\s/,
  // Punctuation before another digit is part of a number, as in "2.5 km" or "5 - 10 km".
  /\d{1,3}(?:[.．,;]|: | [-–—] )(?!\d)/,
  /[０-９]{1,3}[．、）](?![０-９])/,
  /\(?[a-zA-Z]\)\s|(?:[a-zIVX]|[ivxIVX]{2,4})[.)]\s/,
  /\d\ufe0f?\u20e3|🔟|[①-⑳]/,
]);

const LIST_MARKERS = new RegExp(`^(?:${BULLET})*(?:${NUMBERING})?(?:${BULLET})*`);

/** Also matches titles such as "A. Smith" and "2 - 5 km", so only the whole list can confirm it. */
const AMBIGUOUS_NUMBERING = /^(?:([A-Z])\.|(\d{1,3})(?::| [-–—]))\s+/;

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function startsWithPosition(line: string, index: number): boolean {
  const [, letter, digits] = AMBIGUOUS_NUMBERING.exec(line) ?? [];
  return letter ? letter === ALPHABET[index] : Number(digits) === index + 1;
}

/** Removes the bullets, numbering and checkboxes from the start of each line. */
export function stripListMarkers(lines: string[]): string[] {
  const isNumbered = lines.length > 1 && lines.every(startsWithPosition);

  return lines
    .map((line) => (isNumbered ? line.replace(AMBIGUOUS_NUMBERING, '') : line))
    .map((line) => line.replace(LIST_MARKERS, ''));
}
