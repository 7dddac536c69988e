import {bookingsApi} from '../services/api/bookingsApi';
import {keeping} from './keeping';

export const bookingActions = {
  create: keeping(bookingsApi.create),
  update: keeping(bookingsApi.update),
  setStatus: keeping(bookingsApi.setStatus),
  undo: keeping(bookingsApi.undo),
};
