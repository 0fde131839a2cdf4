// Renders the app icon, its Android layers, the splash image and the notification icon.
import { mkdirSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { colors } from '../src/theme/colors';

const OUTPUT_DIRECTORY = 'assets/images';

function drawGlow(id: string, color: string, opacity: number): string {
  return `<radialGradient id="${id}">
    <stop stop-color="${color}" stop-opacity="${opacity}"/>
    <stop offset=".4" stop-color="${color}" stop-opacity="${opacity * 0.3}"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/>
  </radialGradient>`;
}

const DEFINITIONS = `<defs>
  ${drawGlow('violet', colors.mistViolet, 0.9)}
  ${drawGlow('blue', colors.mistBlue, 0.7)}
  ${drawGlow('gold', colors.accent, 0.6)}
  <radialGradient id="core">
    <stop offset=".16" stop-color="${colors.highlight}"/>
    <stop offset=".62" stop-color="${colors.accent}"/>
  </radialGradient>
</defs>`;

const BACKGROUND = `<rect width="1024" height="1024" fill="${colors.backgroundGradient[1]}"/>
  <circle cx="800" cy="220" r="860" fill="url(#violet)"/>
  <circle cx="80" cy="860" r="720" fill="url(#blue)"/>
  <path d="M170 230h0M330 130h0M880 690h0M740 880h0M110 470h0M920 120h0" opacity=".45"
    stroke="${colors.text}" stroke-width="11" stroke-linecap="round"/>`;

function drawSparkle(x: number, y: number, radius: number, fill: string): string {
  return `<path transform="translate(${x} ${y}) scale(${radius})" fill="${fill}"
    d="M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1Z"/>`;
}

/** `scale` shrinks the mark around the center, to fit the safe zone of a masked icon. */
function drawMark(scale: number, variant: 'color' | 'monochrome'): string {
  const isColor = variant === 'color';
  const stroke = isColor ? colors.accent : colors.highlight;
  const fill = isColor ? 'url(#core)' : colors.highlight;
  const glows = `<circle cx="660" cy="360" r="400" fill="url(#gold)"/>
    <circle cx="372" cy="560" r="190" fill="url(#gold)"/>`;

  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    ${isColor ? glows : ''}
    <g fill="none" stroke="${stroke}" stroke-width="18" stroke-linecap="round">
      <path d="M240 768C262 690 300 588 372 560S560 600 660 360"/>
      <circle cx="230" cy="800" r="30"/>
    </g>
    ${drawSparkle(372, 560, 100, fill)}
    ${drawSparkle(660, 360, 220, fill)}
  </g>`;
}

function writeImage(name: string, sidePixels: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${DEFINITIONS}${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sidePixels } }).render();
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, image.asPng());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeImage('icon', 1024, BACKGROUND + drawMark(0.95, 'color'));
writeImage('adaptive-background', 512, BACKGROUND);
writeImage('adaptive-foreground', 512, drawMark(0.62, 'color'));
writeImage('adaptive-monochrome', 512, drawMark(0.62, 'monochrome'));
writeImage('splash', 800, drawMark(0.8, 'color'));
writeImage('marker', 96, drawSparkle(512, 512, 480, colors.highlight));
