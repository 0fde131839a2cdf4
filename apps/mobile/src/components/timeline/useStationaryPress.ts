import type { Point } from '@starwend/core';
import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { TimeProjection } from './time-projection';

const MAX_PRESS_MOVEMENT = 4;

/**
 * Returns `Pressable` handlers that ignore a press that moved the timeline or stopped it.
 * `position` is relative to the pressed view, and a screen reader's activation has none.
 */
export function useStationaryPress(
  { centerDay, wasMomentumStopped, pointsPerDay }: TimeProjection,
  onPress: (position?: Point) => void,
) {
  const pressStart = useRef<{ position: Point; day: number }>(undefined);

  return {
    onPressIn: ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) => {
      pressStart.current = { position: { x: locationX, y: locationY }, day: centerDay.get() };
    },
    onPress: () => {
      const start = pressStart.current;
      pressStart.current = undefined;
      if (start && wasMomentumStopped.get()) return;

      const movement = start ? Math.abs(centerDay.get() - start.day) * pointsPerDay : 0;
      if (movement <= MAX_PRESS_MOVEMENT) onPress(start?.position);
    },
    // Without this handler, VoiceOver would send a touch to the center of the view.
    onAccessibilityTap: () => onPress(),
  };
}
