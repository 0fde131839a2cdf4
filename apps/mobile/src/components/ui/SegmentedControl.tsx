import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { colors, radii, sizes, spacing } from '../../theme';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Tabs switch what a screen shows; radio buttons set a value in a form. */
  optionRole: 'tab' | 'radio';
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  optionRole,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isTabList = optionRole === 'tab';

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role={optionRole}
            label={option.label}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? colors.text : colors.textMuted}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceTranslucent,
  },
  option: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xxs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - spacing.xxs,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
});
