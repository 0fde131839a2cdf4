import { getGoalCompletion, type Goal } from '@starwend/core';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../lib/formatters';
import { navigateToGoal } from '../../lib/navigation';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { colors, spacing } from '../../theme';
import { CheckpointPathThumbnail } from '../checkpoint-path/CheckpointPathThumbnail';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { PressableScale } from '../ui/PressableScale';

export interface CompletedGoalTileProps {
  goal: Goal;
  width: number;
}

export const TILE_MARGIN = spacing.md / 2;

const IMAGE_ASPECT_RATIO = 1.35;

export const CompletedGoalTile = memo(function CompletedGoalTile({
  goal,
  width,
}: CompletedGoalTileProps) {
  const { formatters, timeZone } = useDeviceCalendar();
  const states = useMemo(() => goal.checkpoints.map(({ status }) => status), [goal]);
  const count = formatCount(goal.checkpoints.length, 'star');
  const date = formatters.formatShortDate(
    getGoalCompletion(goal, timeZone)?.completionDate ?? goal.targetDate,
  );

  return (
    <PressableScale
      label={`${goal.title}, completed ${date}, ${count}`}
      onPress={() => navigateToGoal(goal.id)}
      style={[useCardStyle(), styles.tile]}
    >
      <CheckpointPathThumbnail
        shape={goal}
        states={states}
        color={goal.color}
        layout="diagonal"
        maxScale={0.55}
        width={width}
        height={Math.round(width / IMAGE_ASPECT_RATIO)}
      />
      <View style={styles.text}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {goal.title}
        </AppText>
        <AppText variant="small" color={colors.textMuted}>
          {count} · {date.replaceAll(' ', '\u00a0')}
        </AppText>
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, margin: TILE_MARGIN },
  text: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
