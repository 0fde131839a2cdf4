import type { TonePlayer } from '@starwend/core';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { TONE_ASSETS } from './tone-assets';

/** Each tone has its own player, so that it rings on under the next one. */
async function createPlayers(): Promise<AudioPlayer[]> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  // On iOS, pausing a player would otherwise deactivate the session under the tone that follows.
  return TONE_ASSETS.map((asset) => createAudioPlayer(asset, { keepAudioSessionActive: true }));
}

export function createTonePlayer(): TonePlayer {
  let players: Promise<AudioPlayer[]> | undefined;
  const getPlayers = () => (players ??= createPlayers());

  return {
    async loadTones() {
      await getPlayers();
    },
    async playTone(degree, volume) {
      const player = (await getPlayers())[degree];
      if (!player) throw new RangeError(`degree (${degree}) must be an integer from 0 to 6`);

      // On Android, a finished player restarts on a seek, and only play() checks the silent mode.
      player.pause();
      await player.seekTo(0);
      player.volume = volume;
      player.play();
    },
  };
}
