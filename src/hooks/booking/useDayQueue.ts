import {countBy} from 'es-toolkit';
import {useDeferredValue, useMemo} from 'react';
import {ALL_DATES} from '../../domain/diary/listFilter';
import {
  concernsDay,
  firstVisitAfter,
  isUnfinished,
  queueOf,
} from '../../domain/diary/queue';
import {type Booking, bookingStatus} from '../../domain/model/booking';
import {useSalonStore} from '../../store/salonStore';
import {useToday} from '../useNow';
import {useBookingPages} from './useBookingPages';

const UNFINISHED = bookingStatus.options.filter(isUnfinished);

const ofMember = (bookings: Iterable<Booking>, staffId: string | undefined) =>
  [...bookings].filter(booking => !staffId || booking.staffId === staffId);

/** The bookings that Today is made of, a moment after each change. */
export function useDayBookings() {
  const today = useToday();
  const bookings = useDeferredValue(useSalonStore(state => state.bookings));
  return useMemo(
    () => [...bookings.values()].filter(booking => concernsDay(booking, today)),
    [bookings, today],
  );
}

/** All that Today shows, of one member or of everyone. */
export function useDayQueue(
  all: readonly Booking[],
  staffId: string | undefined,
) {
  const today = useToday();
  const whole = queueOf(all, today);

  useBookingPages({...ALL_DATES, from: today}, {statuses: ['pending']}, true);
  useBookingPages(
    {...ALL_DATES, to: today},
    {statuses: UNFINISHED},
    whole.unfinished.length === 0,
  );

  return {
    queue: staffId ? queueOf(ofMember(all, staffId), today) : whole,
    visitsByMember: countBy(whole.visits, visit => visit.staffId),
  };
}

export function useNextVisit(staffId: string | undefined) {
  const today = useToday();
  return useSalonStore(({bookings}) =>
    firstVisitAfter(ofMember(bookings.values(), staffId), today),
  );
}
