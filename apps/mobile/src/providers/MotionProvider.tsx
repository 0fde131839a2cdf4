import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

export interface MotionProviderProps extends PropsWithChildren {
  isReducedInSettings: boolean;
}

const MotionReducedContext = createContext(false);

/** Reduces motion if the app's setting or the system's is on. Reanimated animations follow it. */
export function MotionProvider({ isReducedInSettings, children }: MotionProviderProps) {
  // Reanimated reads the system setting synchronously, but only at launch.
  const [isReducedInSystem, setIsReducedInSystem] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedInSystem,
    );
    return () => subscription.remove();
  }, []);

  const isReduced = isReducedInSettings || isReducedInSystem;

  return (
    <MotionReducedContext value={isReduced}>
      {isReduced && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      {children}
    </MotionReducedContext>
  );
}

export function useIsMotionReduced(): boolean {
  return use(MotionReducedContext);
}
