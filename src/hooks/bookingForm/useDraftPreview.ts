import {compact, unionBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {BookingDraft} from '../../domain/bookings/draft';
import {previewVisit} from '../../domain/bookings/preview';
import type {Booking} from '../../domain/model/booking';
import {useSalonStore} from '../../store/salonStore';
import {useBookings} from '../booking/useBookings';
import {useSchedule} from '../salon/useSalon';
import {useColumns, useMember} from '../team/useTeam';

/** The draft as it would be with each member who could take it. */
export function useDraftPreview(draft: BookingDraft, opened?: Booking) {
  const {id, date, time, serviceIds, adjustments} = draft;
  const agreed = opened?.services;
  const columns = useColumns();
  const holder = useMember(opened?.staffId);
  const schedule = useSchedule();
  const {bookings} = useBookings({from: date, to: date});
  const services = useSalonStore(
    useShallow(state =>
      compact(serviceIds.map(each => state.services.get(each))),
    ),
  );

  const visit = useMemo(
    () => ({id, date, time, services, agreed, adjustments}),
    [id, date, time, services, agreed, adjustments],
  );

  return useMemo(() => {
    // A former colleague stays a choice on a booking that is still hers.
    const members = unionBy(columns, compact([holder]), each => each.id);
    return previewVisit(visit, members, schedule, bookings);
  }, [bookings, columns, holder, schedule, visit]);
}
