import {isMoved} from '../bookings/edit';
import type {Booking, BookingChange} from '../model/booking';
import type {Instant} from '../salonClock';
import {MINUTE_MS} from '../time';

/** Whether the texts queued before a change no longer hold after it. */
export const outdatesMessages = ({before, after}: BookingChange) =>
  !before ||
  isMoved(before, after) ||
  before.status !== after.status ||
  before.notify !== after.notify ||
  before.guestVersion !== after.guestVersion;

export const getsTexts = (booking: Booking, now: Instant) =>
  booking.notify &&
  booking.clientId !== null &&
  booking.source !== 'walkin' &&
  Date.parse(booking.start) > now;

export const reminderTime = (booking: Booking, offsetMin: number): Instant =>
  Date.parse(booking.start) - offsetMin * MINUTE_MS;

/** The reminders that still lie ahead. */
export function remindersOf(
  booking: Booking,
  offsetsMin: readonly number[],
  now: Instant,
): {offsetMin: number; dueAt: Instant}[] {
  if (booking.status !== 'confirmed' || !getsTexts(booking, now)) return [];
  return offsetsMin
    .map(offsetMin => ({offsetMin, dueAt: reminderTime(booking, offsetMin)}))
    .filter(({dueAt}) => dueAt > now);
}
