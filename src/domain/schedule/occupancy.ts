import {holdsSlot} from '../bookings/status';
import type {Booking} from '../model/booking';
import type {LocalDate} from '../time';
import {busySpans} from './footprint';
import type {Span} from './spans';

/** The time that one booking takes out of a member's day. */
export type Hold = {id: string; staffId: string; date: LocalDate; busy: Span[]};

type Taken = Span & {bookingId: string};

/** When a member is taken on a date. */
export type Occupancy = (staffId: string, date: LocalDate) => readonly Taken[];

export const holdOf = (booking: Booking): Hold => ({
  id: booking.id,
  staffId: booking.staffId,
  date: booking.date,
  busy: holdsSlot(booking.status) ? busySpans(booking) : [],
});

/** `except` names bookings being moved, which are not in their own way. */
export function occupancyOf(
  holds: readonly Hold[],
  except: readonly string[] = [],
): Occupancy {
  const members = new Map<string, Map<LocalDate, Taken[]>>();
  for (const {id, staffId, date, busy} of holds) {
    if (except.includes(id)) continue;
    const days = members.get(staffId) ?? new Map<LocalDate, Taken[]>();
    const taken = days.get(date) ?? [];
    for (const {from, to} of busy) taken.push({from, to, bookingId: id});
    members.set(staffId, days.set(date, taken));
  }
  return (staffId, date) => members.get(staffId)?.get(date) ?? [];
}
