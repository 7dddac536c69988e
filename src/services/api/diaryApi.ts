import {compact} from 'es-toolkit';
import {
  documentId,
  limit,
  orderBy,
  startAfter,
  where,
} from 'firebase/firestore';
import {type Cursor, PAGE_SIZE, startsOn} from '../../domain/diary/listPaging';
import type {BookingStatus} from '../../domain/model/booking';
import type {Staff} from '../../domain/model/staff';
import {can} from '../../domain/permissions';
import {fetchVisible} from './queries';

/** The filters that have an index. The rest is left to the device. */
export type Narrowing =
  | {clientIds: string[]}
  | {staffId?: string; statuses: readonly BookingStatus[]};

function conditionsOf(me: Staff, narrowing: Narrowing) {
  if ('clientIds' in narrowing)
    return [where('clientId', 'in', narrowing.clientIds)];
  const {staffId, statuses} = narrowing;
  return compact([
    staffId && can(me, 'seeAllBookings') && where('staffId', '==', staffId),
    statuses.length > 0 && where('status', 'in', statuses),
  ]);
}

export const diaryApi = {
  page(me: Staff, narrowing: Narrowing, {dates, direction, after}: Cursor) {
    const {from, before} = startsOn(dates);
    return fetchVisible(
      me,
      'bookings',
      ...conditionsOf(me, narrowing),
      where('start', '>=', from),
      where('start', '<', before),
      orderBy('start', direction),
      orderBy(documentId(), direction),
      ...(after ? [startAfter(after.start, after.id)] : []),
      limit(PAGE_SIZE),
    );
  },
};
