import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion, spacing } from '../../../theme';

export interface PhotoPagerOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  isEnabled: boolean;
  onIndexChange: (index: number) => void;
}

/** A released swipe counts as if it had continued for this long. */
const PROJECTION_SECONDS = 0.3;
const TIMING = { duration: motion.normalMs };

/** Moves a row of pages by horizontal swipe, one page at a time. */
export function usePhotoPager({
  index,
  pageCount,
  pageWidth,
  isEnabled,
  onIndexChange,
}: PhotoPagerOptions) {
  const pageOffset = useSharedValue(index);

  function showPage(nextIndex: number) {
    pageOffset.set(withTiming(nextIndex, TIMING));
    onIndexChange(nextIndex);
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-spacing.md, spacing.md])
    .onChange(({ changeX }) => {
      pageOffset.set(clamp(pageOffset.get() - changeX / pageWidth, 0, pageCount - 1));
    })
    .onEnd(({ velocityX }) => {
      const projectedOffset = pageOffset.get() - (velocityX * PROJECTION_SECONDS) / pageWidth;
      const step = clamp(Math.round(projectedOffset) - index, -1, 1);
      const nextIndex = clamp(index + step, 0, pageCount - 1);
      pageOffset.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: -pageOffset.get() * pageWidth }],
  }));

  return { gesture, style, showPage };
}
