import type {SalonType} from '../model/salon';
import type {Service} from '../model/service';

type Terms = Pick<Service, 'durationMin' | 'priceHuf'> &
  Partial<Pick<Service, 'priceFrom' | 'gapStartMin' | 'gapMin' | 'cleanupMin'>>;

const terms = (durationMin: number, priceHuf: number): Terms => ({
  durationMin,
  priceHuf,
});

/** Priced by the length of the hair, and left to develop part of the time. */
const colouring = (gapStartMin: number, gapMin: number) => ({
  priceFrom: true,
  gapStartMin,
  gapMin,
});

const CLEANED = {cleanupMin: 10};

/** Their names and categories are in the locale files, under the same keys. */
const STARTERS = {
  womensCut: terms(60, 10_500),
  mensCut: terms(30, 6000),
  childsCut: terms(30, 4500),
  beard: terms(30, 4500),
  blowDry: terms(45, 7000),
  updo: {...terms(75, 16_000), priceFrom: true},
  roots: {...terms(105, 16_000), ...colouring(30, 30)},
  fullColour: {...terms(120, 21_000), ...colouring(30, 45)},
  highlights: {...terms(150, 26_000), ...colouring(60, 45)},
  balayage: {...terms(210, 39_000), ...colouring(90, 45)},
  manicure: terms(45, 6000),
  gelPolish: terms(75, 9000),
  strengthened: terms(90, 10_500),
  removal: terms(30, 3500),
  newSet: {...terms(150, 14_500), priceFrom: true},
  refill: {...terms(120, 12_000), priceFrom: true},
  nailArt: {...terms(15, 1500), priceFrom: true},
  pedicure: {...terms(60, 10_000), ...CLEANED},
  gelPedicure: {...terms(90, 14_000), ...CLEANED},
  facial: {...terms(90, 17_000), ...CLEANED},
  hydrating: {...terms(60, 15_000), ...CLEANED},
  brows: terms(15, 2500),
  browTint: terms(30, 4500),
  lashLift: terms(60, 11_000),
  lashes: {...terms(120, 17_000), priceFrom: true},
  legWax: terms(45, 8000),
  underarmWax: terms(15, 3000),
  bikiniWax: {...terms(30, 5000), priceFrom: true},
  swedish: {...terms(60, 12_000), ...CLEANED},
  swedishLong: {...terms(90, 17_000), ...CLEANED},
  back: {...terms(30, 7000), ...CLEANED},
  hotStone: {...terms(90, 19_000), ...CLEANED},
  remedial: {...terms(60, 13_500), ...CLEANED},
  sports: {...terms(60, 14_000), ...CLEANED},
  lymph: {...terms(60, 13_500), ...CLEANED},
  feet: {...terms(45, 9000), ...CLEANED},
} satisfies Record<string, Terms>;

type StarterKey = keyof typeof STARTERS;

const CATEGORIES = {
  cuts: ['womensCut', 'mensCut', 'childsCut', 'beard'],
  styling: ['blowDry', 'updo'],
  colour: ['roots', 'fullColour', 'highlights', 'balayage'],
  manicure: ['manicure', 'gelPolish', 'strengthened', 'removal'],
  extensions: ['newSet', 'refill', 'nailArt'],
  pedicure: ['pedicure', 'gelPedicure'],
  face: ['facial', 'hydrating'],
  eyes: ['brows', 'browTint', 'lashLift', 'lashes'],
  waxing: ['legWax', 'underarmWax', 'bikiniWax'],
  relaxing: ['swedish', 'swedishLong', 'back', 'hotStone'],
  therapy: ['remedial', 'sports', 'lymph', 'feet'],
} satisfies Record<string, StarterKey[]>;

type Category = keyof typeof CATEGORIES;

/** What each kind of salon is shown, and what nearly all of that kind offer. */
const LISTS: Record<SalonType, {shown: Category[]; usual: StarterKey[]}> = {
  hair: {
    shown: ['cuts', 'styling', 'colour'],
    usual: ['womensCut', 'mensCut', 'blowDry', 'roots', 'fullColour'],
  },
  nails: {
    shown: ['manicure', 'extensions', 'pedicure'],
    usual: ['manicure', 'gelPolish', 'removal', 'newSet', 'refill'],
  },
  beauty: {
    shown: ['face', 'eyes', 'waxing'],
    usual: ['facial', 'brows', 'browTint', 'legWax', 'underarmWax'],
  },
  massage: {
    shown: ['relaxing', 'therapy'],
    usual: ['swedish', 'swedishLong', 'back'],
  },
  salon: {
    shown: ['cuts', 'styling', 'colour', 'manicure', 'face', 'relaxing'],
    usual: ['womensCut', 'mensCut', 'roots', 'gelPolish', 'facial'],
  },
};

export const starterServices = (type: SalonType) =>
  LISTS[type].shown.flatMap(category =>
    CATEGORIES[category].map(key => ({
      key,
      category,
      terms: STARTERS[key],
      isUsual: LISTS[type].usual.includes(key),
    })),
  );
