import type {Act, Booking} from '../model/booking';
import {noted} from './history';
import {timed} from './lines';

type Needed =
  | 'id'
  | 'salonId'
  | 'clientId'
  | 'staffId'
  | 'date'
  | 'time'
  | 'services'
  | 'status'
  | 'source'
  | 'createdByRequest';

type Draft = Pick<Booking, Needed> &
  Partial<Pick<Booking, 'walkInName' | 'seriesId' | 'note' | 'notify'>>;

export function newBooking(draft: Draft, act: Act): Booking {
  const booking: Booking = {
    walkInName: null,
    seriesId: null,
    note: '',
    notify: true,
    ...draft,
    ...timed(draft),
    clientName: null,
    clientDeleted: false,
    guestVersion: 0,
    previousStatus: null,
    reason: '',
    formula: '',
    payment: null,
    history: [],
    changedByRequest: '',
    createdAt: act.at,
    updatedAt: act.at,
  };
  return noted(booking, act, {event: 'created'});
}
