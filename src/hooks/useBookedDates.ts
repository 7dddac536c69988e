import {useMemo} from 'react';
import {holdsSlot} from '../domain/bookings/status';
import {useSalonStore} from '../store/salonStore';

/** The dates on the device on which the member, or anybody, has a guest. */
export function useBookedDates(staffId: string | undefined) {
  const bookings = useSalonStore(state => state.bookings);
  return useMemo(
    () =>
      new Set(
        [...bookings.values()]
          .filter(
            each =>
              holdsSlot(each.status) &&
              each.staffId === (staffId ?? each.staffId),
          )
          .map(({date}) => date),
      ),
    [bookings, staffId],
  );
}
