import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const C5_HZ = 523.251;
const DEGREES = [0, 1, 2, 3, 4, 5, 6];

/** Returns the loudness of a degree's first 0.2 s at each of `semitones` above C5. */
function measureSpectrum(degree, semitones) {
  const filePath = path.join(__dirname, `../../assets/tones/degree-${degree}.wav`);
  const file = new WaveFile(readFileSync(filePath));
  const { sampleRate } = file.fmt;
  const samples = file.getSamples().slice(0, sampleRate / 5);

  return semitones.map((semitone) => {
    const step = (2 * Math.PI * C5_HZ * 2 ** (semitone / 12)) / sampleRate;
    const correlate = (wave) =>
      samples.reduce((sum, sample, index) => sum + sample * wave(index * step), 0);
    return Math.hypot(correlate(Math.sin), correlate(Math.cos));
  });
}

describe('the tone files', () => {
  it('form a major scale', () => {
    const semitones = Array.from({ length: 12 }, (_, index) => index);

    const spectra = DEGREES.map((degree) => measureSpectrum(degree, semitones));

    const loudestSemitones = spectra.map((spectrum) => spectrum.indexOf(Math.max(...spectrum)));
    expect(loudestSemitones).toEqual([0, 2, 4, 5, 7, 9, 11]);
  });

  it('make degree 0 sound at both ends of the octave, so that it can follow degree 6', () => {
    const [lowerLoudness, upperLoudness] = measureSpectrum(0, [0, 12]);

    expect(upperLoudness / lowerLoudness).toBeGreaterThan(0.8);
  });
});
