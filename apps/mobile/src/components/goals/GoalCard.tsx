import { getGoalProgress, type Goal } from '@starwend/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** Above this font scale, the text takes the ring's space and the date takes a line of its own. */
const MAX_COMPACT_FONT_SCALE = 1.3;

export function GoalCard({ goal, style, ...pressableProps }: GoalCardProps) {
  const formatters = useDateFormatters();
  const isCompact = useWindowDimensions().fontScale <= MAX_COMPACT_FONT_SCALE;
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
      {isCompact && <ProgressRing doneCount={doneCount} totalCount={totalCount} color={color} />}
      <View style={styles.text}>
        <AppText variant="overline" color={status.color}>
          {isCompact ? status.label : `${status.label} · ${doneCount}/${totalCount}`}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {goal.title}
        </AppText>
        <View style={isCompact && styles.inlineDetail}>
          <AppText
            variant="small"
            color={colors.textMuted}
            numberOfLines={isCompact ? 1 : 2}
            style={styles.detailTitle}
          >
            {detail?.title ?? detailLabel}
          </AppText>
          {detail && (
            <AppText variant="small" color={colors.textMuted} style={styles.detailDate}>
              {isCompact ? ` · ${detail.date}` : detail.date}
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
  inlineDetail: { flexDirection: 'row' },
  detailTitle: { flexShrink: 1 },
  detailDate: { flexShrink: 0 },
});
