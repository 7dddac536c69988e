/**
 * The server keeps nothing larger, and at this size even an uncompressed
 * picture stays under its 10 MB limit.
 */
export const PHOTO_LONG_SIDE = 1600;

export const PHOTO_QUALITY = 0.9;
