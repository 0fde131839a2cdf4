import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { projectDay, type TimeProjection } from './time-projection';

export const SIDES = ['left', 'right'] as const;

export interface OffscreenTarget {
  side: (typeof SIDES)[number];
  day: number;
  projection: TimeProjection;
}

export interface OffscreenIndicatorProps extends OffscreenTarget, PropsWithChildren {
  top: number;
  /** The distance from the edge on `side`. */
  inset: number;
}

const FADE_DISTANCE = 12;

/** Shows its children only while `day` is beyond the viewport's edge on `side`. */
export function OffscreenIndicator(props: OffscreenIndicatorProps) {
  const { side, day, projection, top, inset, children } = props;

  const visibilityStyle = useAnimatedStyle(() => {
    const x = projectDay(day, projection);
    const distance = side === 'left' ? -x : x - projection.width;
    // `display` also hides a button from touches and screen readers, without a React commit.
    return {
      display: distance > 0 ? 'flex' : 'none',
      opacity: clamp(distance / FADE_DISTANCE, 0, 1),
    };
  });

  return (
    <Animated.View style={[styles.indicator, { top, [side]: inset }, visibilityStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute' },
});
