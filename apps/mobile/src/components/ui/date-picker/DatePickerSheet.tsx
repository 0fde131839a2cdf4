import { addMonths, getMonthStart, type CalendarDate } from '@starwend/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatters } from '../../../providers/CalendarProvider';
import { colors, sizes, spacing } from '../../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';
import { Sheet } from '../Sheet';
import { SheetHeader } from '../SheetHeader';
import { DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';
import { Icon } from '../Icon';

export interface DatePickerSheetProps {
  title: string;
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  /** `onClose` follows it. */
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}

/** `prefixLength` is how many characters of a date identify its page. */
const pageUnits = {
  month: { monthCount: 1, prefixLength: 'YYYY-MM'.length },
  year: { monthCount: 12, prefixLength: 'YYYY'.length },
};

export function DatePickerSheet({
  title,
  value,
  minDate = '1970-01-01',
  maxDate = '2199-12-31',
  onSelect,
  onClose,
}: DatePickerSheetProps) {
  const { formatMonthYear } = useDateFormatters();
  const [visibleMonth, setVisibleMonth] = useState(getMonthStart(value));
  const [pageUnit, setPageUnit] = useState<keyof typeof pageUnits>('month');

  const { monthCount, prefixLength } = pageUnits[pageUnit];
  const getPage = (date: CalendarDate) => date.slice(0, prefixLength);
  const isMonthPage = pageUnit === 'month';
  const pageTitle = isMonthPage ? formatMonthYear(visibleMonth) : getPage(visibleMonth);
  const gridProps = { visibleMonth, value, minDate, maxDate };

  function selectDay(date: CalendarDate) {
    onSelect(date);
    onClose();
  }

  function selectMonth(month: CalendarDate) {
    setVisibleMonth(month);
    setPageUnit('month');
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} />
      <View style={styles.navigation}>
        <PressableScale
          label={`${pageTitle}, ${isMonthPage ? 'choose month and year' : 'choose day'}`}
          onPress={() => setPageUnit(isMonthPage ? 'year' : 'month')}
          style={styles.pageTitle}
        >
          <AppText variant="heading" color={colors.accent} style={styles.pageTitleText}>
            {pageTitle}
          </AppText>
          <Icon name="chevrons-up-down" size={sizes.iconMedium} color={colors.accent} />
        </PressableScale>
        <IconButton
          label={`Previous ${pageUnit}`}
          icon="chevron-left"
          disabled={getPage(visibleMonth) <= getPage(minDate)}
          onPress={() => setVisibleMonth(addMonths(visibleMonth, -monthCount))}
        />
        <IconButton
          label={`Next ${pageUnit}`}
          icon="chevron-right"
          disabled={getPage(visibleMonth) >= getPage(maxDate)}
          onPress={() => setVisibleMonth(addMonths(visibleMonth, monthCount))}
        />
      </View>
      {isMonthPage ? (
        <DayGrid {...gridProps} onSelect={selectDay} />
      ) : (
        <MonthGrid {...gridProps} onSelect={selectMonth} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pageTitle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  pageTitleText: { flexShrink: 1 },
});
