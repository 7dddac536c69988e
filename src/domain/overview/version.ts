import {sumBy} from 'es-toolkit';
import type {Booking} from '../model/booking';
import type {Versioned} from '../model/record';
import type {Instant} from '../salonClock';
import type {Schedule} from '../schedule/hours';
import {type DateRange, isWithin} from '../time';
import {periodBefore} from './periods';

/**
 * Changes with each write after `since` to a booking that is, or once was, in
 * the period or the one it is compared with. A sum, since writes can arrive out
 * of order.
 */
export function bookingsVersion(
  bookings: readonly Booking[],
  range: DateRange,
  since: Instant,
) {
  const before = periodBefore(range);
  const isInside = ({date}: Pick<Booking, 'date'>) =>
    isWithin(date, range) || isWithin(date, before);
  const changed = bookings.filter(
    booking =>
      booking.updatedAt > since &&
      (isInside(booking) ||
        booking.history.some(
          ({movedFrom}) => movedFrom && isInside(movedFrom),
        )),
  );
  return sumBy(changed, ({updatedAt}) => updatedAt - since);
}

/** Changes with whatever decides the period's working hours. */
export const hoursVersion = (
  {hours, exceptionDays, absences}: Schedule,
  team: readonly Versioned[],
  range: DateRange,
) => [
  hours,
  sumBy(
    [
      ...team,
      ...exceptionDays.filter(({date}) => isWithin(date, range)),
      ...absences.filter(
        ({fromDate, toDate}) => fromDate <= range.to && range.from <= toDate,
      ),
    ],
    ({updatedAt}) => updatedAt,
  ),
];
