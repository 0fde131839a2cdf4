import type { CalendarDate } from '@starwend/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { DatePickerSheet } from './date-picker/DatePickerSheet';
import { Field, getInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors, sizes, spacing } from '../../theme';

export interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  hasError?: boolean;
}

export function DateField({ label, value, onChange, hasError = false }: DateFieldProps) {
  const { formatDate } = useDateFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field label={label}>
      <PressableScale
        label={`${label}, ${formatDate(value)}`}
        onPress={() => setIsPickerOpen(true)}
        style={[getInputBoxStyle({ isFocused: isPickerOpen, hasError }), styles.button]}
      >
        <Icon name="calendar" size={sizes.iconMedium} color={colors.textMuted} />
        <AppText variant="input" style={styles.value}>
          {formatDate(value)}
        </AppText>
      </PressableScale>
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1 },
});
