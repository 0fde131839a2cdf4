import { computeBandLayout, type Checkpoint } from '@starwend/core';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MAX_FONT_SCALE } from './band-metrics';
import { NextCheckpointLabel } from './NextCheckpointLabel';
import type { TimeProjection } from './time-projection';
import type { Band } from './useBands';
import { goalColors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

export interface FocusedBandContentProps {
  band: Band;
  nextCheckpoint: Checkpoint | undefined;
  projection: TimeProjection;
}

export function FocusedBandContent({ band, nextCheckpoint, projection }: FocusedBandContentProps) {
  const { goal, pathArea } = band;
  const { progress } = band.transition;
  const color = goalColors[goal.color];
  const { points } = computeBandLayout(goal, projection.pointsPerDay, pathArea);
  const nextPoint = nextCheckpoint && points[goal.checkpoints.indexOf(nextCheckpoint) + 1];
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View style={[styles.content, fadeStyle]}>
      <AppText variant="overline" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        In focus
      </AppText>
      <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {goal.title}
      </AppText>
      {nextPoint && (
        <NextCheckpointLabel
          checkpoint={nextCheckpoint}
          projection={projection}
          markerY={nextPoint.y}
          top={Math.max(...points.map(({ y }) => y)) + spacing.sm + spacing.xxs}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
