import type { HapticKind } from '@starwend/core';
import { useCallback } from 'react';

import { useSettings } from './useSettings';
import { useServices } from '../providers/services';

/** Returns a function that plays a haptic if the Haptics setting is on. */
export function useHaptics(): (kind: HapticKind) => void {
  const { haptics } = useServices();
  const { hapticsOn } = useSettings();

  return useCallback(
    (kind) => {
      // Older Android versions reject some effects, and a missed haptic needs no message.
      if (hapticsOn) haptics.playHaptic(kind).catch(() => undefined);
    },
    [haptics, hapticsOn],
  );
}
