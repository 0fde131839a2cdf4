import { countDaysBetween, getGoalProgress, type CalendarDate, type Goal } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { GoalTitle } from './GoalTitle';
import { formatCount } from '../../lib/formatters';
import { getStatusDisplay } from '../../lib/progress-status';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

export interface GoalHeadingProps {
  goal: Goal;
}

function formatRemainingTime(goal: Goal, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, goal.targetDate);
  if (goal.status !== 'active' || dayCount < 0) return '';
  return dayCount === 0 ? ' · ends today' : ` · ${formatCount(dayCount, 'day')} left`;
}

export function GoalHeading({ goal }: GoalHeadingProps) {
  const { today, formatters } = useDeviceCalendar();
  const progress = getGoalProgress(goal, today);

  return (
    <View style={styles.heading}>
      <AppText variant="overline" color={colors.textMuted}>
        {formatters.formatDateRange(goal)}
      </AppText>
      <GoalTitle title={goal.title} />
      {goal.destination !== '' && <AppText color={colors.textMuted}>{goal.destination}</AppText>}
      <View style={styles.status}>
        <Pill {...getStatusDisplay(goal, progress, formatters)} />
        <AppText variant="small" color={colors.textMuted}>
          {`${progress.doneCount} of ${progress.totalCount} lit${formatRemainingTime(goal, today)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
