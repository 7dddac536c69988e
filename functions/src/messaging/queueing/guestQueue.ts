import {type NewsOptions, planNews} from '../../../../src/domain/messages/news';
import {
  outdatesMessages,
  remindersOf,
} from '../../../../src/domain/messages/plan';
import type {BookingChange} from '../../../../src/domain/model/booking';
import type {SalonTransaction} from '../../data/salonScope';
import {enqueue, enqueueReminder} from './queue';

export async function queuedTexts(
  {data, read}: SalonTransaction,
  bookingIds: string[],
) {
  const queued = data.notifications.where('status', '==', 'queued');
  const found = await read.listAmong(queued, 'bookingId', bookingIds);
  return found.filter(message => message.channel === 'sms');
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
    queuedTexts(
      transaction,
      changes.flatMap(({before}) => before?.id ?? []),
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
