import {compact, sortBy} from 'es-toolkit';
import {useShallow} from 'zustand/react/shallow';
import {type DateRange, isWithin} from '../../domain/time';
import {bookingsApi} from '../../services/api/bookingsApi';
import {bookingsByDate} from '../../store/bookingsByDate';
import {receiveFetched, useSalonStore} from '../../store/salonStore';
import {useMe} from '../team/useTeam';
import {useServerData} from '../useServerData';

/** In time order and live. Dates outside the synced window are fetched once. */
export function useBookings(range: DateRange) {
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
  const bookings = useSalonStore(
    useShallow(state =>
      sortBy(
        Object.entries(bookingsByDate(state)).flatMap(([date, ofDay]) =>
          isWithin(date, range) ? ofDay : [],
        ),
        ['start', 'id'],
      ),
    ),
  );
  return {bookings, isLoading, failure, retry};
}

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
