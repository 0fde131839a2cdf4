import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { colors, radii, sizes, spacing } from '../../theme';

export interface FieldProps extends PropsWithChildren {
  label: string;
  /** Shown opposite the label, such as a character count. */
  note?: string;
  error?: string;
}

/** Returns the style of the box around an input. */
export function getInputBoxStyle({
  isFocused,
  hasError,
}: {
  isFocused: boolean;
  hasError: boolean;
}) {
  return [styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox];
}

/** A form control with its visible label above it and its error below it. */
export function Field({ label, note, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="overline" color={colors.textMuted}>
          {label}
        </AppText>
        {note !== undefined && (
          <AppText
            variant="overline"
            color={error === undefined ? colors.textMuted : colors.danger}
          >
            {note}
          </AppText>
        )}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md - sizes.border,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
});
