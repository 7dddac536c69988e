import type {Booking, BookingStatus} from '../model/booking';
import type {Client} from '../model/client';
import type {
  Delivery,
  FailureReason,
  GuestMessage,
  GuestMessageKind,
  SkipReason,
} from '../model/notification';
import {isMobile} from '../phones';
import type {Instant} from '../salonClock';
import {MINUTE_MS} from '../time';
import {reminderTime} from './plan';

/** The waits before the second attempt and the third, which is the last. */
const BACK_OFF_MS = [MINUTE_MS, 5 * MINUTE_MS];

const TRUE_WHILE: Record<GuestMessageKind, BookingStatus> = {
  confirm: 'confirmed',
  move: 'confirmed',
  reassign: 'confirmed',
  reminder: 'confirmed',
  cancel: 'cancelled',
  decline: 'declined',
  unconfirm: 'pending',
};

export type Skipped = {status: 'skipped'; reason: SkipReason};
export type Failed = {
  status: 'failed';
  reason: FailureReason;
  permanent: boolean;
};
export type Attempt = {status: 'sent'} | Failed;
export type Outcome = Attempt | Skipped;

export const skipped = (reason: SkipReason): Skipped => ({
  status: 'skipped',
  reason,
});

export const failedForGood = (reason: FailureReason): Failed => ({
  status: 'failed',
  reason,
  permanent: true,
});

/** Why the text is no longer worth sending, if it is not. */
export function whyStale(
  {kind, offsetMin}: GuestMessage,
  booking: Booking,
  offsetsMin: readonly number[],
  now: Instant,
): SkipReason | null {
  if (Date.parse(booking.start) <= now) return 'too_late';
  if (booking.status !== TRUE_WHILE[kind]) return 'outdated';
  if (offsetMin === undefined) return null;
  if (!offsetsMin.includes(offsetMin)) return 'outdated';
  const isLaterOneDue = offsetsMin.some(
    other => other < offsetMin && reminderTime(booking, other) <= now,
  );
  return isLaterOneDue ? 'superseded' : null;
}

/** Why the guest gets no text at all, if she does not. */
export function whyUnreachable({phone, smsOptIn}: Client): SkipReason | null {
  if (!phone) return 'no_phone';
  if (!isMobile(phone)) return 'not_mobile';
  return smsOptIn ? null : 'opted_out';
}

/** Where a message stands once the sender has dealt with it. */
export function deliveryAfter(
  before: Delivery,
  outcome: Outcome,
  now: Instant,
): Delivery {
  const settled = {
    status: outcome.status,
    dueAt: before.dueAt,
    attempts: before.attempts + (outcome.status === 'skipped' ? 0 : 1),
    leased: false,
    reason: outcome.status === 'sent' ? null : outcome.reason,
    settledAt: now,
  };
  const wait = BACK_OFF_MS[before.attempts];
  return outcome.status === 'failed' && !outcome.permanent && wait
    ? {...settled, status: 'queued', dueAt: now + wait, settledAt: null}
    : settled;
}
