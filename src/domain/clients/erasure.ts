import {canBecome, isCalledOff, withStatus} from '../bookings/status';
import type {Act, Booking} from '../model/booking';
import type {Instant} from '../salonClock';

/** Whether deleting its guest cancels it. */
export const fallsWithGuest = ({status, start}: Booking, now: Instant) =>
  canBecome(status, 'cancelled') && Date.parse(start) > now;

/** The booking with its takings, and nothing that was written about its guest. */
export function withoutGuest(booking: Booking, act: Act): Booking {
  const left = fallsWithGuest(booking, act.at)
    ? withStatus(booking, 'cancelled', act)
    : booking;
  return {
    ...left,
    // Undoing would book a time for nobody.
    previousStatus: isCalledOff(left.status) ? null : left.previousStatus,
    clientId: null,
    clientDeleted: true,
    walkInName: null,
    guestVersion: booking.guestVersion + 1,
    note: '',
    formula: '',
    reason: '',
    // The digest of a request that named her would confirm a guess at the name.
    createdByRequest: '',
  };
}
