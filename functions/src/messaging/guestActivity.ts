import {formatDate, formatTime} from '../../../src/domain/format';
import type {BookingChange} from '../../../src/domain/model/booking';
import type {Staff} from '../../../src/domain/model/staff';
import {can} from '../../../src/domain/permissions';
import type {SalonTransaction} from '../data/salonScope';
import {postToInbox} from './inbox';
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

/** Those who run the salon also hear of requests, and of whoever cannot. */
function recipientsOf({after}: BookingChange, team: readonly Staff[]) {
  const signedUp = team.filter(member => member.userId);
  const booked = signedUp.find(({id}) => id === after.staffId);
  const needsLead = !booked || after.status === 'pending';
  return signedUp.filter(
    member =>
      member === booked ||
      (needsLead && can(member, 'manageTeam') && can(member, 'seeAllBookings')),
  );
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
      const {id, clientId, clientName, date, time, services} = change.after;
      const kind = kindOf(change);
      postToInbox(transaction, recipientsOf(change, team), {
        kind,
        title: t(`titles.${kind}`),
        body: t('booking', {
          name: clientName,
          date: formatDate(date, 'day'),
          time: formatTime(time),
          services: services.map(line => line.nameSnapshot).join(', '),
        }),
        bookingId: id,
        clientId,
      });
    }
  };
}
