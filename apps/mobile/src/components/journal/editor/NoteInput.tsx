import { countCharacters, MAX_ENTRY_LENGTH } from '@starwend/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../../lib/formatters';
import { colors, radii, spacing, typography } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { AppTextInput } from '../../ui/AppTextInput';
import { getInputBoxStyle } from '../../ui/Field';

export interface NoteInputProps {
  value: string;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

const MIN_INPUT_HEIGHT = typography.input.lineHeight * 3;

export function NoteInput(inputProps: NoteInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const hasError = characterCount > MAX_ENTRY_LENGTH;

  return (
    <View style={[getInputBoxStyle({ isFocused, hasError }), styles.box]}>
      <AppTextInput
        {...inputProps}
        label="Note"
        placeholder="What do you want to remember?"
        multiline
        // The input grows with its text, and the screen scrolls to keep the caret in view.
        scrollEnabled={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <AppText variant="small" color={hasError ? colors.danger : colors.textMuted} align="right">
        {formatNumber(characterCount)} / {formatNumber(MAX_ENTRY_LENGTH)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, gap: spacing.xs, borderRadius: radii.card },
  input: { flexGrow: 1, minHeight: MIN_INPUT_HEIGHT, padding: 0, verticalAlign: 'top' },
});
