import { createSeededRandom, type Size } from '@starwend/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors } from '../../theme';
import { DoneMarkerIcon } from '../ui/DoneMarkerIcon';

export interface PulsingParticleProps extends Size {
  elapsedMs: SharedValue<number>;
  periodMs: number;
}

const PULSE_DURATION_MS = 2200;
const POSITION_COUNT = 16;
const PARTICLE_SIZE = 8;
const PEAK_OPACITY = 0.75;

/** Fades in and out once per `periodMs`, each time at another position. */
export function PulsingParticle({ width, height, elapsedMs, periodMs }: PulsingParticleProps) {
  const positions = useMemo(() => {
    const getRandom = createSeededRandom(`pulse-${periodMs}`);
    return Array.from({ length: POSITION_COUNT }, () => ({ x: getRandom(), y: getRandom() }));
  }, [periodMs]);

  const pulseStyle = useAnimatedStyle(() => {
    const position = positions[Math.floor(elapsedMs.get() / periodMs) % POSITION_COUNT];
    const progress = Math.min(1, (elapsedMs.get() % periodMs) / PULSE_DURATION_MS);
    const intensity = Math.sin(progress * Math.PI) ** 2;

    return {
      opacity: progress === 1 ? 0 : intensity * PEAK_OPACITY,
      transform: [
        { translateX: (position?.x ?? 0) * width },
        { translateY: (position?.y ?? 0) * height },
        { scale: 0.5 + intensity / 2 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.particle, pulseStyle]}>
      <DoneMarkerIcon size={PARTICLE_SIZE} color={colors.text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', top: 0, left: 0 },
});
