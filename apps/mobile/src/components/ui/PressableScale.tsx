import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion, opacities } from '../../theme';

export interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'onPressIn' | 'onPressOut' | 'style'
> {
  /** What a screen reader says. It replaces the text of the children. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: it has a role and a label, and shrinks and dims while pressed. */
export function PressableScale({
  label,
  role = 'button',
  disabled,
  style,
  onLongPress,
  ...pressableProps
}: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? opacities.disabled
      : interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressScale]) }],
  }));

  function endPressFeedback() {
    pressProgress.set(withSpring(0, motion.spring));
  }

  function handleLongPress(event: GestureResponderEvent) {
    endPressFeedback();
    onLongPress?.(event);
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={endPressFeedback}
      onLongPress={onLongPress && handleLongPress}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
