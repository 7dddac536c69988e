import {groupBy, mapValues} from 'es-toolkit';
import type {Booking} from '../domain/model/booking';
import type {LocalDate} from '../domain/time';
import type {SalonState} from './salonStore';

type Day = readonly Booking[];
type Grouping = Pick<SalonState, 'bookings'> & {days: Record<LocalDate, Day>};

let latest: Grouping = {bookings: new Map(), days: {}};

function asBefore(day: Day, date: LocalDate) {
  const before = latest.days[date];
  const isSame =
    before?.length === day.length &&
    day.every((booking, index) => booking === before[index]);
  return isSame ? before : day;
}

/**
 * Grouped once per change, so that no screen has to go through them all. A day
 * on which nothing has changed stays the same array.
 */
export function bookingsByDate({bookings}: SalonState) {
  if (bookings !== latest.bookings) {
    const days = groupBy([...bookings.values()], ({date}) => date);
    latest = {bookings, days: mapValues(days, asBefore)};
  }
  return latest.days;
}
