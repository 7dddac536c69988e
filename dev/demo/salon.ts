import {pick} from 'es-toolkit';

import type {InputOf} from '../../src/domain/operations';
import {type LocalDate, weekdayOf} from '../../src/domain/time';

type DemoService = InputOf<'service.create'> & {
  /** What a member might note down after it. */
  formulas?: string[];
};

const hair = {category: 'Fodrászat'};
const nails = {category: 'Kéz és láb'};
const beauty = {category: 'Kozmetika és masszázs'};

const terms = (
  id: string,
  name: string,
  durationMin: number,
  priceHuf: number,
) => ({id, name, durationMin, priceHuf});

export const services: DemoService[] = [
  {...terms('cut', 'Női hajvágás', 45, 8500), ...hair},
  {...terms('mens-cut', 'Férfi hajvágás', 30, 5500), ...hair},
  {...terms('blow-dry', 'Mosás és szárítás', 30, 5000), ...hair},
  {
    ...terms('roots', 'Tőfestés', 90, 14_000),
    ...hair,
    gapStartMin: 30,
    gapMin: 30,
    formulas: [
      '6.0 30 g + 6.34 15 g, 6%, 35 perc',
      '7.1 40 g + 8.0 10 g, 6%, 30 perc',
      '5.0 25 g + 5.7 25 g, 3%, 35 perc',
    ],
  },
  {
    ...terms('balayage', 'Balayage', 150, 32_000),
    ...hair,
    priceFrom: true,
    gapStartMin: 60,
    gapMin: 45,
    formulas: ['Szőkítőpor + 6% (1:2), 40 perc; árnyalás: 9.16 + 1,9%'],
  },
  {
    ...terms('gel', 'Géllakk', 60, 8000),
    ...nails,
    formulas: ['Púderrózsaszín 014, fényes fedő', 'Bordó 122, matt fedő'],
  },
  {
    ...terms('infill', 'Műkörömtöltés', 90, 11_500),
    ...nails,
    formulas: ['Mandula forma, M hossz, tejfehér zselé'],
  },
  {...terms('manicure', 'Manikűr', 30, 5000), ...nails},
  {...terms('pedicure', 'Pedikűr', 60, 9500), ...nails, cleanupMin: 15},
  {...terms('facial', 'Tisztító arckezelés', 75, 15_000), ...beauty},
  {...terms('brows', 'Szemöldökfestés', 30, 4500), ...beauty},
  {...terms('lashes', 'Szempillalifting', 60, 11_000), ...beauty},
  {...terms('massage', 'Svédmasszázs', 60, 12_000), ...beauty, cleanupMin: 15},
];

/** `visits` are the services that her guests ask for together. */
export const owner = {
  name: 'Nagy Kata',
  contact: 'kata@example.com',
  role: 'owner',
  visits: [['cut'], ['roots', 'cut'], ['balayage'], ['roots', 'blow-dry']],
} as const;

export const colleagues = [
  {
    id: 'eva',
    name: 'Szabó Éva',
    contact: 'eva@example.com',
    role: 'manager',
    visits: [['cut'], ['mens-cut'], ['blow-dry'], ['roots']],
  },
  {
    id: 'anna',
    name: 'Tóth Anna',
    contact: 'anna@example.com',
    role: 'staff',
    visits: [['gel'], ['infill'], ['pedicure'], ['manicure', 'gel']],
  },
  {
    id: 'reka',
    name: 'Varga Réka',
    contact: 'reka@example.com',
    role: 'staff',
    visits: [['facial'], ['brows'], ['lashes', 'brows'], ['massage']],
  },
] as const;

export const team = [owner, ...colleagues];

export type DemoMember = (typeof team)[number];

export const DAILY_HOURS = {from: '09:00', to: '18:00'};

export const salon = {
  name: 'Levendula Szépségszalon',
  type: 'salon',
  city: 'Szeged',
  slug: 'levendula',
  ownerName: owner.name,
  hours: [1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    isOpen: true,
    ...DAILY_HOURS,
  })),
} satisfies InputOf<'salon.create'>;

export const profile = {
  ...pick(salon, ['name', 'type', 'city']),
  address: 'Levendula utca 12.',
  phone: '+3662555012',
  houseRules:
    'Ha mégsem tudsz jönni, kérjük, legalább egy nappal előbb mondd le az időpontodat. Készpénzzel és kártyával is fizethetsz.',
};

export const opensOn = (date: LocalDate) =>
  salon.hours.some(({weekday}) => weekday === weekdayOf(date));
