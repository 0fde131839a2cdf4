import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useCanAnimate } from '../../hooks/useAppState';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { colors, radii, spacing } from '../../theme';

export interface SkeletonProps {
  /** The outline of the content that is loading, from the top. */
  blocks?: readonly { height: number; width?: DimensionValue }[];
}

const DEFAULT_BLOCKS = [
  { height: 16, width: '40%' },
  { height: 32, width: '75%' },
  { height: 80 },
  { height: 80 },
  { height: 80 },
] as const;
const PULSE_PERIOD_MS = 1600;

export function Skeleton({ blocks = DEFAULT_BLOCKS }: SkeletonProps) {
  const elapsedMs = useElapsedTime(useCanAnimate());
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.75 + 0.25 * Math.cos((elapsedMs.get() / PULSE_PERIOD_MS) * 2 * Math.PI),
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {blocks.map((block, index) => (
        <View key={index} style={[styles.block, block]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  block: { borderRadius: radii.card, backgroundColor: colors.surfaceTranslucent },
});
