import type {Booking, BookingStatus} from '../model/booking';
import type {Instant} from '../salonClock';
import {MINUTE_MS} from '../time';

const SOON_MIN = 60;
const GRACE_MIN = 5;

/** A status that a member can give a booking. */
export type Step = Exclude<BookingStatus, 'pending'>;

export type Timing = {
  kind: 'soon' | 'late' | 'missed' | 'overrun';
  minutes: number;
};

type Timed = Pick<Booking, 'status' | 'start' | 'end'>;

const minutesSince = (moment: string, now: Instant) =>
  Math.floor((now - Date.parse(moment)) / MINUTE_MS);

/** Agreed on, with nothing to do about it yet. */
export const isFarOff = ({status, start}: Timed, now: Instant) =>
  status === 'confirmed' && minutesSince(start, now) < -SOON_MIN;

/** How the booking stands against the clock, where that is worth saying. */
export function timingOf(booking: Timed, now: Instant): Timing | null {
  const sinceStart = minutesSince(booking.start, now);
  const sinceEnd = minutesSince(booking.end, now);
  if (booking.status === 'in_progress' && sinceEnd >= GRACE_MIN) {
    return {kind: 'overrun', minutes: sinceEnd};
  }
  if (booking.status !== 'confirmed') return null;
  if (sinceEnd >= 0) return {kind: 'missed', minutes: sinceStart};
  if (sinceStart >= GRACE_MIN) return {kind: 'late', minutes: sinceStart};
  return sinceStart < 0 && !isFarOff(booking, now)
    ? {kind: 'soon', minutes: -sinceStart}
    : null;
}

/** The steps worth a button at this moment, the likeliest last. */
export function likelySteps(booking: Timed, now: Instant): Step[] {
  switch (booking.status) {
    case 'pending':
      return ['declined', 'confirmed'];
    case 'confirmed':
      if (minutesSince(booking.start, now) < 0) return ['arrived'];
      return minutesSince(booking.end, now) < 0
        ? ['no_show', 'arrived']
        : ['no_show', 'arrived', 'done'];
    case 'arrived':
      return ['done', 'in_progress'];
    case 'in_progress':
      return ['done'];
    default:
      return [];
  }
}
