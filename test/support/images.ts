import {randomBytes, randomUUID} from 'node:crypto';
import sharp from 'sharp';

export const plain = (width, height, background = 'teal') =>
  sharp({create: {width, height, channels: 3, background}});

/** What compresses worst. */
export const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), {raw: {width, height, channels: 3}});

/** As a phone held upright saves it: lying on its side, with a place and a maker. */
export const fromCamera = () =>
  plain(1200, 1800, 'red')
    .extend({right: 1200, background: 'blue'})
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Make: 'Titkos Telefon'},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '46/1 15/1 0/1'},
    })
    .jpeg()
    .toBuffer();

/** What `fromCamera` must become. */
export const UPRIGHT_AND_BARE = {
  size: [1200, 1600],
  topRight: 'red',
  metadata: [],
};

export async function describeImage(bytes) {
  const facts = await sharp(bytes).metadata();
  const corner = {left: facts.width - 1, top: 0, width: 1, height: 1};
  const [red, , blue] = await sharp(bytes).extract(corner).raw().toBuffer();
  return {
    size: [facts.width, facts.height],
    topRight: red > blue ? 'red' : 'blue',
    metadata: ['exif', 'xmp', 'iptc', 'icc', 'orientation'].filter(
      kind => facts[kind],
    ),
  };
}

export async function uploadPhoto(by, {bytes, ...fields}) {
  const image = bytes ?? (await plain(40, 30).png().toBuffer());
  const input = {id: randomUUID(), base64: image.toString('base64'), ...fields};
  return (await by.callFunction('uploadPhoto', input)).photo;
}
