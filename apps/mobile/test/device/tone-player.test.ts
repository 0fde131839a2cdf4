import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createTonePlayer } from '../../src/device/tone-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createFakeAudioPlayer() {
  const player = {
    calls: [],
    volume: 1,
    pause: () => player.calls.push('pause'),
    seekTo: async (seconds) => player.calls.push(`seek to ${seconds}`),
    play: () => player.calls.push(`play at volume ${player.volume}`),
  };
  return player;
}

function getAudioPlayers() {
  return createAudioPlayer.mock.results.map(({ value }) => value);
}

beforeEach(() => {
  jest.resetAllMocks();
  createAudioPlayer.mockImplementation(createFakeAudioPlayer);
});

describe('createTonePlayer', () => {
  it('asks to mix with music and to obey the silent switch', async () => {
    await createTonePlayer().playTone(0, 1);

    expect(setAudioModeAsync.mock.calls).toEqual([
      [{ interruptionMode: 'mixWithOthers', playsInSilentMode: false }],
    ]);
  });

  it('plays nothing if the audio mode cannot be set', async () => {
    setAudioModeAsync.mockRejectedValue(new Error('Session is busy'));

    await expect(createTonePlayer().playTone(0, 1)).rejects.toThrow('Session is busy');

    expect(getAudioPlayers()).toEqual([]);
  });

  it('creates no audio player at launch', () => {
    createTonePlayer();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
    expect(getAudioPlayers()).toEqual([]);
  });

  it('loads each of the seven tones once', async () => {
    const tonePlayer = createTonePlayer();

    await Promise.all([tonePlayer.loadTones(), tonePlayer.loadTones(), tonePlayer.playTone(0, 1)]);

    expect(getAudioPlayers()).toHaveLength(7);
  });

  it("pauses and rewinds the degree's player before playing it", async () => {
    await createTonePlayer().playTone(4, 0.3);

    expect(getAudioPlayers()[4].calls).toEqual(['pause', 'seek to 0', 'play at volume 0.3']);
  });

  it('lets a tone ring on under the next one', async () => {
    const tonePlayer = createTonePlayer();

    await tonePlayer.playTone(4, 0.3);
    await tonePlayer.playTone(5, 1);

    expect(getAudioPlayers()[4].calls.at(-1)).toBe('play at volume 0.3');
  });

  it('refuses a degree outside the scale', async () => {
    await expect(createTonePlayer().playTone(7, 1)).rejects.toThrow('degree (7)');
  });
});
