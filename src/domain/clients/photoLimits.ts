/**
 * The server keeps nothing larger, and at this size even an uncompressed
 * picture stays under its limit of bytes.
 */
export const PHOTO_LONG_SIDE = 1600;

/** What a device encodes at: high, since the server encodes once more. */
export const PHOTO_QUALITY = 0.9;

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50 * 1024 * 1024;
export const MAX_PHOTOS_PER_CARD = 200;
