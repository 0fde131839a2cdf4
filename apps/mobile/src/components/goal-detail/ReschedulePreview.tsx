import type { Goal } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors, goalColors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';

export interface ReschedulePreviewProps {
  goal: Goal;
  nextGoal: Goal;
}

/** Lists the old and the new due date of each pending checkpoint. */
export function ReschedulePreview({ goal, nextGoal }: ReschedulePreviewProps) {
  const { formatShortDate } = useDateFormatters();
  const nextDates = new Map(nextGoal.checkpoints.map(({ id, dueDate }) => [id, dueDate]));
  const pendingCheckpoints = goal.checkpoints.filter(({ status }) => status === 'pending');

  return (
    <ListGroup>
      {pendingCheckpoints.map(({ id, title, dueDate }) => {
        const oldDate = formatShortDate(dueDate);
        const newDate = formatShortDate(nextDates.get(id) ?? dueDate);
        const isMoved = nextDates.get(id) !== dueDate;
        const change = isMoved ? `from ${oldDate} to ${newDate}` : `stays on ${oldDate}`;

        return (
          <View key={id} accessible aria-label={`${title}, ${change}`} style={styles.row}>
            <AppText style={styles.title}>{title}</AppText>
            <AppText variant="small" color={colors.textMuted}>
              {isMoved ? `${oldDate}  →  ` : oldDate}
              {isMoved && (
                <AppText variant="smallStrong" color={goalColors[goal.color]}>
                  {newDate}
                </AppText>
              )}
            </AppText>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flexGrow: 1, flexBasis: '45%' },
});
