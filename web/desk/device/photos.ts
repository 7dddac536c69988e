import {
  PHOTO_LONG_SIDE,
  PHOTO_QUALITY,
} from '../../../src/domain/clients/photoLimits';
import {refuse} from '../../../src/domain/refusal';
import {readBase64} from '../../../src/services/device/readBase64';
import type {DeviceServices} from '../../../src/services/device/types';
import {chooseFile} from './chooseFile';

const FILTERS = {
  camera: {accept: 'image/*', capture: 'environment'},
  library: {accept: 'image/*'},
} as const;

async function toSmallJpeg(file: File) {
  const image = await createImageBitmap(file).catch((cause: unknown) =>
    refuse('photo_unreadable', {cause}),
  );
  const longSide = Math.max(image.width, image.height, PHOTO_LONG_SIDE);
  const width = Math.ceil((image.width * PHOTO_LONG_SIDE) / longSide);
  const height = Math.ceil((image.height * PHOTO_LONG_SIDE) / longSide);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) refuse('photo_unreadable');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_QUALITY});
}

export const photos: DeviceServices['photos'] = {
  async pick(source) {
    const file = await chooseFile(FILTERS[source]);
    return file && {base64: await readBase64(await toSmallJpeg(file))};
  },
};
