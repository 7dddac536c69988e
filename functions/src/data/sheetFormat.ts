import {memoize, sortBy, zipWith} from 'es-toolkit';

import type {SheetEntry} from '../../../src/domain/bookings/sheetEntry';
import {isCalledOff} from '../../../src/domain/bookings/status';
import {refuse} from '../../../src/domain/refusal';
import type {Hold} from '../../../src/domain/schedule/occupancy';
import type {Minute} from '../../../src/domain/time';
import type {MonthSheet} from './documents';

export type SheetKey = Pick<MonthSheet, 'staffId' | 'month'>;

type Times = [dayOfMonth: string, ...busy: [from: Minute, to: Minute][]];

type Figures = [
  status: SheetEntry['status'],
  source: SheetEntry['source'],
  payment: SheetEntry['payment'],
  ...lines: [serviceId: string, priceHuf: number][],
];

/** Keeps a sheet well inside the size that a document may have. */
const MAX_ENTRIES = 1000;

/** Equal entries pack to equal text. Called-off bookings are left out. */
export function packSheet(
  {staffId, month}: SheetKey,
  entries: readonly SheetEntry[],
): MonthSheet {
  const kept = sortBy(
    entries.filter(entry => !isCalledOff(entry.status)),
    ['date', 'id'],
  );
  if (kept.length > MAX_ENTRIES) refuse('month_full');
  const times = kept.map(({date, busy}) => [
    date.slice(-2),
    ...busy.map(({from, to}) => [from, to]),
  ]);
  const figures = kept.map(({status, source, payment, lines}) => [
    status,
    source,
    payment,
    ...lines.map(({serviceId, priceHuf}) => [serviceId, priceHuf]),
  ]);
  return {
    staffId,
    month,
    ids: JSON.stringify(kept.map(({id}) => id)),
    times: JSON.stringify(times),
    figures: JSON.stringify(figures),
  };
}

export function unpackHolds(sheet: Omit<MonthSheet, 'figures'>): Hold[] {
  // A day's entries share one string, which makes grouping them far quicker.
  const dateOf = memoize((day: string) => `${sheet.month}-${day}`);
  return zipWith(
    JSON.parse(sheet.ids) as string[],
    JSON.parse(sheet.times) as Times[],
    (id, [dayOfMonth, ...busy]) => ({
      id,
      staffId: sheet.staffId,
      date: dateOf(dayOfMonth),
      busy: busy.map(([from, to]) => ({from, to})),
    }),
  );
}

export function unpackEntries(sheet: MonthSheet): SheetEntry[] {
  return zipWith(
    unpackHolds(sheet),
    JSON.parse(sheet.figures) as Figures[],
    ({id, staffId, date, busy}, [status, source, payment, ...lines]) => ({
      id,
      staffId,
      date,
      busy,
      status,
      source,
      payment,
      lines: lines.map(([serviceId, priceHuf]) => ({serviceId, priceHuf})),
    }),
  );
}
