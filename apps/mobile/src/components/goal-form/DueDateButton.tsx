import type { CalendarDate, DateRange, ReviewedListItem } from '@starwend/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDateFormatters } from '../../providers/CalendarProvider';
import { sizes } from '../../theme';
import { AppText } from '../ui/AppText';
import { DatePickerSheet } from '../ui/date-picker/DatePickerSheet';
import { PressableScale } from '../ui/PressableScale';

export interface DueDateButtonProps {
  /** Counts from 1. */
  position: number;
  dueDate: CalendarDate;
  /** An invalid date is not shown, but the picker still opens on `dueDate`. */
  status?: ReviewedListItem['dateStatus'];
  range: DateRange;
  color: string;
  onChange: (dueDate: CalendarDate) => void;
}

export function DueDateButton({
  position,
  dueDate,
  status = 'given',
  range,
  color,
  onChange,
}: DueDateButtonProps) {
  const { formatDate, formatShortDate } = useDateFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = `Checkpoint ${position} date`;
  const { text, spokenText } = {
    given: { text: formatShortDate(dueDate), spokenText: formatDate(dueDate) },
    interpolated: {
      text: `~ ${formatShortDate(dueDate)}`,
      spokenText: `${formatDate(dueDate)}, suggested`,
    },
    invalid: { text: 'Set date', spokenText: 'not set' },
  }[status];

  return (
    <>
      <PressableScale
        label={`${label}, ${spokenText}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant="smallStrong" color={color} align="right">
          {text}
        </AppText>
      </PressableScale>
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          value={dueDate}
          minDate={range.startDate}
          maxDate={range.targetDate}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
