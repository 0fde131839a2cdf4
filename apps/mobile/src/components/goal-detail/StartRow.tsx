import type { CalendarDate } from '@starwend/core';
import { StyleSheet } from 'react-native';

import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

export interface StartRowProps {
  startDate: CalendarDate;
  laneWidth: number;
}

export function StartRow({ startDate, laneWidth }: StartRowProps) {
  const { today, formatters } = useDeviceCalendar();

  return (
    <AppText
      variant="small"
      color={colors.textMuted}
      style={[styles.row, { paddingLeft: laneWidth }]}
    >
      {`${startDate > today ? 'Starts' : 'Started'} ${formatters.formatShortDate(startDate)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.gutter, paddingVertical: spacing.md },
});
