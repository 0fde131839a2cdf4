import { useEffect } from 'react';

import { useSettings } from './useSettings';
import { useServices } from '../providers/services';

/** Returns a function that plays a tone if the Sound setting is on. A missed tone is not reported. */
export function useTones(): (degree: number, volume: number) => void {
  const { tonePlayer } = useServices();
  const { soundOn } = useSettings();

  useEffect(() => {
    if (soundOn) tonePlayer.loadTones().catch(() => undefined);
  }, [soundOn, tonePlayer]);

  return function playTone(degree, volume) {
    if (soundOn) tonePlayer.playTone(degree, volume).catch(() => undefined);
  };
}
