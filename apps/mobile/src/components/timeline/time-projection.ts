import type { SharedValue } from 'react-native-reanimated';

/** Maps epoch days to x. It holds only numbers and shared values, so a worklet can capture it. */
export interface TimeProjection {
  /** The fractional epoch day at the center of the viewport. */
  centerDay: SharedValue<number>;
  /** Multiplies `pointsPerDay` during a pinch and a change of zoom step. It is 1 at rest. */
  scaleX: SharedValue<number>;
  /** True if the latest touch stopped the momentum of `centerDay`. */
  wasMomentumStopped: SharedValue<boolean>;
  pointsPerDay: number;
  width: number;
}

export function projectDay(day: number, projection: TimeProjection): number {
  'worklet';
  const { centerDay, scaleX, pointsPerDay, width } = projection;
  return width / 2 + (day - centerDay.get()) * pointsPerDay * scaleX.get();
}

/** Returns the transform for content that is laid out with `originDay` at x = 0. */
export function getTimeTransform(originDay: number, projection: TimeProjection) {
  'worklet';
  return [
    { translateX: projectDay(originDay, projection) },
    { scaleX: projection.scaleX.get() },
  ] as const;
}
