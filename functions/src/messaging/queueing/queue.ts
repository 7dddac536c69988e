import type {Message} from '../../../../src/domain/model/notification';
import type {Instant} from '../../../../src/domain/salonClock';
import {DAY_MS} from '../../../../src/domain/time';
import type {SalonTransaction} from '../../data/salonScope';

const KEPT_MS = 400 * DAY_MS;

export function enqueue(
  {tx, data, salonId}: SalonTransaction,
  dueAt: Instant,
  message: Message,
) {
  const ref = data.notifications.doc();
  tx.create(ref, {
    ...message,
    id: ref.id,
    salonId,
    dueAt,
    status: 'queued',
    attempts: 0,
    leased: false,
    reason: null,
    settledAt: null,
    purgeAt: dueAt + KEPT_MS,
  });
}

export const enqueueReminder = (
  transaction: SalonTransaction,
  bookingId: string,
  {dueAt, offsetMin}: {dueAt: Instant; offsetMin: number},
) =>
  enqueue(transaction, dueAt, {
    channel: 'sms',
    kind: 'reminder',
    bookingId,
    offsetMin,
  });
