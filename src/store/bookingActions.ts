import type {Booking} from '../domain/model/booking';
import {bookingsApi} from '../services/api/bookingsApi';
import {receive} from './salonStore';

const kept =
  <Input, Result extends {bookings: Booking[]}>(
    send: (input: Input) => Promise<Result>,
  ) =>
  async (input: Input) => {
    const result = await send(input);
    receive('bookings', result.bookings);
    return result;
  };

/** Writes whose result is on screen at once, ahead of the listener. */
export const bookingActions = {
  create: kept(bookingsApi.create),
  update: kept(bookingsApi.update),
  setStatus: kept(bookingsApi.setStatus),
  undo: kept(bookingsApi.undo),
};
