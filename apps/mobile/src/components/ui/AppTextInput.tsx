import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, typography } from '../../theme';

/** `maxLength` is left out because it would cut pasted text silently. */
export interface AppTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input with the theme's font and colors, and no box. */
export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps) {
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textPlaceholder}
      cursorColor={colors.accent}
      selectionColor={colors.textSelection}
      style={[styles.input, !inputProps.multiline && styles.singleLine, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus, so the input draws no outline of its own.
  input: { ...typography.input, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  // On iOS, a line height moves the text of a single-line input below its center.
  singleLine: { lineHeight: undefined },
});
