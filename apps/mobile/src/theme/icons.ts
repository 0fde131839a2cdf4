import codePoints from '../../assets/icons/code-points.json';

/** To add a Lucide icon, list it in scripts/icon-names.json and run `npm run generate:icons`. */
export type IconName = keyof typeof codePoints;

export function getIconGlyph(name: IconName): string {
  return String.fromCodePoint(codePoints[name]);
}
