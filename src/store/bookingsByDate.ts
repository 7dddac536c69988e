import {groupBy} from 'es-toolkit';
import type {Booking} from '../domain/model/booking';
import type {LocalDate} from '../domain/time';
import type {SalonState} from './salonStore';

type Days = Record<LocalDate, readonly Booking[]>;

const grouped = new WeakMap<SalonState['bookings'], Days>();

/** Grouped once per change, so that no screen has to go through them all. */
export function bookingsByDate({bookings}: SalonState): Days {
  const days =
    grouped.get(bookings) ?? groupBy([...bookings.values()], ({date}) => date);
  grouped.set(bookings, days);
  return days;
}
