import { Circle, RadialGradient } from '@shopify/react-native-skia';

import { applyOpacity, colors } from '../../theme';

export interface RadialGlowProps {
  radius: number;
  color: string;
}

export const ORIGIN = { x: 0, y: 0 };

const STOP_POSITIONS = [0.07, 0.18, 0.38, 0.65, 1];

/** A white core on the origin that fades out through `color`. */
export function RadialGlow({ radius, color }: RadialGlowProps) {
  const fadingColors = [0.7, 0.28, 0.07, 0].map((opacity) => applyOpacity(color, opacity));

  return (
    <Circle c={ORIGIN} r={radius}>
      <RadialGradient
        c={ORIGIN}
        r={radius}
        colors={[colors.highlight, ...fadingColors]}
        positions={STOP_POSITIONS}
      />
    </Circle>
  );
}
