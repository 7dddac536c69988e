import {orderBy, sumBy, uniq} from 'es-toolkit';
import type {SheetEntry} from '../bookings/sheetEntry';
import {type BookingStatus, payment} from '../model/booking';

type Entries = readonly SheetEntry[];

/** Which bookings make up a figure, and so the list that it opens. */
export const STATUSES_BEHIND = {
  revenue: ['done'],
  noShows: ['no_show'],
  open: ['confirmed', 'arrived', 'in_progress'],
  count: ['confirmed', 'arrived', 'in_progress', 'done'],
  load: ['pending', 'confirmed', 'arrived', 'in_progress', 'done'],
} satisfies Record<string, BookingStatus[]>;

export type Figure = keyof typeof STATUSES_BEHIND;

export function behind(figure: Figure, entries: Entries) {
  const statuses: BookingStatus[] = STATUSES_BEHIND[figure];
  return entries.filter(({status}) => statuses.includes(status));
}

export type Tally = {count: number; amountHuf: number};

export const tallyOf = (entries: Entries): Tally => ({
  count: entries.length,
  amountHuf: sumBy(entries, ({lines}) => sumBy(lines, line => line.priceHuf)),
});

export type Totals = {
  bookingCount: number;
  revenueHuf: number;
  noShows: number;
};

export const totalsOf = (entries: Entries): Totals => ({
  bookingCount: behind('count', entries).length,
  revenueHuf: tallyOf(behind('revenue', entries)).amountHuf,
  noShows: behind('noShows', entries).length,
});

const TOP_SERVICES = 5;

/** The most booked first, each with what its finished lines have brought. */
export function topServices(entries: Entries) {
  const lines = behind('count', entries).flatMap(({status, lines}) =>
    lines.map(({serviceId, priceHuf}) => ({
      serviceId,
      revenueHuf: status === 'done' ? priceHuf : 0,
    })),
  );
  const services = uniq(lines.map(line => line.serviceId)).map(serviceId => {
    const own = lines.filter(line => line.serviceId === serviceId);
    const revenueHuf = sumBy(own, line => line.revenueHuf);
    return {serviceId, bookingCount: own.length, revenueHuf};
  });
  return orderBy(
    services,
    ['bookingCount', 'revenueHuf', 'serviceId'],
    ['desc', 'desc', 'asc'],
  ).slice(0, TOP_SERVICES);
}

/** The ways of paying that were used. Null is for those not recorded. */
export function paymentsOf(entries: Entries) {
  const done = behind('revenue', entries);
  return [...payment.options, null]
    .map(way => ({
      payment: way,
      ...tallyOf(done.filter(entry => entry.payment === way)),
    }))
    .filter(({count}) => count > 0);
}

/** A whole percentage, or null where there is nothing to measure against. */
export const percentOf = (part: number, whole: number) =>
  whole > 0 ? Math.round((100 * part) / whole) : null;
