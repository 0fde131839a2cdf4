import type { PathArea } from '@starwend/core';
import type { ScaledSize } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { spacing, typography } from '../../theme';

/** Text over the drawing scales only this far. The cards repeat it at the full font scale. */
export const MAX_FONT_SCALE = 1.3;

export interface BandMetrics {
  height: number;
  pathArea: PathArea;
  markerScale: number;
}

export interface TimelineMetrics {
  /** The font scale, up to `MAX_FONT_SCALE`. */
  textScale: number;
  /** The height of the list of bands. */
  viewportHeight: number;
  regular: BandMetrics;
  focused: BandMetrics;
}

const REGULAR_PATH_HEIGHT = 24;
const FOCUSED_PATH_HEIGHT = { min: 28, preferred: 44, max: 150 };

/** The header, the axis, the segments and the system's bars, at font scale 1. */
const RESERVED_HEIGHT = 240;

/** The bands' part of the remaining height. The cards have the rest, and more as their text grows. */
const HEIGHT_SHARE = 0.55;

export function computeTimelineMetrics(
  goalCount: number,
  { height, fontScale }: ScaledSize,
): TimelineMetrics {
  const { overline, heading, small } = typography;
  const textScale = clamp(fontScale, 1, MAX_FONT_SCALE);
  const availableHeight = ((height - RESERVED_HEIGHT) * HEIGHT_SHARE) / textScale;

  const regularTop = Math.round(small.lineHeight * textScale) + spacing.lg;
  const regularHeight = regularTop + REGULAR_PATH_HEIGHT + spacing.md;
  const otherBandsHeight = (goalCount - 1) * regularHeight;

  const focusedTop =
    Math.round((overline.lineHeight + heading.lineHeight) * textScale) + spacing.md + spacing.lg;
  const textHeight = focusedTop + Math.round(2 * small.lineHeight * textScale) + spacing.md;
  const { min, preferred, max } = FOCUSED_PATH_HEIGHT;
  const spareHeight = Math.round(availableHeight - textHeight);
  const isScrollable = spareHeight - otherBandsHeight < preferred && goalCount > 1;
  // The focused band takes what the others leave. A list that scrolls ends just below a title.
  const pathBudget = spareHeight - (regularTop - spacing.sm);
  const visibleBandCount = Math.max(0, Math.floor((pathBudget - preferred) / regularHeight));
  const remainingHeight = isScrollable
    ? pathBudget - visibleBandCount * regularHeight
    : spareHeight - otherBandsHeight;
  const pathHeight = clamp(remainingHeight, min, max);
  const focusedHeight = textHeight + pathHeight;

  return {
    textScale,
    viewportHeight: Math.round(
      clamp(availableHeight, focusedHeight, focusedHeight + otherBandsHeight),
    ),
    regular: {
      height: regularHeight,
      pathArea: { top: regularTop, height: REGULAR_PATH_HEIGHT },
      markerScale: 0.62,
    },
    focused: {
      height: focusedHeight,
      pathArea: { top: focusedTop, height: pathHeight },
      markerScale: 1,
    },
  };
}
