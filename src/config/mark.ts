// Szalonka is both "little salon" and "woodcock", so the mark is a woodcock
// whose long bill is a pair of scissors. Run `npm run icons` after a change.

export const markTile = {size: 108, radius: 24, fill: '#1A7A38'} as const;

const AMBER = '#FFA733';

/** In drawing order. */
export const markShapes = {
  legs: {
    fill: AMBER,
    d:
      'M36 75h3.6v10.4h3a1.8 1.8 0 0 1 0 3.6h-4.8a1.8 1.8 0 0 1-1.8-1.8z' +
      'M48 75h3.6v10.4h3a1.8 1.8 0 0 1 0 3.6h-4.8a1.8 1.8 0 0 1-1.8-1.8z',
  },
  body: {
    fill: '#FFFFFF',
    d: 'M14.5 46.5C20 47.5 24 45.5 26.5 39.5 31 27.5 38 20 48.5 20 61 20 69.5 30 69.5 44V53C69.5 68.5 59 79 44 79 27 79 15.5 66.5 13 48.1Q12.8 46.2 14.5 46.5z',
  },
  scissors: {
    fill: AMBER,
    d:
      'M46.4 34.6a7.8 7.8 0 1 1 15.6 0 7.8 7.8 0 1 1-15.6 0z' +
      'M49.6 34.6a4.6 4.6 0 1 0 9.2 0 4.6 4.6 0 1 0-9.2 0z' +
      'M59.2 37.2Q62.3 43.7 66.4 46.9L94.1 68.7Q78 63.1 63.5 51.2 60.4 45.6 53.4 41.5z' +
      'M39.5 50.8a7.8 7.8 0 1 1 15.6 0 7.8 7.8 0 1 1-15.6 0z' +
      'M42.7 50.8a4.6 4.6 0 1 0 9.2 0 4.6 4.6 0 1 0-9.2 0z' +
      'M51.7 45.5Q59.5 47.8 65.7 46 84.3 48.2 99.5 55.8L64.6 51.1Q59.5 50.4 52.7 52.7z',
  },
  pupilAndScrew: {
    fill: '#1A202C',
    d:
      'M51.6 34.8a3.1 3.1 0 1 1 6.2 0 3.1 3.1 0 1 1-6.2 0z' +
      'M64.3 49a1.2 1.2 0 1 1 2.4 0 1.2 1.2 0 1 1-2.4 0z',
  },
} as const;
