import {zipWith} from 'es-toolkit';
import {
  type DocumentReference,
  GrpcStatus,
  type Timestamp,
} from 'firebase-admin/firestore';
import {z} from 'zod';

import {
  deliveryAfter,
  type Outcome,
} from '../../../../src/domain/messages/delivery';
import type {
  GuestMessage,
  Notification,
} from '../../../../src/domain/model/notification';
import {MINUTE_MS} from '../../../../src/domain/time';
import type {Context} from '../../context';
import {serverOnly} from '../../data/converter';
import {
  salonScope,
  type SalonTransaction,
  transact,
} from '../../data/salonScope';
import {translate} from '../../translate';
import {aboutBooking, postToInbox, readRecipients} from '../queueing/inbox';

/** As long as a run can live, so only a dead run's messages are taken over. */
const LEASE_MS = 5 * MINUTE_MS;

/** A message that is one run's alone, for as long as nobody else writes it. */
export type Lease = {
  message: Notification;
  ref: DocumentReference<Notification>;
  lastUpdateTime: Timestamp;
};

const t = translate('inbox');

const lostRace = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND]),
});

/** Another run has taken it, or a change to its booking has deleted it. */
function letGo(error: unknown) {
  if (!lostRace.safeParse(error).success) throw error;
  return null;
}

/**
 * Takes the messages that have been due longest: all of them or, after a lost
 * race, none. Null when nothing is due.
 */
export async function leaseDue(
  context: Context,
  limit: number,
): Promise<Lease[] | null> {
  const {docs} = await context.db
    .collectionGroup('notifications')
    .withConverter(serverOnly<Notification>())
    .where('status', '==', 'queued')
    .where('dueAt', '<=', context.clock())
    .orderBy('dueAt')
    .limit(limit)
    .get();
  if (docs.length === 0) return null;

  const batch = context.db.batch();
  const leased = {dueAt: context.clock() + LEASE_MS, leased: true};
  for (const {ref, updateTime} of docs) {
    batch.update(ref, leased, {lastUpdateTime: updateTime});
  }
  const writes = await batch.commit().catch(letGo);
  if (!writes) return [];
  return zipWith(docs, writes, (doc, {writeTime}) => ({
    message: doc.data(),
    ref: doc.ref,
    lastUpdateTime: writeTime,
  }));
}

async function reportFailure(
  transaction: SalonTransaction,
  {id, kind, bookingId}: Notification & GuestMessage,
) {
  const booking = await transaction.read.booking(bookingId);
  postToInbox(transaction, await readRecipients(transaction, booking), {
    ...aboutBooking(booking),
    kind: 'message_failed',
    title: t(`failed.${kind}`),
    messageId: id,
  });
}

/** Records the outcome. A guest's text that has failed for good is reported. */
export async function settle(
  context: Context,
  {message, ref, lastUpdateTime}: Lease,
  outcome: Outcome,
) {
  const delivery = deliveryAfter(message, outcome, context.clock());
  if (message.channel !== 'sms' || delivery.status !== 'failed') {
    await ref.update(delivery, {lastUpdateTime}).catch(letGo);
    return;
  }
  await transact(salonScope(context, message.salonId), async transaction => {
    await reportFailure(transaction, message);
    transaction.tx.update(ref, delivery, {lastUpdateTime});
  }).catch(letGo);
}
