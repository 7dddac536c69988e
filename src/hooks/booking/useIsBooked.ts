import {holdsSlot} from '../../domain/bookings/status';
import type {LocalDate} from '../../domain/time';
import {bookingsByDate} from '../../store/bookingsByDate';
import {useSalonStore} from '../../store/salonStore';

/** Whether the device holds a guest of the member's, or anybody's, on a date. */
export function useIsBooked(staffId: string | undefined) {
  const days = useSalonStore(bookingsByDate);
  return (date: LocalDate) =>
    (days[date] ?? []).some(
      each =>
        holdsSlot(each.status) && each.staffId === (staffId ?? each.staffId),
    );
}
