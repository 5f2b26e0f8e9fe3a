// Draws the app icon, adaptive icon, splash mark and favicon from assets/brand/pin.svg.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const file = (name) => fileURLToPath(new URL(`../assets/brand/${name}`, import.meta.url));
const pin = await readFile(file('pin.svg'), 'utf8');

const ground = (corner) => `
  <linearGradient id="green" x2="1" y2="1">
    <stop stop-color="#1B5E20" /><stop offset="1" stop-color="#2E7D32" />
  </linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#green)" />`;

function picture(pixels, pinShare, behind = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${behind}<g transform="translate(50 50) scale(${pinShare}) translate(-50 -50)">${pin}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

// The App Store refuses an icon with an alpha channel; Android crops all but the middle 61%.
await picture(1024, 0.68, ground(0)).removeAlpha().toFile(file('icon.png'));
await picture(1024, 0.5).toFile(file('adaptive-icon.png'));
await picture(384, 0.68, ground(26)).toFile(file('mark.png'));
await picture(48, 0.82, ground(22)).toFile(file('favicon.png'));
