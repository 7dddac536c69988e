import {isUrgent, recipientsOf} from '../../../src/domain/messages/inbox';
import type {BookingChange} from '../../../src/domain/model/booking';
import type {SalonTransaction} from '../data/salonScope';
import {aboutBooking, postToInbox} from './inbox';
import {translate} from './translate';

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
  const changes = allChanges.filter(isByGuest);
  const team = changes.length > 0 ? await transaction.read.team() : [];
  return () => {
    for (const change of changes) {
      const kind = kindOf(change);
      postToInbox(transaction, recipientsOf(change.after, team), {
        ...aboutBooking(change.after),
        kind,
        title: t(`titles.${kind}`),
        urgent: isUrgent(change, transaction.now),
      });
    }
  };
}
