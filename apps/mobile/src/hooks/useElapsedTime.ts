import { useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

/** Returns the milliseconds for which `isRunning` has been true. No frame callback runs otherwise. */
export function useElapsedTime(isRunning: boolean): SharedValue<number> {
  const elapsedMs = useSharedValue(0);
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    elapsedMs.set(elapsedMs.get() + (timeSincePreviousFrame ?? 0));
  }, false);

  useEffect(() => {
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning]);

  return elapsedMs;
}
