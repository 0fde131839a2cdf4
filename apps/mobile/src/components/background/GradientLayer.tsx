import { Canvas, Circle, RadialGradient } from '@shopify/react-native-skia';
import type { Size } from '@starwend/core';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { applyOpacity, colors } from '../../theme';

export interface GradientLayerProps extends Size {
  elapsedMs: SharedValue<number>;
  /** Multiplies each gradient's opacity. */
  strength: number;
}

/** Centers are fractions of the layer's size, and radii are fractions of its width. */
const RADIAL_GRADIENTS = [
  { color: colors.mistViolet, opacity: 0.42, x: 0.82, y: 0.26, radius: 0.66 },
  { color: colors.mistBlue, opacity: 0.34, x: 0.1, y: 0.5, radius: 0.58 },
  { color: colors.mistMagenta, opacity: 0.22, x: 0.78, y: 0.84, radius: 0.52 },
];
const HAZE_OPACITY = 0.05;
const DRIFT_PERIOD_MS = 60_000;
const DRIFT_DISTANCE = 26;

// Smooth gradients lose nothing when they are drawn once at a quarter of their size. The
// compositor enlarges and moves the result, so drifting draws nothing.
const DRAWING_SCALE = 0.25;
const OVERSCAN = 1.2;

export const GradientLayer = memo(function GradientLayer({
  elapsedMs,
  strength,
  ...screen
}: GradientLayerProps) {
  const width = screen.width * DRAWING_SCALE;
  const height = screen.height * DRAWING_SCALE;
  const frame = {
    width,
    height,
    left: (screen.width - width) / 2,
    top: (screen.height - height) / 2,
  };
  const hazeEdgeColor = applyOpacity(colors.pending, 0);

  const driftStyle = useAnimatedStyle(() => {
    const angle = (elapsedMs.get() / DRIFT_PERIOD_MS) * 2 * Math.PI;
    return {
      transform: [
        { translateX: Math.sin(angle) * DRIFT_DISTANCE },
        { translateY: Math.sin(angle * 2) * DRIFT_DISTANCE },
        { scale: OVERSCAN / DRAWING_SCALE },
      ],
    };
  });

  return (
    <Animated.View style={[styles.layer, frame, driftStyle]}>
      <Canvas style={{ width, height }}>
        {RADIAL_GRADIENTS.map(({ color, opacity, x, y, radius }) => {
          const circle = { c: { x: x * width, y: y * height }, r: radius * width };
          const stops = [1, 0.62, 0.28, 0.08, 0].map((stop) =>
            applyOpacity(color, stop * opacity * strength),
          );
          return (
            <Circle key={color} {...circle}>
              <RadialGradient {...circle} colors={stops} />
            </Circle>
          );
        })}
      </Canvas>
      <LinearGradient
        colors={[
          hazeEdgeColor,
          applyOpacity(colors.pending, HAZE_OPACITY * strength),
          hazeEdgeColor,
        ]}
        locations={[0.2, 0.42, 0.64]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
