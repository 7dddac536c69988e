import {sortBy} from 'es-toolkit';
import {holdsSlot} from '../bookings/status';
import type {Booking} from '../model/booking';
import {busySpans, visitSpan} from '../schedule/footprint';
import {intersect, type Span, subtract} from '../schedule/spans';
import type {Minute} from '../time';
import type {Column} from './columns';

/** A booking, or its part before or after a developing gap. */
export type Piece = Span & {
  booking: Booking;
  /** Its place among the `lanes` that overlapping pieces share the width in. */
  lane: number;
  lanes: number;
};

export type Shade = Span & {kind: 'closed' | 'break' | 'gap' | 'cleanup'};

const workedSpans = (booking: Booking) =>
  busySpans(booking).flatMap(span => intersect(span, visitSpan(booking)) ?? []);

/** Overlapping pieces sit side by side, and all others take the whole width. */
export function piecesOf(bookings: readonly Booking[]): Piece[] {
  const pieces = sortBy(
    bookings.flatMap(booking =>
      workedSpans(booking).map(span => ({...span, booking, lane: 0, lanes: 1})),
    ),
    ['from', ({to}) => -to],
  );
  let neighbours: Piece[] = [];
  let laneEnds: Minute[] = [];
  for (const piece of pieces) {
    const isFree = (end: Minute) => end <= piece.from;
    if (laneEnds.every(isFree)) [neighbours, laneEnds] = [[], []];
    piece.lane = [...laneEnds, 0].findIndex(isFree);
    laneEnds[piece.lane] = piece.to;
    neighbours.push(piece);
    for (const each of neighbours) each.lanes = laneEnds.length;
  }
  return pieces;
}

/** What lies under a column's bookings, absences aside, within `hours`. */
export function shadesOf({shift, breaks, bookings}: Column, hours: Span) {
  const held = bookings.filter(({status}) => holdsSlot(status));
  const as = (kind: Shade['kind'], spans: Span[]): Shade[] =>
    spans
      .flatMap(span => intersect(span, hours) ?? [])
      .map(span => ({...span, kind}));
  return [
    ...as('closed', subtract([hours], shift ? [shift] : [])),
    ...as('break', breaks),
    ...as(
      'gap',
      held.flatMap(each => subtract([visitSpan(each)], busySpans(each))),
    ),
    ...as(
      'cleanup',
      held.flatMap(each => subtract(busySpans(each), [visitSpan(each)])),
    ),
  ];
}
