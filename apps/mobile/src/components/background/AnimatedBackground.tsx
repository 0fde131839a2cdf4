import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GradientLayer } from './GradientLayer';
import { ParticleLayers, type ParallaxOffsets } from './ParticleLayers';
import { PulsingParticle } from './PulsingParticle';
import { useCanAnimate } from '../../hooks/useAppState';
import { useElapsedTime } from '../../hooks/useElapsedTime';
import { useIsMotionReduced } from '../../providers/MotionProvider';
import { colors } from '../../theme';

export interface AnimatedBackgroundProps extends ParallaxOffsets {
  /** A subdued background is still and half as strong, for forms and lists. */
  variant?: 'full' | 'subdued';
}

export const AnimatedBackground = memo(function AnimatedBackground({
  variant = 'full',
  ...offsets
}: AnimatedBackgroundProps) {
  const { width, height } = useWindowDimensions();
  const isAnimating = useCanAnimate() && variant === 'full';
  const elapsedMs = useElapsedTime(isAnimating);
  const parallaxOffsets = useIsMotionReduced() ? {} : offsets;
  const layerProps = { width, height, elapsedMs };

  return (
    <View aria-hidden style={styles.background}>
      <LinearGradient colors={colors.backgroundGradient} style={StyleSheet.absoluteFill} />
      <GradientLayer {...layerProps} strength={variant === 'full' ? 1 : 0.5} />
      <ParticleLayers width={width} height={height} {...parallaxOffsets} />
      {isAnimating && <PulsingParticle {...layerProps} periodMs={4300} />}
      {isAnimating && <PulsingParticle {...layerProps} periodMs={6700} />}
    </View>
  );
});

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
