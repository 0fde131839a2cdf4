import type { GoalColor, PlanItem } from '@starwend/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors, goalColors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';

export interface PlanItemListProps {
  items: readonly PlanItem[];
  color: GoalColor;
}

/** At font scale 1. A date that would leave the title less room moves below it. */
const MIN_TITLE_WIDTH = 112;

export function PlanItemList({ items, color }: PlanItemListProps) {
  const { formatDate, formatShortDate } = useDateFormatters();
  const { fontScale } = useWindowDimensions();
  const titleStyle = [styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }];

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
          <View style={styles.fields}>
            <AppText style={titleStyle}>{title}</AppText>
            <AppText variant="smallStrong" color={goalColors[color]}>
              {formatShortDate(dueDate)}
            </AppText>
          </View>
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
  fields: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
