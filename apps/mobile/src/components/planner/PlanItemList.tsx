import type { GoalColor, PlanItem } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors, goalColors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';

export interface PlanItemListProps {
  items: readonly PlanItem[];
  color: GoalColor;
}

export function PlanItemList({ items, color }: PlanItemListProps) {
  const { formatDate, formatShortDate } = useDateFormatters();

  return (
    <ListGroup footnote="Drafted by AI. Check that it suits you.">
      {items.map(({ title, dueDate }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          aria-label={`${title}, due ${formatDate(dueDate)}`}
          style={styles.row}
        >
          <AppText variant="small" color={colors.textMuted} style={styles.position}>
            {index + 1}
          </AppText>
          <AppText style={styles.title}>{title}</AppText>
          <AppText
            variant="smallStrong"
            color={goalColors[color]}
            align="right"
            style={styles.date}
          >
            {formatShortDate(dueDate)}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
  },
  position: { minWidth: spacing.lg },
  title: { flex: 1 },
  date: { maxWidth: '40%' },
});
