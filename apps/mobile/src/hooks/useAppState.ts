import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsMotionReduced } from '../providers/MotionProvider';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return AppState.currentState === 'active';
}

/** Calls `listener` each time that the app returns to the foreground. */
export function useOnForeground(listener: () => void): void {
  const handleChange = useEffectEvent(() => {
    if (isAppActive()) listener();
  });

  useEffect(() => subscribeToAppState(() => handleChange()), []);
}

/** False while the screen is covered, the app is in the background or motion is reduced. */
export function useCanAnimate(): boolean {
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  const isFocused = useIsFocused();
  const isMotionReduced = useIsMotionReduced();

  return isActive && isFocused && !isMotionReduced;
}
