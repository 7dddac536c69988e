import {sumBy} from 'es-toolkit';

import type {MenuMember, MenuService} from './menu';

type Bounds = [least: number, most: number];

/** What a visit may come to, depending on who takes it. */
export type Quote = {priceHuf: Bounds; durationMin: Bounds; priceFrom: boolean};

const boundsOf = (values: number[]): Bounds => [
  Math.min(...values),
  Math.max(...values),
];

/** Undefined unless one of the members does all of the services. */
export function quoteFor(
  services: readonly MenuService[],
  members: readonly MenuMember[],
): Quote | undefined {
  const offers = services.flatMap(service => service.offers);
  const visits = members
    .map(({id}) => offers.filter(({staffId}) => staffId === id))
    .filter(lines => lines.length > 0 && lines.length === services.length);
  if (visits.length === 0) return undefined;

  const totals = (term: 'priceHuf' | 'durationMin') =>
    boundsOf(visits.map(lines => sumBy(lines, line => line[term])));
  return {
    priceHuf: totals('priceHuf'),
    durationMin: totals('durationMin'),
    priceFrom: services.some(service => service.priceFrom),
  };
}
