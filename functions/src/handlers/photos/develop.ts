import type {Sharp} from 'sharp';

import {
  MAX_PHOTO_PIXELS,
  PHOTO_LONG_SIDE,
} from '../../../../src/domain/clients/photoLimits';
import {refuse} from '../../../../src/domain/refusal';

const FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_SIDE = 288;
const THUMBNAIL_QUALITY = 65;
/** A document holds 1 MiB. */
const MAX_STORED_BYTES = 900_000;
/** A photograph fits at the first, and pure noise by the last. */
const QUALITIES = [82, 65, 45, 25, 5];

const unreadable = () => refuse('not_an_image');

async function encodeToFit(image: Sharp) {
  for (const quality of QUALITIES) {
    const jpeg = await image.clone().jpeg({quality}).toBuffer();
    if (jpeg.length <= MAX_STORED_BYTES) return jpeg;
  }
  return refuse('photo_too_large');
}

/** The two upright copies that are kept. Nothing but pixels gets into them. */
export async function develop(upload: Buffer) {
  const {default: sharp} = await import('sharp');
  if (upload.length === 0) unreadable();
  // Reads only the header, so the size is judged before anything is decoded.
  const original = sharp(upload, {limitInputPixels: false});
  const {format, width, height} = await original.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MAX_PHOTO_PIXELS) refuse('photo_too_large');

  const {data, info} = await original
    .autoOrient()
    .resize(PHOTO_LONG_SIDE, PHOTO_LONG_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(unreadable);
  const pixels = sharp(data, {raw: info});
  return {
    large: await encodeToFit(pixels),
    thumbnail: await pixels
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
      .jpeg({quality: THUMBNAIL_QUALITY})
      .toBuffer(),
  };
}
