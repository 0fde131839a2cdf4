import { createSeededRandom } from '@starwend/core';

import { encodeJpeg } from '../stand-ins/browser-photo-picker';

const WIDTH = 800;
const HEIGHT = 600;

const PALETTES = [
  { top: '#F5A56B', horizon: '#FBE3A5', hills: ['#A98583', '#6C4A62'] },
  { top: '#74A9DC', horizon: '#DCEEF5', hills: ['#7FA39A', '#3F6B58'] },
  { top: '#53408F', horizon: '#F08A8A', hills: ['#7A4A68', '#241F4A'] },
] as const;

/** Returns a landscape as JPEG bytes. */
export function drawSamplePhoto(photoIndex: number): Promise<Uint8Array> {
  const getRandom = createSeededRandom(`photo-${photoIndex}`);
  const palette = PALETTES[photoIndex % PALETTES.length] ?? PALETTES[0];
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no "2d" context');

  const gradient = context.createLinearGradient(0, 0, 0, HEIGHT * 0.7);
  gradient.addColorStop(0, palette.top);
  gradient.addColorStop(1, palette.horizon);
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = '#FFFFFFCC';
  context.arc(WIDTH * (0.3 + getRandom() * 0.4), HEIGHT * 0.48, 64, 0, 2 * Math.PI);
  context.fill();

  palette.hills.forEach((color, index) => {
    const phase = getRandom() * 2 * Math.PI;
    context.fillStyle = color;
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 8) {
      context.lineTo(x, HEIGHT * (0.62 + index * 0.15) + Math.sin(phase + x / 110) * 36);
    }
    context.lineTo(WIDTH, HEIGHT);
    context.fill();
  });

  return encodeJpeg(canvas);
}
