import { memo, useCallback, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import { colors, sizes } from '../../theme';
import { AppText } from '../ui/AppText';

export interface PickerWheelProps {
  label: string;
  options: readonly string[];
  selectedIndex: number;
  onChange: (index: number) => void;
}

interface WheelOptionProps {
  text: string;
  index: number;
  isSelected: boolean;
  onPress: (index: number) => void;
}

export const WHEEL_ROW_HEIGHT = sizes.touchTarget;

/** The height of the rows on each side of the selected one. */
export const WHEEL_INSET = WHEEL_ROW_HEIGHT * 2;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const WheelOption = memo(function WheelOption({
  text,
  index,
  isSelected,
  onPress,
}: WheelOptionProps) {
  return (
    <Pressable accessible={false} onPress={() => onPress(index)} style={styles.option}>
      <AppText variant="title" color={isSelected ? colors.accent : colors.textMuted}>
        {text}
      </AppText>
    </Pressable>
  );
});

/** A column that snaps to one option. A screen reader adjusts it as a single control. */
export function PickerWheel({ label, options, selectedIndex, onChange }: PickerWheelProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const playHaptic = useHaptics();

  const scrollToIndex = useCallback((index: number, animated = true) => {
    scrollViewRef.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated });
  }, []);

  function selectIndex(index: number) {
    if (index === selectedIndex || options[index] === undefined) return;
    playHaptic('selection');
    onChange(index);
  }

  function adjustIndex(actionName: string) {
    const index = selectedIndex + (actionName === 'increment' ? 1 : -1);
    const wrappedIndex = (index + options.length) % options.length;
    selectIndex(wrappedIndex);
    scrollToIndex(wrappedIndex, false);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={options[selectedIndex]}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => adjustIndex(nativeEvent.actionName)}
      style={styles.wheel}
    >
      <ScrollView
        ref={scrollViewRef}
        aria-hidden
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={WHEEL_ROW_HEIGHT}
        scrollEventThrottle={16}
        contentContainerStyle={styles.options}
        onContentSizeChange={() => scrollToIndex(selectedIndex, false)}
        onScroll={({ nativeEvent }) =>
          selectIndex(Math.round(nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT))
        }
      >
        {options.map((text, index) => (
          <WheelOption
            key={text}
            text={text}
            index={index}
            isSelected={index === selectedIndex}
            onPress={scrollToIndex}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 80, height: WHEEL_ROW_HEIGHT + WHEEL_INSET * 2 },
  options: { paddingVertical: WHEEL_INSET },
  option: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
