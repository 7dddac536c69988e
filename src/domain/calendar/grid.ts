import {clamp} from 'es-toolkit';
import type {Booking} from '../model/booking';
import {busySpans, visitSpan} from '../schedule/footprint';
import {holdOf} from '../schedule/occupancy';
import {SLOT_STEP_MIN} from '../schedule/slots';
import {contains, overlaps, type Span, subtract} from '../schedule/spans';
import {type Minute, toClockTime} from '../time';
import type {Column} from './columns';
import {piecesOf} from './layout';

/** Columns as they are drawn. Points count from its top left corner. */
export type Grid = {
  columns: readonly Column[];
  hours: Span;
  columnWidth: number;
  minuteHeight: number;
};

export type Point = {x: number; y: number};

/** Where a drag would end: a booking's new place, or a stretch to block. */
export type Landing = Span & {index: number; column: Column; booking?: Booking};

const USUAL_BLOCK_MIN = 60;

const covers = ({from, to}: Span, minute: Minute) =>
  from <= minute && minute < to;

const toStep = (minute: Minute, round: (steps: number) => number) =>
  round(minute / SLOT_STEP_MIN) * SLOT_STEP_MIN;

const takenIn = ({bookings}: Column, except?: Booking) =>
  bookings.flatMap(each => (each.id === except?.id ? [] : holdOf(each).busy));

/** The columns at those of these places that the grid has. */
export const columnsAt = ({columns}: Grid, places: readonly number[]) =>
  places.flatMap(index => {
    const column = columns[index];
    return column ? {column, index} : [];
  });

/** What lies at a point, or at the nearest edge for one beyond the grid. */
export function spotAt(grid: Grid, {x, y}: Point) {
  const {columns, hours, columnWidth, minuteHeight} = grid;
  const index = clamp(Math.floor(x / columnWidth), 0, columns.length - 1);
  const column = columns[index];
  if (!column) return undefined;
  const minute = clamp(hours.from + y / minuteHeight, hours.from, hours.to - 1);
  const across = x / columnWidth - index;
  return {
    index,
    column,
    minute,
    booking: piecesOf(column.bookings).find(
      piece =>
        covers(piece, minute) &&
        piece.lane === Math.floor(across * piece.lanes),
    )?.booking,
    absence: column.away.find(span => covers(span, minute))?.absence,
  };
}

/** From the tapped quarter, or from when the last guest leaves, to the next. */
export function gapAt(column: Column, minute: Minute, hours: Span): Span {
  const free =
    subtract(column.working, takenIn(column)).find(span =>
      covers(span, minute),
    ) ?? hours;
  return {from: Math.max(free.from, toStep(minute, Math.floor)), to: free.to};
}

/** Snaps to the quarters, but a sideways move keeps even an odd minute. */
export function moveLanding(
  grid: Grid,
  booking: Booking,
  origin: Point,
  point: Point,
): Landing | undefined {
  const spot = spotAt(grid, point);
  const {hours, minuteHeight} = grid;
  const shift = (point.y - origin.y) / minuteHeight;
  const start = visitSpan(booking).from;
  const latest = toStep(hours.to - booking.totalDurationMin, Math.floor);
  const from =
    Math.abs(shift) < SLOT_STEP_MIN / 2
      ? start
      : clamp(toStep(start + shift, Math.round), hours.from, latest);
  const to = from + booking.totalDurationMin;
  return spot && {index: spot.index, column: spot.column, booking, from, to};
}

/** Up to an hour of the held gap, or as far as the finger has been drawn. */
export function blockLanding(
  grid: Grid,
  origin: Point,
  point: Point,
): Landing | undefined {
  const [held, reached] = [spotAt(grid, origin), spotAt(grid, point)];
  if (!held || !reached) return undefined;
  const {index, column} = held;
  const gap = gapAt(column, held.minute, grid.hours);
  if (Math.abs(reached.minute - held.minute) < SLOT_STEP_MIN / 2) {
    return {
      index,
      column,
      from: gap.from,
      to: Math.min(gap.to, gap.from + USUAL_BLOCK_MIN),
    };
  }
  const quarter = toStep(reached.minute, Math.floor);
  return {
    index,
    column,
    from: Math.min(gap.from, quarter),
    to: Math.max(toStep(gap.from, Math.floor), quarter) + SLOT_STEP_MIN,
  };
}

/** Whether a booking dropped there would be in working time and in nobody's way. */
export function isClear({column, booking, ...span}: Landing) {
  if (!booking) return true;
  const taken = takenIn(column, booking);
  return (
    column.working.some(working => contains(working, span)) &&
    busySpans({...booking, time: toClockTime(span.from)}).every(
      busy => !taken.some(other => overlaps(busy, other)),
    )
  );
}
