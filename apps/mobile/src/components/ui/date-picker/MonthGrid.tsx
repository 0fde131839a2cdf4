import { addMonths, getMonthStart } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import type { PickerGridProps } from './DayGrid';
import { PickerCell } from './PickerCell';
import { useDeviceCalendar } from '../../../providers/CalendarProvider';
import { spacing } from '../../../theme';

/** The months of the year in view. `onSelect` receives the first day of a month. */
export function MonthGrid({ visibleMonth, value, minDate, maxDate, onSelect }: PickerGridProps) {
  const { today, formatters } = useDeviceCalendar();
  const yearStart = `${visibleMonth.slice(0, 4)}-01-01`;
  const months = Array.from({ length: 12 }, (_, index) => addMonths(yearStart, index));

  return (
    <View style={styles.grid}>
      {months.map((month) => (
        <View key={month} style={styles.cell}>
          <PickerCell
            label={formatters.formatMonthYear(month)}
            text={formatters.formatMonth(month)}
            isSelected={month === getMonthStart(value)}
            isCurrent={month === getMonthStart(today)}
            disabled={month < getMonthStart(minDate) || month > maxDate}
            onPress={() => onSelect(month)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Four rows of this height match the day grid, so the sheet keeps its size.
  cell: { width: '33.33%', minHeight: 72, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
