import {compact} from 'es-toolkit';
import {
  type DocumentReference,
  GrpcStatus,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import {z} from 'zod';

import {
  deliveryAfter,
  type Outcome,
} from '../../../src/domain/messages/delivery';
import {recipientsOf} from '../../../src/domain/messages/inbox';
import type {
  GuestMessage,
  Notification,
} from '../../../src/domain/model/notification';
import {MINUTE_MS} from '../../../src/domain/time';
import type {Context} from '../context';
import {serverOnly} from '../data/converter';
import {salonScope, type SalonTransaction, transact} from '../data/salonScope';
import {aboutBooking, postToInbox} from './inbox';
import {translate} from './translate';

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

async function lease(
  context: Context,
  stored: QueryDocumentSnapshot<Notification>,
): Promise<Lease> {
  const {writeTime} = await stored.ref.update(
    {dueAt: context.clock() + LEASE_MS, leased: true},
    {lastUpdateTime: stored.updateTime},
  );
  return {message: stored.data(), ref: stored.ref, lastUpdateTime: writeTime};
}

/** Those of the longest due that this run has won, or null if none is due. */
export async function leaseDue(context: Context, limit: number) {
  const {docs} = await context.db
    .collectionGroup('notifications')
    .withConverter(serverOnly<Notification>())
    .where('status', '==', 'queued')
    .where('dueAt', '<=', context.clock())
    .orderBy('dueAt')
    .limit(limit)
    .get();
  if (docs.length === 0) return null;
  return compact(
    await Promise.all(docs.map(doc => lease(context, doc).catch(letGo))),
  );
}

async function reportFailure(
  transaction: SalonTransaction,
  {id, kind, bookingId}: Notification & GuestMessage,
) {
  const {read} = transaction;
  const [booking, team] = await Promise.all([
    read.booking(bookingId),
    read.team(),
  ]);
  postToInbox(transaction, recipientsOf(booking, team), {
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
