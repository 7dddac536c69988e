import {bookingsApi} from '../services/api/bookingsApi';
import {keeping} from './keeping';

const kept = keeping('bookings');

/** Writes whose result is on screen at once, ahead of the listener. */
export const bookingActions = {
  create: kept(bookingsApi.create),
  update: kept(bookingsApi.update),
  setStatus: kept(bookingsApi.setStatus),
  undo: kept(bookingsApi.undo),
};
