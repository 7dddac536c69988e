import {useMemo} from 'react';
import type {BookingLine} from '../../domain/model/booking';
import {footprintOf} from '../../domain/schedule/footprint';
import type {Rota} from '../../domain/schedule/hours';
import {holdOf, occupancyOf} from '../../domain/schedule/occupancy';
import {freeStarts} from '../../domain/schedule/slots';
import {addDays, type LocalDate} from '../../domain/time';
import {useSchedule} from '../salon/useSalon';
import {useNow} from '../useNow';
import {useBookings} from './useBookings';

const DAYS_SEARCHED = 28;

type Search = {
  member: Rota | undefined;
  /** From `linesFor`, or a booking's own. Keep its identity steady. */
  lines: readonly BookingLine[];
  /** Today if it is missing or past. */
  from?: LocalDate;
  /** A booking being moved, which is not in its own way. */
  exceptId?: string;
};

/** The coming days on which the member has room for a visit, with its starts. */
export function useFreeTimes({member, lines, from, exceptId}: Search) {
  const now = useNow();
  const schedule = useSchedule();
  const first = from && from > now.date ? from : now.date;
  const lastDate = addDays(first, DAYS_SEARCHED - 1);
  const {bookings, ...loading} = useBookings({from: first, to: lastDate});
  const isKnown = !loading.isLoading && !loading.failure;

  const days = useMemo(() => {
    if (!member || lines.length === 0 || !isKnown) return [];
    const starts = freeStarts({
      candidates: [{member, visit: footprintOf(lines)}],
      schedule,
      occupancy: occupancyOf(bookings.map(holdOf), exceptId ? [exceptId] : []),
      window: {
        earliest: first === now.date ? now : {date: first, minute: 0},
        lastDate,
      },
    });
    return [...starts]
      .map(([date, minutes]) => ({date, minutes}))
      .filter(({minutes}) => minutes.length > 0);
  }, [
    member,
    lines,
    isKnown,
    schedule,
    bookings,
    exceptId,
    first,
    lastDate,
    now,
  ]);

  return {days, ...loading};
}
