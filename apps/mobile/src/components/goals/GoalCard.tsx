import { getGoalProgress, type Goal } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from './ProgressRing';
import { navigateToGoal } from '../../lib/navigation';
import { getStatusDisplay } from '../../lib/progress-status';
import { useDateFormatters, useToday } from '../../providers/CalendarProvider';
import { colors, goalColors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { PressableScale, type PressableScaleProps } from '../ui/PressableScale';

export interface GoalCardProps extends Omit<PressableScaleProps, 'label' | 'children'> {
  goal: Goal;
}

export function GoalCard({ goal, style, ...pressableProps }: GoalCardProps) {
  const formatters = useDateFormatters();
  const progress = getGoalProgress(goal, useToday());
  const { doneCount, totalCount, nextCheckpoint } = progress;
  const status = getStatusDisplay(goal, progress, formatters);
  const color = goalColors[goal.color];
  const detail =
    nextCheckpoint && goal.status === 'active'
      ? { title: nextCheckpoint.title, date: formatters.formatShortDate(nextCheckpoint.dueDate) }
      : undefined;
  const detailLabel = detail
    ? `next: ${detail.title}, ${detail.date}`
    : formatters.formatDateRange(goal);

  return (
    <PressableScale
      label={`${goal.title}, ${status.label}, ${doneCount} of ${totalCount} lit, ${detailLabel}`}
      onPress={() => navigateToGoal(goal.id)}
      style={[useCardStyle(), styles.card, style]}
      {...pressableProps}
    >
      <View style={[styles.accentBar, { backgroundColor: color }]} />
      <ProgressRing doneCount={doneCount} totalCount={totalCount} color={color} />
      <View style={styles.text}>
        <AppText variant="overline" color={status.color}>
          {status.label}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {goal.title}
        </AppText>
        <View style={styles.detail}>
          <AppText variant="small" color={colors.textMuted} numberOfLines={1} style={styles.shrink}>
            {detail?.title ?? detailLabel}
          </AppText>
          {detail && (
            <AppText variant="small" color={colors.textMuted}>
              {` · ${detail.date}`}
            </AppText>
          )}
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  accentBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs },
  text: { flex: 1 },
  detail: { flexDirection: 'row' },
  shrink: { flexShrink: 1 },
});
