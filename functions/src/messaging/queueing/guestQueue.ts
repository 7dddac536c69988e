import {unionBy} from 'es-toolkit';

import {type NewsOptions, planNews} from '../../../../src/domain/messages/news';
import {
  outdatesMessages,
  remindersOf,
} from '../../../../src/domain/messages/plan';
import type {
  Booking,
  BookingChange,
} from '../../../../src/domain/model/booking';
import type {Notification} from '../../../../src/domain/model/notification';
import type {SalonTransaction} from '../../data/salonScope';
import {enqueue, enqueueReminder} from './queue';

const queued = ({data}: SalonTransaction) =>
  data.notifications.where('status', '==', 'queued');

const textsAmong = (messages: Notification[]) =>
  messages.filter(message => message.channel === 'sms');

export const queuedTexts = (
  transaction: SalonTransaction,
  bookingIds: string[],
) =>
  transaction.read
    .listAmong(queued(transaction), 'bookingId', bookingIds)
    .then(textsAmong);

/** Their own texts, and the unsent ones of a series that also speak for them. */
async function textsAbout(transaction: SalonTransaction, bookings: Booking[]) {
  const idsOf = (some: Booking[]) => some.map(({id}) => id);
  const inSeries = idsOf(bookings.filter(({seriesId}) => seriesId));
  const [own, shared] = await Promise.all([
    queuedTexts(transaction, idsOf(bookings)),
    transaction.read
      .listAmong(queued(transaction), 'alsoFor', inSeries, 'array-contains-any')
      .then(textsAmong),
  ]);
  const unsent = shared.filter(({leased}) => !leased);
  return unionBy(own, unsent, ({id}) => id);
}

/** Replaces the queued texts that the changes have made untrue. */
export async function prepareGuestMessages(
  transaction: SalonTransaction,
  allChanges: readonly BookingChange[],
  options: NewsOptions,
) {
  const {tx, data, read, now} = transaction;
  const changes = allChanges.filter(outdatesMessages);
  const [{settings}, outdated] = await Promise.all([
    read.salon(),
    textsAbout(
      transaction,
      changes.flatMap(({before}) => before ?? []),
    ),
  ]);

  const unsent = outdated.filter(
    text => text.kind !== 'reminder' && !text.leased,
  );

  return () => {
    for (const {id} of outdated) tx.delete(data.notifications.doc(id));
    for (const news of planNews(changes, unsent, options, now)) {
      enqueue(transaction, now, {...news, channel: 'sms'});
    }
    for (const {after} of changes) {
      const reminders = remindersOf(after, settings.reminderOffsetsMin, now);
      for (const each of reminders)
        enqueueReminder(transaction, after.id, each);
    }
  };
}
