import type { TonePlayer } from '@starwend/core';

import { recordCall } from '../preview-state';

export function createBrowserTonePlayer(): TonePlayer {
  return {
    playTone: async (degree, volume) => recordCall(`Tone: degree ${degree}, volume ${volume}`),
  };
}
