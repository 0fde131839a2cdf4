import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../../theme';
import { AppTextInput } from '../../ui/AppTextInput';
import { getInputBoxStyle } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';

export interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

const LABEL = 'Search notes and titles';

export function SearchField({ value, onChange }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[getInputBoxStyle({ isFocused, hasError: false }), styles.box]}>
      <Icon name="search" size={sizes.iconMedium} color={colors.textMuted} />
      <AppTextInput
        role="searchbox"
        label={LABEL}
        placeholder={LABEL}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon="x" variant="plain" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingVertical: 0,
    paddingRight: 0,
  },
  input: { flex: 1, alignSelf: 'stretch', minWidth: 0, padding: spacing.sm },
});
