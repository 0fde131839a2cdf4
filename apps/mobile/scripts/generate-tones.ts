// Synthesizes a major Shepard scale with a soft bell envelope, one WAV file per scale degree.
// A tone is one pitch class in every octave, under a loudness curve that is the same for all tones.
// Each degree therefore sounds higher than the one before it, even where degree 0 follows degree 6.
import { mkdirSync, writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

const OUTPUT_DIRECTORY = 'assets/tones';
const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 1.8;
const PEAK_SAMPLE = 0.6 * 0x7fff;

const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const LOWEST_C_HZ = 65.406;
const OCTAVE_COUNT = 7;

/** The loudness curve is a Gaussian over octaves. Phone speakers are weak below about 500 Hz. */
const CENTER_HZ = 740;
const SPREAD_OCTAVES = 0.85;

const ATTACK_SECONDS = 0.008;
const RELEASE_SECONDS = 0.4;
const CENTER_DECAY_SECONDS = 0.42;

/** A quieter copy of each partial, this far above it, gives the slow beating of a bell. */
const BEAT_HZ = 2.4;
const BEAT_GAIN = 0.22;

function samplePartial(frequencyHz: number, seconds: number): number {
  const octavesFromCenter = Math.log2(frequencyHz / CENTER_HZ);
  const gain = Math.exp(-((octavesFromCenter / SPREAD_OCTAVES) ** 2) / 2);
  // As in a bell, higher partials die away sooner.
  const decay = Math.exp((-seconds / CENTER_DECAY_SECONDS) * Math.sqrt(frequencyHz / CENTER_HZ));
  const sampleSine = (hz: number) => Math.sin(2 * Math.PI * hz * seconds);

  return gain * decay * (sampleSine(frequencyHz) + BEAT_GAIN * sampleSine(frequencyHz + BEAT_HZ));
}

function sampleEnvelope(seconds: number): number {
  const attack = seconds / ATTACK_SECONDS;
  const release = (DURATION_SECONDS - seconds) / RELEASE_SECONDS;
  return Math.sin((Math.min(1, attack, release) * Math.PI) / 2) ** 2;
}

function synthesizeTone(semitones: number): number[] {
  const frequenciesHz = Array.from(
    { length: OCTAVE_COUNT },
    (_, octave) => LOWEST_C_HZ * 2 ** (octave + semitones / 12),
  );
  const samples = Array.from({ length: Math.round(DURATION_SECONDS * SAMPLE_RATE) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const sum = frequenciesHz.reduce((total, hz) => total + samplePartial(hz, seconds), 0);
    return sum * sampleEnvelope(seconds);
  });

  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_SAMPLE));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
MAJOR_SCALE_SEMITONES.forEach((semitones, degree) => {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', synthesizeTone(semitones));
  writeFileSync(`${OUTPUT_DIRECTORY}/degree-${degree}.wav`, file.toBuffer());
});
