import {differenceBy, xor} from 'es-toolkit';
import {FieldPath} from 'firebase-admin/firestore';

import {remindersOf} from '../../../../src/domain/messages/plan';
import type {BookingSettings} from '../../../../src/domain/model/salon';
import type {Instant} from '../../../../src/domain/salonClock';
import {MINUTE_MS} from '../../../../src/domain/time';
import type {Context} from '../../context';
import {serverOnly} from '../../data/converter';
import {
  type SalonScope,
  salonScope,
  type SalonTransaction,
  transact,
} from '../../data/salonScope';
import {queuedTexts} from './guestQueue';
import {enqueueReminder} from './queue';

const COLLECTION = 'reminderSweeps';
const BOOKINGS_PER_STEP = 90;
const RESUMING_MS = 3 * MINUTE_MS;

/** How far the bookings have been brought in line with new reminder times. */
type Sweep = {salonId: string; after: [start: string, bookingId?: string]};

const sweepRef = ({data}: SalonScope) =>
  data.salon
    .collection(COLLECTION)
    .withConverter(serverOnly<Sweep>())
    .doc('current');

/** Starts a sweep along with new times, so no crash leaves them half applied. */
export function noteReminderTimes(
  transaction: SalonTransaction,
  before: BookingSettings,
  after: BookingSettings,
) {
  const changed = xor(before.reminderOffsetsMin, after.reminderOffsetsMin);
  if (changed.length === 0) return;
  const {tx, salonId, now} = transaction;
  tx.set(sweepRef(transaction), {
    salonId,
    after: [new Date(now).toISOString()],
  });
}

/** Says whether there is more to do. */
async function step(transaction: SalonTransaction) {
  const {tx, data, read, now} = transaction;
  const ref = sweepRef(transaction);
  const [sweep, {settings}] = await Promise.all([read.find(ref), read.salon()]);
  if (!sweep) return false;
  const bookings = await read.list(
    data.bookings
      .orderBy('start')
      .orderBy(FieldPath.documentId())
      .startAfter(...sweep.after)
      .limit(BOOKINGS_PER_STEP),
  );
  const queued = await queuedTexts(
    transaction,
    bookings.map(({id}) => id),
  );

  const offsets = settings.reminderOffsetsMin;
  for (const {id, offsetMin} of queued) {
    if (offsetMin && !offsets.includes(offsetMin)) {
      tx.delete(data.notifications.doc(id));
    }
  }
  for (const booking of bookings) {
    const missing = differenceBy(
      remindersOf(booking, offsets, now),
      queued.filter(({bookingId}) => bookingId === booking.id),
      ({offsetMin}) => offsetMin,
    );
    for (const each of missing) enqueueReminder(transaction, booking.id, each);
  }

  const last = bookings[BOOKINGS_PER_STEP - 1];
  if (last) tx.set(ref, {...sweep, after: [last.start, last.id]});
  else tx.delete(ref);
  return last !== undefined;
}

/** Works from the nearest booking on, until done or out of time. */
export async function sweepReminders(scope: SalonScope, deadline: Instant) {
  let hasMore = true;
  while (hasMore && scope.context.clock() < deadline) {
    hasMore = await transact(scope, step);
  }
}

export async function resumeSweeps(context: Context) {
  const deadline = context.clock() + RESUMING_MS;
  const {docs} = await context.db
    .collectionGroup(COLLECTION)
    .withConverter(serverOnly<Sweep>())
    .get();
  for (const doc of docs) {
    await sweepReminders(salonScope(context, doc.data().salonId), deadline);
  }
}
