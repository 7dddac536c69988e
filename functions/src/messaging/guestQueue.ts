import {chunk} from 'es-toolkit';

import {
  newsFor,
  outdatesMessages,
  remindersOf,
} from '../../../src/domain/messages/plan';
import type {BookingChange} from '../../../src/domain/model/booking';
import type {SalonTransaction} from '../data/salonScope';
import {enqueue, enqueueReminder} from './queue';

/** The most values that Firestore takes in one `in` filter. */
export const IN_LIMIT = 30;

export type NewsOptions = {
  /** One text speaks for all the changes. */
  isSeries?: boolean;
  /** The guest already knows. Her reminders still follow the change. */
  quiet?: boolean | null;
};

export async function queuedTexts(
  {data, read}: SalonTransaction,
  bookingIds: string[],
) {
  const queued = data.notifications.where('status', '==', 'queued');
  const found = await Promise.all(
    chunk(bookingIds, IN_LIMIT).map(ids =>
      read.list(queued.where('bookingId', 'in', ids)),
    ),
  );
  return found.flat().filter(message => message.channel === 'sms');
}

/** Replaces the queued texts that the changes have made untrue. */
export async function prepareGuestMessages(
  transaction: SalonTransaction,
  allChanges: readonly BookingChange[],
  {isSeries, quiet}: NewsOptions,
) {
  const {tx, data, read, now} = transaction;
  const changes = allChanges.filter(outdatesMessages);
  const [{settings}, outdated] = await Promise.all([
    read.salon(),
    queuedTexts(
      transaction,
      changes.flatMap(({before}) => before?.id ?? []),
    ),
  ]);

  const news = (quiet ? [] : changes).flatMap(change => {
    const bookingId = change.after.id;
    const unsent = outdated.find(
      text =>
        text.bookingId === bookingId &&
        text.kind !== 'reminder' &&
        !text.leased,
    );
    const kind = newsFor(change, unsent?.kind, now);
    return kind ? [{kind, bookingId}] : [];
  });

  return () => {
    for (const {id} of outdated) tx.delete(data.notifications.doc(id));
    for (const item of isSeries ? news.slice(0, 1) : news) {
      const occurrences = isSeries ? news.length : 1;
      enqueue(transaction, now, {...item, channel: 'sms', occurrences});
    }
    for (const {after} of changes) {
      const reminders = remindersOf(after, settings.reminderOffsetsMin, now);
      for (const each of reminders)
        enqueueReminder(transaction, after.id, each);
    }
  };
}
