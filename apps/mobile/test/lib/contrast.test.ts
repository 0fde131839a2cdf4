import { colors, goalColors } from '../../src/theme';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2's relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(lighterColor, darkerColor) {
  return (getLuminance(lighterColor) + 0.05) / (getLuminance(darkerColor) + 0.05);
}

describe('text contrast', () => {
  const { text, textMuted, accent, success, overdue, danger, info } = colors;

  it.each(
    Object.entries({ text, textMuted, accent, success, overdue, danger, info, ...goalColors }),
  )('is at least 4.5 for %s on the lightest surface', (_name, color) => {
    expect(getContrastRatio(color, colors.surfaceSelected)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });

  it('is at least 4.5 for a placeholder in an input', () => {
    expect(getContrastRatio(colors.textPlaceholder, colors.surfaceRaised)).toBeGreaterThan(
      MIN_CONTRAST_RATIO,
    );
  });

  it('is at least 4.5 on the accent color', () => {
    expect(getContrastRatio(accent, colors.textOnAccent)).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});
