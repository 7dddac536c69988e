import sharp from 'sharp';

import {palettes} from '../../src/config/tokens';

const BEZEL = 12;
const CORNER = 48;
const GAP = 40;

async function inPhone(shot: Buffer) {
  const {width, height} = await sharp(shot).metadata();
  const outline = `width="${width}" height="${height}" rx="${CORNER}"`;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg"
      viewBox="${-BEZEL} ${-BEZEL} ${width + 2 * BEZEL} ${height + 2 * BEZEL}">
      <clipPath id="glass"><rect ${outline} /></clipPath>
      <rect ${outline} stroke="${palettes.dark.colors.border}" stroke-width="${2 * BEZEL}" />
      <image width="${width}" height="${height}" clip-path="url(#glass)"
        href="data:image/png;base64,${shot.toString('base64')}" />
    </svg>`);
}

/** Stands the screens side by side on a clear ground. */
export async function saveStrip(shots: Buffer[], file: string) {
  const phones = await Promise.all(shots.map(inPhone));
  const join = {across: phones.length, shim: GAP, background: 'transparent'};
  await sharp(phones, {join}).webp({quality: 85}).toFile(file);
}
