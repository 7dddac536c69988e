import {compact, unionBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {BookingDraft} from '../domain/bookings/draft';
import {adjusted, linesFor} from '../domain/bookings/lines';
import type {Booking} from '../domain/model/booking';
import {clashesOf} from '../domain/schedule/clashes';
import {holdOf, occupancyOf} from '../domain/schedule/occupancy';
import {totalMinutes} from '../domain/schedule/spans';
import {useSalonStore} from '../store/salonStore';
import {useBookings} from './useBookings';
import {useSchedule} from './useSalon';
import {useColumns, useMember} from './useTeam';

/** The draft in each member's hands: its lines, and what would be in the way. */
export function useDraftPreview(draft: BookingDraft, opened?: Booking) {
  const {id, date, time, serviceIds, adjustments} = draft;
  const columns = useColumns();
  const holder = useMember(opened?.staffId);
  const schedule = useSchedule();
  const {bookings} = useBookings({from: date, to: date});
  const services = useSalonStore(
    useShallow(state =>
      compact(serviceIds.map(each => state.services.get(each))),
    ),
  );

  return useMemo(() => {
    const others = bookings.filter(
      each => each.id !== id && each.seriesId !== id,
    );
    const occupancy = occupancyOf(others.map(holdOf));
    // A former colleague stays a choice on a booking that is still hers.
    return unionBy(columns, compact([holder]), each => each.id).map(member => {
      const lines = adjusted(
        linesFor(services, member, opened?.services),
        adjustments,
      );
      return {
        member,
        lines,
        bookedMin: totalMinutes(occupancy(member.id, date)),
        clashes:
          time && lines.length > 0
            ? clashesOf(
                {date, time, services: lines},
                member,
                schedule,
                occupancy,
              )
            : [],
      };
    });
  }, [
    adjustments,
    bookings,
    columns,
    date,
    holder,
    id,
    opened,
    schedule,
    services,
    time,
  ]);
}
