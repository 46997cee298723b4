import { join } from 'node:path';
import sharp from 'sharp';
import { root } from './lib/run.js';

const PAGE = '#0b0b0c';
const ACCENT = '#E03131';

/**
 * The score ring with a tick in it.
 * @param {{ share: number, ground?: boolean, plain?: boolean }} look `share` is the ring's part of
 *   the width; a plain one is white alone, for Android to tint.
 */
function drawing({ share, ground = false, plain = false }) {
  const side = 100 / share;
  const box = `x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
      viewBox="${-side / 2} ${-side / 2} ${side} ${side}">
    <radialGradient id="glow">
      <stop offset="0.25" stop-color="${ACCENT}" stop-opacity="0.3"/>
      <stop offset="1" stop-color="${ACCENT}" stop-opacity="0"/>
    </radialGradient>
    ${ground ? `<rect ${box} fill="${PAGE}"/><circle r="76" fill="url(#glow)"/><circle r="50" fill="${PAGE}"/>` : ''}
    <g fill="none" stroke-width="12" stroke-linecap="round" stroke-linejoin="round">
      ${plain ? '' : '<circle r="44" stroke="#2A2A2A"/>'}
      <path d="M0 -44 A44 44 0 1 1 -35.6 -25.9" stroke="${plain ? '#fff' : ACCENT}"/>
      <path d="M-18 1 L-5 14 L19 -12" stroke="#fff" stroke-width="10"/>
    </g>
  </svg>`;
}

// Launchers mask an adaptive icon to its middle 61%, and a web app's icon to its middle 80%.
const PICTURES = [
  { file: 'assets/icon.png', size: 1024, share: 0.66, ground: true },
  { file: 'assets/adaptive-icon.png', size: 1024, share: 0.46 },
  { file: 'assets/monochrome-icon.png', size: 1024, share: 0.46, plain: true },
  { file: 'assets/notification-icon.png', size: 96, share: 0.88, plain: true },
  { file: 'assets/splash.png', size: 1024, share: 0.98 },
  { file: 'public/icon-192.png', size: 192, share: 0.66, ground: true },
  { file: 'public/icon-512.png', size: 512, share: 0.66, ground: true },
  { file: 'public/apple-touch-icon.png', size: 180, share: 0.66, ground: true },
  { file: 'public/favicon.png', size: 48, share: 0.88, ground: true },
];

for (const { file, size, ...look } of PICTURES) {
  const picture = sharp(Buffer.from(drawing(look))).resize(size);
  // The App Store refuses an icon that has an alpha channel.
  if (look.ground) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(join(root, 'apps/mobile', file));
}
