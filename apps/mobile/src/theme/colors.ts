import type { GoalColor } from '@starwend/core';

const palette = {
  navy950: '#03040E',
  navy900: '#060817',
  navy850: '#080A1E',
  navy800: '#0C1030',
  navy700: '#141833',
  navy600: '#1E2346',
  navy500: '#2C3260',
  navy400: '#454C86',
  lavender500: '#8A90B8',
  lavender400: '#9CA2D8',
  lavender300: '#A6ABCF',
  lavender50: '#F4F2FF',
  white: '#FFFFFF',
  gold: '#F6CE5B',
  gold950: '#1A1503',
  violet: '#B9A2FF',
  teal: '#6FE0DB',
  pink: '#FF9CC2',
  blue: '#86BAFF',
  green: '#7FE0B0',
  orange: '#FF9B73',
  red: '#FF7D90',
  deepViolet: '#5B45D6',
  deepBlue: '#1E74B8',
  deepMagenta: '#8A3C8F',
} as const;

/** Appends `opacity`, from 0 to 1, to a `#RRGGBB` color. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

/** Returns the translucent fill that goes behind text or an icon of `color`. */
export function getTint(color: string): string {
  return applyOpacity(color, 0.15);
}

export const colors = {
  background: palette.navy900,
  backgroundGradient: [palette.navy900, palette.navy800, palette.navy850],
  mistViolet: palette.deepViolet,
  mistBlue: palette.deepBlue,
  mistMagenta: palette.deepMagenta,
  surface: palette.navy700,
  surfaceRaised: palette.navy600,
  surfaceSelected: palette.navy500,
  surfaceTranslucent: applyOpacity(palette.white, 0.07),
  track: palette.navy400,
  border: applyOpacity(palette.white, 0.09),
  scrim: applyOpacity(palette.navy950, 0.62),
  text: palette.lavender50,
  textMuted: palette.lavender300,
  textPlaceholder: palette.lavender500,
  textSelection: applyOpacity(palette.gold, 0.6),
  textOnAccent: palette.gold950,
  highlight: palette.white,
  accent: palette.gold,
  pending: palette.lavender400,
  success: palette.green,
  overdue: palette.orange,
  danger: palette.red,
  info: palette.blue,
} as const;

export const goalColors: Record<GoalColor, string> = {
  gold: palette.gold,
  violet: palette.violet,
  teal: palette.teal,
  pink: palette.pink,
  blue: palette.blue,
};

/** Values for the `boxShadow` style. */
export const shadows = {
  accent: `0 6px 24px ${applyOpacity(palette.gold, 0.24)}`,
  raised: `0 10px 28px ${applyOpacity(palette.navy950, 0.55)}`,
} as const;
