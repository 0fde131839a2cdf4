import type { TonePlayer } from '@starwend/core';
import { Asset } from 'expo-asset';

import { TONE_ASSETS } from '../../src/device/tone-assets';
import { recordCall } from '../preview-state';

/** Plays the app's tone files through audio elements, and lists each tone in the control panel. */
export function createBrowserTonePlayer(): TonePlayer {
  let audioElements: HTMLAudioElement[] | undefined;

  return {
    async loadTones() {
      audioElements ??= TONE_ASSETS.map((asset) => new Audio(Asset.fromModule(asset).uri));
    },
    async playTone(degree, volume) {
      recordCall(`Tone: degree ${degree}, volume ${volume}`);
      const audio = audioElements?.[degree];
      if (!audio) throw new Error(`No tone is loaded for degree ${degree}`);

      audio.currentTime = 0;
      audio.volume = volume;
      await audio.play();
    },
  };
}
