import {
  documentId,
  limit,
  orderBy,
  type QueryConstraint,
  startAfter,
  where,
} from 'firebase/firestore';
import {isOpen} from '../../domain/bookings/status';
import {isOnRecord} from '../../domain/clients/cards';
import {
  type Booking,
  type BookingStatus,
  bookingStatus,
} from '../../domain/model/booking';
import type {Staff} from '../../domain/model/staff';
import {MINUTE_MS} from '../../domain/time';
import {fetchVisible} from './queries';
import {operation} from './request';

/** For what may have to go through years of her bookings. */
const LONG_TIMEOUT_MS = MINUTE_MS;

const bookingsOf = (
  me: Staff,
  clientId: string,
  isWanted: (status: BookingStatus) => boolean,
  ...page: QueryConstraint[]
) =>
  fetchVisible(
    me,
    'bookings',
    where('clientId', '==', clientId),
    where('status', 'in', bookingStatus.options.filter(isWanted)),
    orderBy('start', 'desc'),
    orderBy(documentId(), 'desc'),
    ...page,
  );

export const clientsApi = {
  create: operation('client.create'),
  update: operation('client.update'),
  delete: operation('client.delete', LONG_TIMEOUT_MS),
  merge: operation('client.merge', LONG_TIMEOUT_MS),
  spend: operation('client.spend'),
  record: operation('client.record'),

  openBookings: (me: Staff, clientId: string) =>
    bookingsOf(me, clientId, isOpen),

  /** Newest first. */
  history: (me: Staff, clientId: string, size: number, after?: Booking) =>
    bookingsOf(
      me,
      clientId,
      isOnRecord,
      ...(after ? [startAfter(after.start, after.id)] : []),
      limit(size),
    ),
};
