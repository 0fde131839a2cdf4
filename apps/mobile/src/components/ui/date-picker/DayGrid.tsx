import { getMonthGrid, getMonthStart, type CalendarDate } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { useDeviceCalendar } from '../../../providers/CalendarProvider';
import { colors, sizes, spacing } from '../../../theme';
import { AppText } from '../AppText';
import { PickerCell } from './PickerCell';

export interface PickerGridProps {
  /** The first day of the month in view. */
  visibleMonth: CalendarDate;
  value: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function DayGrid({ visibleMonth, value, minDate, maxDate, onSelect }: PickerGridProps) {
  const { today, firstWeekday, formatters } = useDeviceCalendar();
  const weeks = getMonthGrid(visibleMonth, firstWeekday);

  return (
    <View>
      <View aria-hidden style={styles.weekdayRow}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="overline"
            color={colors.textMuted}
            align="center"
            style={styles.column}
          >
            {formatters.formatWeekdayInitial(date)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {getMonthStart(date) === visibleMonth && (
                <PickerCell
                  label={formatters.formatFullDate(date)}
                  text={String(Number(date.slice(8)))}
                  isSelected={date === value}
                  isCurrent={date === today}
                  disabled={date < minDate || date > maxDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdayRow: { flexDirection: 'row', paddingBottom: spacing.sm },
  week: { flexDirection: 'row', minHeight: sizes.touchTarget },
  column: { flex: 1 },
});
