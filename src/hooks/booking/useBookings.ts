import {compact, pickBy, sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {type DateRange, isWithin} from '../../domain/time';
import {bookingsApi} from '../../services/api/bookingsApi';
import {bookingsByDate} from '../../store/bookingsByDate';
import {receiveFetched, useSalonStore} from '../../store/salonStore';
import {useMe} from '../team/useTeam';
import {useServerData} from '../useServerData';

/** Those that the device holds, in time order and live. */
export function useHeldBookings(range: DateRange) {
  const days = useSalonStore(
    useShallow(state =>
      Object.values(
        pickBy(bookingsByDate(state), (_, date) => isWithin(date, range)),
      ),
    ),
  );
  return useMemo(() => sortBy(compact(days).flat(), ['start', 'id']), [days]);
}

/** Fetches dates outside the synced window, once. */
export function useFetchedDates(range: DateRange) {
  const me = useMe();
  const isHeld = useSalonStore(
    ({window}) =>
      !!window && isWithin(range.from, window) && isWithin(range.to, window),
  );
  const {isLoading, failure, retry} = useServerData(
    ['bookings', range],
    async () => {
      await receiveFetched(bookingsApi.between(me, range));
      return null;
    },
    {enabled: !isHeld, staleTime: Infinity},
  );
  return {isLoading, failure, retry};
}

export const useBookings = (range: DateRange) => ({
  bookings: useHeldBookings(range),
  ...useFetchedDates(range),
});

/** One booking, live, of whatever date. */
export function useBooking(id: string | undefined) {
  const me = useMe();
  const booking = useSalonStore(({bookings}) =>
    id ? bookings.get(id) : undefined,
  );
  const {isLoading, failure, retry} = useServerData(
    ['booking', id],
    async () => {
      if (!id) return null;
      await receiveFetched(
        bookingsApi.byId(me, id).then(found => compact([found])),
      );
      return null;
    },
    {enabled: !!id && !booking},
  );
  return {booking, isLoading, failure, retry};
}
