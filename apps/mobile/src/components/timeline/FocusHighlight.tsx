import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Band } from './useBands';
import { applyOpacity, colors } from '../../theme';

export interface FocusHighlightProps {
  band: Band;
  /** The band's position in the list's content. */
  top: number;
  scrollY: SharedValue<number>;
}

const EDGE_COLOR = applyOpacity(colors.mistViolet, 0);
const GRADIENT_COLORS = [EDGE_COLOR, applyOpacity(colors.mistViolet, 0.14), EDGE_COLOR] as const;

/** The focused band's gradient. It lies below the canvas, because in the row it would dim the path. */
export function FocusHighlight({ band, top, scrollY }: FocusHighlightProps) {
  const { progress } = band.transition;
  const positionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: top - scrollY.get() }],
  }));

  return (
    <Animated.View style={[styles.highlight, { height: band.height }, positionStyle]}>
      <LinearGradient colors={GRADIENT_COLORS} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', top: 0, right: 0, left: 0 },
});
