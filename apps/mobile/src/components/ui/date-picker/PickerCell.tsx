import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../../theme';
import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';

export interface PickerCellProps {
  label: string;
  text: string;
  isSelected: boolean;
  /** Marks today, or the month that holds it. */
  isCurrent: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PickerCell({
  label,
  text,
  isSelected,
  isCurrent,
  disabled,
  onPress,
}: PickerCellProps) {
  return (
    <PressableScale
      label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, isCurrent && styles.current, isSelected && styles.selected]}
    >
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? colors.textOnAccent : colors.text}
        maxFontSizeMultiplier={1.6}
      >
        {text}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.surfaceSelected },
  selected: { backgroundColor: colors.accent },
});
