import { Canvas, Group, Points } from '@shopify/react-native-skia';
import { createSeededRandom, type Point, type Size } from '@starwend/core';
import { memo, useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { colors } from '../../theme';

/** Scroll offsets in points. Each layer moves by a fraction of them. */
export interface ParallaxOffsets {
  scrollX?: DerivedValue<number>;
  scrollY?: DerivedValue<number>;
}

export type ParticleLayersProps = Size & ParallaxOffsets;

interface LayerSpec {
  particleCount: number;
  diameter: number;
  opacity: number;
  parallax: number;
}

const LAYERS: LayerSpec[] = [
  { particleCount: 110, diameter: 1, opacity: 0.24, parallax: 0.02 },
  { particleCount: 42, diameter: 1.5, opacity: 0.32, parallax: 0.05 },
  { particleCount: 12, diameter: 2.2, opacity: 0.48, parallax: 0.1 },
];

/** Repeats one screen of points in a 2 by 2 grid, so that the layer wraps without a seam. */
function createTiledPoints(particleCount: number, width: number, height: number): Point[] {
  const getRandom = createSeededRandom(`particles-${particleCount}`);

  return Array.from({ length: particleCount }).flatMap(() => {
    const x = getRandom() * width;
    const y = getRandom() * height;
    return [
      { x, y },
      { x: x + width, y },
      { x, y: y + height },
      { x: x + width, y: y + height },
    ];
  });
}

function wrapOffset(offset: number, length: number): number {
  'worklet';
  return ((offset % length) + length) % length;
}

function ParticleLayer(props: ParticleLayersProps & LayerSpec) {
  const { width, height, scrollX, scrollY, particleCount, diameter, opacity, parallax } = props;
  const points = useMemo(
    () => createTiledPoints(particleCount, width, height),
    [particleCount, width, height],
  );
  const transform = useDerivedValue(() => [
    { translateX: -wrapOffset((scrollX?.get() ?? 0) * parallax, width) },
    { translateY: -wrapOffset((scrollY?.get() ?? 0) * parallax, height) },
  ]);

  return (
    <Group transform={transform} opacity={opacity}>
      <Points
        points={points}
        mode="points"
        color={colors.text}
        style="stroke"
        strokeCap="round"
        strokeWidth={diameter}
      />
    </Group>
  );
}

export const ParticleLayers = memo(function ParticleLayers(props: ParticleLayersProps) {
  return (
    <Canvas style={{ width: props.width, height: props.height }}>
      {LAYERS.map((layer) => (
        <ParticleLayer key={layer.parallax} {...props} {...layer} />
      ))}
    </Canvas>
  );
});
