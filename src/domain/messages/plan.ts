import {isMoved} from '../bookings/edit';
import {isCalledOff} from '../bookings/status';
import type {Booking, BookingChange} from '../model/booking';
import type {GuestMessageKind} from '../model/notification';
import type {Instant} from '../salonClock';
import {MINUTE_MS} from '../time';

/** Whether the texts queued before a change no longer hold after it. */
export const outdatesMessages = ({before, after}: BookingChange) =>
  !before ||
  isMoved(before, after) ||
  before.status !== after.status ||
  before.notify !== after.notify ||
  before.guestVersion !== after.guestVersion;

const getsTexts = (booking: Booking, now: Instant) =>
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

function newsOfConfirmed(
  {before, after}: BookingChange,
  unsent: GuestMessageKind | undefined,
): GuestMessageKind | undefined {
  if (before?.guestVersion !== after.guestVersion) return 'confirm';
  // A cancellation undone before its text went out never happened, for her.
  if (unsent === 'cancel') return undefined;
  const isNews = before.status === 'pending' || isCalledOff(before.status);
  if (isNews || unsent === 'confirm') return 'confirm';
  if (before.start !== after.start || unsent === 'move') return 'move';
  return before.staffId === after.staffId ? unsent : 'reassign';
}

/**
 * What to tell the guest about a change. `unsent` is news that was still in
 * the queue, which this replaces.
 */
export function newsFor(
  change: BookingChange,
  unsent: GuestMessageKind | undefined,
  now: Instant,
): GuestMessageKind | undefined {
  const {before, after} = change;
  if (!getsTexts(after, now)) return undefined;
  if (after.status === 'confirmed') return newsOfConfirmed(change, unsent);
  if (!isCalledOff(after.status)) return undefined;
  if (before?.status === after.status) return unsent;
  return after.status === 'cancelled' ? 'cancel' : 'decline';
}
