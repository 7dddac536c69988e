import type {bookingOperations} from '../../../../src/domain/operations/bookings';
import type {Handlers} from '../../gate/calls';
import {createBooking} from './create';
import {setStatus, undoStatus} from './status';
import {updateBooking} from './update';

export const bookingHandlers: Handlers<typeof bookingOperations> = {
  'booking.create': createBooking,
  'booking.update': updateBooking,
  'booking.setStatus': setStatus,
  'booking.undo': undoStatus,
};
