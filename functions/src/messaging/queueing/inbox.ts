import {
  formatStart,
  serviceNamesOf,
} from '../../../../src/domain/diary/describe';
import {
  ALERT_AFTER_MS,
  INBOX_KEPT_MS,
  needsLeads,
  withLeads,
} from '../../../../src/domain/messages/inbox';
import type {Booking} from '../../../../src/domain/model/booking';
import type {InboxItem} from '../../../../src/domain/model/inbox';
import type {Staff} from '../../../../src/domain/model/staff';
import type {SalonTransaction} from '../../data/salonScope';
import {recallTeam} from '../../data/setup';
import {translate} from '../../translate';
import {enqueue} from './queue';

type News = Pick<InboxItem, 'kind' | 'title' | 'body' | 'messageId'> &
  Partial<Pick<InboxItem, 'bookingId' | 'clientId'>> & {
    /** Whether it also goes by e-mail or SMS if it is left unread. */
    urgent?: boolean;
  };

const t = translate('inbox');

export const aboutBooking = (booking: Booking) => ({
  bookingId: booking.id,
  clientId: booking.clientId,
  body: t('booking', {
    name: booking.clientName,
    when: formatStart(booking),
    services: serviceNamesOf(booking),
  }),
});

/** Who hears of a booking. The team is read only if its member will not do. */
export async function readRecipients(
  transaction: SalonTransaction,
  booking: Booking,
) {
  const booked = await transaction.read.member(booking.staffId);
  return needsLeads(booking, booked)
    ? withLeads(booked, await recallTeam(transaction))
    : [booked];
}

/** Tells members something in their inbox, and by push where there is any. */
export function postToInbox(
  transaction: SalonTransaction,
  recipients: readonly Staff[],
  {bookingId = null, clientId = null, urgent, ...news}: News,
) {
  const {context, tx, data, now} = transaction;
  for (const {id: staffId} of recipients) {
    const ref = data.inbox.doc();
    const item = {
      ...news,
      id: ref.id,
      staffId,
      bookingId,
      clientId,
      read: false,
      createdAt: now,
      updatedAt: now,
      purgeAt: now + INBOX_KEPT_MS,
    };
    tx.create(ref, item);

    const about = {kind: news.kind, bookingId, staffId, inboxId: ref.id};
    if (context.push) enqueue(transaction, now, {...about, channel: 'push'});
    if (urgent) {
      enqueue(transaction, now + ALERT_AFTER_MS, {...about, channel: 'alert'});
    }
  }
}
