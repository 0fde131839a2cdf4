import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Counts the milliseconds from mount to `durationMs`. With reduced motion, it jumps to the end. */
export function useAnimationClock(durationMs: number): SharedValue<number> {
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    elapsedMs.set(withTiming(durationMs, { duration: durationMs, easing: Easing.linear }));
  }, [durationMs, elapsedMs]);

  return elapsedMs;
}
