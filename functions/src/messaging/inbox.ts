import type {InboxItem} from '../../../src/domain/model/inbox';
import type {Staff} from '../../../src/domain/model/staff';
import type {SalonTransaction} from '../data/salonScope';
import {enqueue} from './queue';

type News = Pick<InboxItem, 'kind' | 'title' | 'body'> &
  Partial<Pick<InboxItem, 'bookingId' | 'clientId'>>;

/** Tells members something in their inbox, and by push where there is any. */
export function postToInbox(
  transaction: SalonTransaction,
  recipients: readonly Staff[],
  {bookingId = null, clientId = null, ...news}: News,
) {
  const {context, tx, data, now} = transaction;
  for (const {id: staffId} of recipients) {
    const ref = data.inbox.doc();
    tx.create(ref, {
      ...news,
      id: ref.id,
      staffId,
      bookingId,
      clientId,
      read: false,
      createdAt: now,
      updatedAt: now,
    });
    if (context.push) {
      enqueue(transaction, now, {
        channel: 'push',
        kind: news.kind,
        bookingId,
        staffId,
        inboxId: ref.id,
      });
    }
  }
}
