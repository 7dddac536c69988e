import {groupBy} from 'es-toolkit';
import type {Booking} from '../model/booking';
import {toInstant} from '../salonClock';
import {addDays, type DateRange, type LocalDate} from '../time';
import {ALL_DATES} from './listFilter';

export const PAGE_SIZE = 100;

export type Direction = 'asc' | 'desc';

/** Where a booking stands in the list's order. */
type Position = Pick<Booking, 'start' | 'id'>;

/** What is still to fetch: the rest of one stretch of dates, then the other. */
export type Cursor = {
  dates: DateRange;
  direction: Direction;
  after?: Position;
  laterDates?: DateRange;
};

/** A period with no first day is read backwards. */
export const directionOf = ({from}: DateRange): Direction =>
  from === ALL_DATES.from ? 'desc' : 'asc';

const midnightOf = (date: LocalDate) =>
  new Date(toInstant(date, 0)).toISOString();

/** The half-open range of `start` values that falls on these dates. */
export const startsOn = ({from, to}: DateRange) => ({
  from: midnightOf(from),
  before: midnightOf(addDays(to, 1)),
});

/** Leaves out the dates that the device holds. Null if it holds them all. */
export function firstCursor(
  {from, to}: DateRange,
  held: DateRange | null,
): Cursor | null {
  const direction = directionOf({from, to});
  const stretches = held
    ? [
        {from, to: to < held.from ? to : addDays(held.from, -1)},
        {from: from > held.to ? from : addDays(held.to, 1), to},
      ].filter(stretch => stretch.from <= stretch.to)
    : [{from, to}];
  const [dates, laterDates] =
    direction === 'asc' ? stretches : stretches.reverse();
  return dates ? {dates, direction, laterDates} : null;
}

export function nextCursor(
  cursor: Cursor,
  page: readonly Position[],
): Cursor | null {
  const last = page[PAGE_SIZE - 1];
  if (last) return {...cursor, after: {start: last.start, id: last.id}};
  return cursor.laterDates
    ? {dates: cursor.laterDates, direction: cursor.direction}
    : null;
}

const keyOf = ({start, id}: Position) => `${start} ${id}`;

const comesAfter = (a: Position, b: Position, direction: Direction) =>
  direction === 'asc' ? keyOf(a) > keyOf(b) : keyOf(a) < keyOf(b);

/** Past the cursor the device has only stray bookings, which would hide a hole. */
export function beforeCursor({dates, direction, after}: Cursor) {
  const {from, before} = startsOn(dates);
  const edge = after ?? {start: direction === 'asc' ? from : before, id: ''};
  return (booking: Position) => !comesAfter(booking, edge, direction);
}

/** In order, with each day's date ahead of its bookings. */
export function rowsOf(bookings: readonly Booking[], direction: Direction) {
  const ordered = [...bookings].sort((a, b) =>
    comesAfter(a, b, direction) ? 1 : -1,
  );
  return Object.entries(groupBy(ordered, ({date}) => date)).flatMap(
    ([date, day]) => [date, ...day],
  );
}
