// Cuts Lucide's font down to the icons that the app uses.
import { readFileSync, writeFileSync } from 'node:fs';

import lucideCodePoints from 'lucide-static/font/codepoints.json';
import subsetFont from 'subset-font';

import iconNames from './icon-names.json';

function getCodePoint(name: string): number {
  const codePoint = (lucideCodePoints as Record<string, number>)[name];
  if (codePoint === undefined) throw new Error(`Lucide has no icon named "${name}"`);
  return codePoint;
}

const codePoints = Object.fromEntries(iconNames.map((name) => [name, getCodePoint(name)]));
const lucideFont = readFileSync(require.resolve('lucide-static/font/lucide.ttf'));
const glyphs = String.fromCodePoint(...Object.values(codePoints));
// GSUB holds name ligatures, which the app does not use and HarfBuzz fails to subset.
const options = { targetFormat: 'sfnt', dropTables: ['GSUB'] } as const;

void subsetFont(lucideFont, glyphs, options).then((font) => {
  writeFileSync('assets/icons/icons.ttf', font);
  writeFileSync('assets/icons/code-points.json', `${JSON.stringify(codePoints, null, 2)}\n`);
});
