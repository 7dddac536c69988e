import {range} from 'es-toolkit';

// The backdrop's drawing as SVG paths: one tile that repeats sideways.

export const TILE_WIDTH = 780;
export const STREET_HEIGHT = 190;

const SCISSORS =
  'M8 39a6 6 0 1 0 12 0a6 6 0 1 0-12 0M28 39a6 6 0 1 0 12 0a6 6 0 1 0-12 0M17 34L35 2M31 34L13 2';
const COMB = `M0 32V20q0-5 5-5h42q5 0 5 5v12M0 22h52${range(1, 10)
  .map(tooth => `M${tooth * 5.2} 22v10`)
  .join('')}`;
const POLISH =
  'M20 20l1-18h6l1 18zM18 24v-4h12v4M16 24h16q4 0 5 5l1 12q0 5-5 5H15q-5 0-5-5l1-12q1-5 5-5zM16 31l-.6 8';

export const tools = [
  {path: SCISSORS, x: 26, y: 96, turn: -24},
  {path: COMB, x: 306, y: 118, turn: 28},
  {path: POLISH, x: 328, y: 270, turn: 14},
  {path: COMB, x: 12, y: 330, turn: -36},
  {path: POLISH, x: 470, y: 92, turn: -16},
  {path: SCISSORS, x: 640, y: 190, turn: 32},
  {path: COMB, x: 520, y: 350, turn: -14},
];

const GROUND = 104;
const STRIPE = 8;

type Shop = {x: number; stripes: number; height: number; gabled?: boolean};

const shops: Shop[] = [
  {x: 30, stripes: 5, height: 44, gabled: true},
  {x: 74, stripes: 7, height: 56},
  {x: 134, stripes: 5, height: 36},
  {x: 286, stripes: 7, height: 44, gabled: true},
  {x: 500, stripes: 5, height: 54},
  {x: 544, stripes: 7, height: 44, gabled: true},
  {x: 690, stripes: 5, height: 36},
];
const trees = [12, 196, 216, 266, 366, 478, 624, 644, 752];

const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const wall = ({x, stripes, height}: Shop) =>
  box(x, GROUND - height, stripes * STRIPE, height + 12);

function roof({x, stripes, height, gabled}: Shop) {
  const span = stripes * STRIPE + 6;
  const top = GROUND - height;
  return gabled
    ? `M${x - 3} ${top}l${span / 2} -16l${span / 2} 16z`
    : box(x - 3, top - 4, span, 4);
}

function glazing({x, stripes, height}: Shop) {
  const width = stripes * STRIPE;
  const upstairs = height > 40 ? range(8, width - 8, 16) : [];
  return [
    box(x + 5, GROUND - 18, 9, 24),
    box(x + 18, GROUND - 18, width - 23, 12),
    ...upstairs.map(left => box(x + left, GROUND - height + 4, 8, height - 38)),
  ].join('');
}

const awning = (firstStripe: number) => (shop: Shop) =>
  range(firstStripe, shop.stripes, 2)
    .map(
      stripe =>
        `M${shop.x + stripe * STRIPE} ${GROUND - 31}h8v7a4 4 0 0 1-8 0z`,
    )
    .join('');

const tree = (x: number) =>
  `M${x - 9} ${GROUND - 20}a9 13 0 1 1 18 0a9 11 0 1 1-18 0z${box(x - 1, GROUND - 10, 2, 22)}`;

/** Back to front, with all shapes of one colour joined into one path. */
export const street = [
  {
    paint: 'farHill',
    path: 'M0 50C70 50 130 8 230 8S380 62 470 62S580 26 650 26S730 50 781 50V190H0z',
  },
  {paint: 'tree', path: trees.map(tree).join('')},
  {paint: 'wall', path: shops.map(wall).join('')},
  {paint: 'roof', path: shops.map(roof).join('')},
  {paint: 'glass', path: shops.map(glazing).join('')},
  {paint: 'awning', path: shops.map(awning(0)).join('')},
  {paint: 'awningStripe', path: shops.map(awning(1)).join('')},
  {
    paint: 'nearHill',
    path: 'M0 104C60 102 140 102 210 105S330 102 400 106S520 102 600 103S720 106 781 104V190H0z',
  },
] as const;
