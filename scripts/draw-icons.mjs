// Draws the app's icons into assets/icons: an alarm clock in chalk, with an integral sign for hands.
import { mkdirSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const BOARD = '#13261F';
const CHALK = '#F1F3E9';
const ACTION = '#F4D966';

function drawing({ scale, ground = 'none', corner = 0, line = CHALK, sign = ACTION }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="scale(${scale}) translate(0 2)" fill="none" stroke-linecap="round" stroke-width="4.6">
      <g stroke="${line}">
        <circle r="28"/>
        <path d="M-31.5-20.5A37.6 37.6 0 0 1-17-33.5M31.5-20.5A37.6 37.6 0 0 0 17-33.5M-18 22l-6 9M18 22l6 9"/>
      </g>
      <path stroke="${sign}" d="M9.5-15.5C7-19.5 2.2-18.5 1.4-11L-1.4 11C-2.2 18.5-7 19.5-9.5 15.5"/>
    </g>
  </svg>`;
}

// Android crops its layers to a shape of the phone's choosing, so they keep to the middle.
const ICONS = {
  icon: { size: 1024, scale: 1, ground: BOARD },
  'android-foreground': { size: 1024, scale: 0.68 },
  'android-monochrome': { size: 1024, scale: 0.68, line: '#FFFFFF', sign: '#FFFFFF' },
  favicon: { size: 96, scale: 1.2, ground: BOARD, corner: 18 },
};

mkdirSync('assets/icons', { recursive: true });
for (const [name, icon] of Object.entries(ICONS)) {
  const picture = new Resvg(drawing(icon), { fitTo: { mode: 'width', value: icon.size } }).render();
  writeFileSync(`assets/icons/${name}.png`, picture.asPng());
}
