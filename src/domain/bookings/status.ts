import type {Act, Booking, BookingStatus} from '../model/booking';
import {refuse} from '../refusal';
import type {Instant} from '../salonClock';
import {noted} from './history';

const NEXT: Record<BookingStatus, readonly BookingStatus[]> = {
  pending: ['confirmed', 'declined', 'cancelled'],
  confirmed: ['arrived', 'done', 'no_show', 'cancelled'],
  arrived: ['in_progress', 'done', 'cancelled'],
  in_progress: ['done'],
  done: [],
  no_show: [],
  cancelled: [],
  declined: [],
};

const VISIT: readonly BookingStatus[] = ['arrived', 'in_progress', 'done'];

export const canBecome = (from: BookingStatus, to: BookingStatus) =>
  NEXT[from].includes(to);

/** Still to come, or under way. */
export const isOpen = (status: BookingStatus) => NEXT[status].length > 0;

export const isCalledOff = (status: BookingStatus) =>
  status === 'cancelled' || status === 'declined';

/** An answer or a cancellation can be given ahead. A visit's own steps cannot. */
export const appliesToFollowing = (status: BookingStatus) =>
  status === 'confirmed' || isCalledOff(status);

export const holdsSlot = (status: BookingStatus) =>
  isOpen(status) || status === 'done';

/** Finishing early passes through the steps between, so the history is whole. */
export function withStatus(
  booking: Booking,
  status: BookingStatus,
  act: Act,
  reason = '',
): Booking {
  if (!canBecome(booking.status, status)) refuse('invalid_transition');
  const steps =
    status === 'done'
      ? VISIT.slice(VISIT.indexOf(booking.status) + 1)
      : [status];
  return steps.reduce<Booking>(
    (current, step) =>
      noted({...current, status: step}, act, {event: 'status'}),
    {...booking, previousStatus: booking.status, reason},
  );
}

/** Where undoing leads, unless that is a request that would lapse at once. */
export const statusAfterUndo = (
  {previousStatus, start}: Booking,
  now: Instant,
) =>
  previousStatus === 'pending' && Date.parse(start) <= now
    ? null
    : previousStatus;

export function withLastStepUndone(booking: Booking, act: Act): Booking {
  const status = statusAfterUndo(booking, act.at) ?? refuse('nothing_to_undo');
  return noted({...booking, status, previousStatus: null, reason: ''}, act, {
    event: 'undone',
  });
}
