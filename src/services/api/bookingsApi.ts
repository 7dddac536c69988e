import {doc, getDocFromServer, where} from 'firebase/firestore';
import {booking} from '../../domain/model/booking';
import type {Staff} from '../../domain/model/staff';
import type {DateRange} from '../../domain/time';
import {fetchVisible, refuseRead, salonRef} from './queries';
import {operation} from './request';

export const bookingsApi = {
  create: operation('booking.create'),
  update: operation('booking.update'),
  setStatus: operation('booking.setStatus'),
  undo: operation('booking.undo'),

  between: (me: Staff, {from, to}: DateRange) =>
    fetchVisible(
      me,
      'bookings',
      where('date', '>=', from),
      where('date', '<=', to),
    ),

  async byId(me: Staff, id: string) {
    const ref = doc(salonRef(me), 'bookings', id);
    const snapshot = await getDocFromServer(ref).catch(refuseRead);
    return snapshot.exists() ? booking.parse(snapshot.data()) : null;
  },
};
