import {isUrgent} from '../../../../src/domain/messages/inbox';
import type {BookingChange} from '../../../../src/domain/model/booking';
import type {SalonTransaction} from '../../data/salonScope';
import {translate} from '../../translate';
import {aboutBooking, postToInbox, readRecipients} from './inbox';

const t = translate('inbox');

const isByGuest = ({before, after}: BookingChange) =>
  after.history !== before?.history &&
  after.history.at(-1)?.by.kind === 'guest';

function kindOf({before, after}: BookingChange) {
  if (after.status === 'pending') return 'new_request';
  if (after.status === 'cancelled') return 'guest_cancelled';
  return before ? 'guest_moved' : 'online_booking';
}

/** Tells members what guests have done online. */
export async function prepareGuestActivity(
  transaction: SalonTransaction,
  allChanges: readonly BookingChange[],
) {
  const news = await Promise.all(
    allChanges.filter(isByGuest).map(async change => ({
      change,
      recipients: await readRecipients(transaction, change.after),
    })),
  );
  return () => {
    for (const {change, recipients} of news) {
      const kind = kindOf(change);
      postToInbox(transaction, recipients, {
        ...aboutBooking(change.after),
        kind,
        title: t(`titles.${kind}`),
        urgent: isUrgent(change, transaction.now),
      });
    }
  };
}
