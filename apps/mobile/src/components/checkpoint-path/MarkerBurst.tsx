import { Circle, Group, Points } from '@shopify/react-native-skia';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { AnimatedMarkerProps } from './AnimatedMarker';
import { applyEaseOut, getPhaseProgress } from './animation-progress';
import { ORIGIN, RadialGlow } from './RadialGlow';
import { completionTiming } from '../../lib/completion-timing';
import { colors, goalColors } from '../../theme';

interface BurstLayerProps {
  color: string;
  /** From 0 to 1. The layer is invisible at both ends. */
  progress: DerivedValue<number>;
}

const BURST_DURATION_MS = completionTiming.overshootMs + completionTiming.settleMs;
const FADE_IN_FRACTION = 0.1;
const FLASH_RADIUS = 92;
const PARTICLE_COUNT = 12;
const PARTICLE_DISTANCES = [84, 54, 72, 60];
/** Rings and particles start at the marker's tips, which keeps its outline crisp. */
const START_DISTANCE = 16;

function getSpreadDistance(progress: number, maxDistance: number): number {
  'worklet';
  return START_DISTANCE + (maxDistance - START_DISTANCE) * applyEaseOut(progress);
}

function getBurstOpacity(progress: number): number {
  'worklet';
  return Math.min(progress / FADE_IN_FRACTION, (1 - progress) / (1 - FADE_IN_FRACTION));
}

function Flash({ color, progress }: BurstLayerProps) {
  const opacity = useDerivedValue(() => 0.9 * getBurstOpacity(progress.get()) ** 1.6);

  return (
    <Group opacity={opacity}>
      <Group opacity={0.4}>
        <RadialGlow radius={FLASH_RADIUS} color={color} />
      </Group>
      <Group opacity={0.2}>
        <RadialGlow radius={FLASH_RADIUS * 2.4} color={color} />
      </Group>
      <Group transform={[{ scaleX: 1.3 }, { scaleY: 0.035 }]}>
        <RadialGlow radius={FLASH_RADIUS} color={colors.highlight} />
      </Group>
      <Group transform={[{ scaleX: 0.035 }]}>
        <RadialGlow radius={FLASH_RADIUS} color={colors.highlight} />
      </Group>
    </Group>
  );
}

interface RingProps extends BurstLayerProps {
  delayFraction: number;
  maxRadius: number;
}

function Ring({ color, progress, delayFraction, maxRadius }: RingProps) {
  const ringProgress = useDerivedValue(() =>
    getPhaseProgress(progress.get(), delayFraction, 1 - delayFraction),
  );
  const radius = useDerivedValue(() => getSpreadDistance(ringProgress.get(), maxRadius));
  const opacity = useDerivedValue(() => 0.75 * getBurstOpacity(ringProgress.get()) ** 1.5);

  return (
    <Circle
      c={ORIGIN}
      r={radius}
      opacity={opacity}
      color={color}
      style="stroke"
      strokeWidth={1.2}
    />
  );
}

function Particles({ color, progress }: BurstLayerProps) {
  const opacity = useDerivedValue(() => getBurstOpacity(progress.get()));
  const points = useDerivedValue(() =>
    Array.from({ length: PARTICLE_COUNT }, (_, index) => {
      const angle = ((index + 0.4) / PARTICLE_COUNT) * 2 * Math.PI;
      const maxDistance = PARTICLE_DISTANCES[index % PARTICLE_DISTANCES.length] ?? 0;
      const distance = getSpreadDistance(progress.get(), maxDistance);
      return { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance };
    }),
  );

  return (
    <Group opacity={opacity} color={color} style="stroke" strokeCap="round" strokeWidth={2.2}>
      <Points points={points} mode="points" />
    </Group>
  );
}

/** A flash, two rings and a few particles that spread from `center` at `startMs` and fade. */
export function MarkerBurst({ center, color, scale, elapsedMs, startMs }: AnimatedMarkerProps) {
  const progress = useDerivedValue(() =>
    getPhaseProgress(elapsedMs.get(), startMs, BURST_DURATION_MS),
  );
  const layerProps = { color: goalColors[color], progress };

  return (
    <Group
      blendMode="screen"
      transform={[{ translateX: center.x }, { translateY: center.y }, { scale }]}
    >
      <Flash {...layerProps} />
      <Ring {...layerProps} delayFraction={0} maxRadius={64} />
      <Ring {...layerProps} delayFraction={0.2} maxRadius={44} />
      <Particles color={colors.highlight} progress={progress} />
    </Group>
  );
}
