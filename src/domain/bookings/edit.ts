import {isEqual} from 'es-toolkit';

import type {Act, Booking} from '../model/booking';
import {refuse} from '../refusal';
import {noted} from './history';
import {timed} from './lines';
import {holdsSlot} from './status';

export type BookingEdit = Partial<
  Pick<
    Booking,
    | 'clientId'
    | 'walkInName'
    | 'staffId'
    | 'date'
    | 'time'
    | 'services'
    | 'note'
    | 'formula'
    | 'payment'
    | 'notify'
  >
>;

export const isMoved = (before: Booking, after: Booking) =>
  before.start !== after.start || before.staffId !== after.staffId;

function withNewGuest(booking: Booking): Booking {
  return {
    ...booking,
    walkInName: null,
    clientDeleted: false,
    guestVersion: booking.guestVersion + 1,
  };
}

/** The lines change only if `edit` has them: moving never re-prices. */
export function edited(before: Booking, edit: BookingEdit, act: Act): Booking {
  const merged = {...before, ...edit};
  if (isEqual(merged, before)) return before;

  const retimed = {...merged, ...timed(merged)};
  const after =
    retimed.clientId === before.clientId ? retimed : withNewGuest(retimed);
  if (!isMoved(before, after)) return noted(after, act, {event: 'edited'});

  if (!holdsSlot(before.status)) refuse('booking_closed');
  const {date, time, staffId} = before;
  return noted(after, act, {event: 'moved', movedFrom: {date, time, staffId}});
}
