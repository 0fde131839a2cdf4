import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { MAX_FONT_SCALE } from './band-metrics';
import { projectDay, type TimeProjection } from './time-projection';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

export interface EdgeButtonProps {
  side: 'left' | 'right';
  day: number;
  projection: TimeProjection;
  label: string;
  text: string;
  color: string;
  backgroundColor: string;
  centerY: number;
  onPress: () => void;
}

const FADE_DISTANCE = 12;

/** Points toward `day`. It shows only while that day is beyond the viewport's edge on `side`. */
export function EdgeButton({ side, day, projection, ...props }: EdgeButtonProps) {
  const { label, text, color, backgroundColor, centerY, onPress } = props;

  const visibilityStyle = useAnimatedStyle(() => {
    const x = projectDay(day, projection);
    const distance = side === 'left' ? -x : x - projection.width;
    // `display` also hides the button from touches and screen readers, without a React commit.
    return {
      display: distance > 0 ? 'flex' : 'none',
      opacity: clamp(distance / FADE_DISTANCE, 0, 1),
    };
  });

  return (
    <Animated.View
      style={[
        styles.frame,
        styles[side],
        { top: centerY - sizes.touchTarget / 2 },
        visibilityStyle,
      ]}
    >
      <PressableScale label={label} onPress={onPress} style={styles.button}>
        <View style={[styles.pill, pillStyles[side], { backgroundColor }]}>
          <Icon name={`chevron-${side}`} size={sizes.iconSmall} color={color} />
          <AppText variant="overline" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {text}
          </AppText>
        </View>
      </PressableScale>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  left: { left: spacing.gutter },
  right: { right: spacing.gutter },
  button: { height: sizes.touchTarget, justifyContent: 'center' },
  pill: { alignItems: 'center', gap: spacing.xxs, padding: spacing.xs, borderRadius: radii.pill },
});

const pillStyles = StyleSheet.create({
  left: { flexDirection: 'row', paddingRight: spacing.md },
  right: { flexDirection: 'row-reverse', paddingLeft: spacing.md },
});
