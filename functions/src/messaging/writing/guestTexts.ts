import DataLoader from 'dataloader';

import {
  type Skipped,
  skipped,
  whyStale,
  whyUnreachable,
} from '../../../../src/domain/messages/delivery';
import {guestText} from '../../../../src/domain/messages/texts';
import type {GuestMessage} from '../../../../src/domain/model/notification';
import {MAX_IN_VALUES} from '../../../../src/domain/queryLimits';
import {issueManageLink} from '../../data/manageLinks';
import type {SalonScope} from '../../data/salonScope';
import {translate} from '../../translate';
import type {OutgoingSms} from '../outgoing';

const t = translate('messages');

/** An opt-out on any card holds for every card with that number. */
const optOutLoader = ({data, read}: SalonScope) =>
  new DataLoader(async (phones: readonly string[]) => {
    const optedOut = data.clients.where('smsOptIn', '==', false);
    const cards = await read.list(
      phones.length > MAX_IN_VALUES
        ? optedOut
        : optedOut.where('phone', 'in', phones),
    );
    return phones.map(phone => cards.some(card => card.phone === phone));
  });

/**
 * Writes a salon's texts from the booking and the card as they are now. Those
 * asked for together share their reads.
 */
export function guestTextWriter(scope: SalonScope) {
  const {context, salonId, data, read} = scope;
  const optOuts = optOutLoader(scope);

  return async (message: GuestMessage): Promise<OutgoingSms | Skipped> => {
    const [salon, booking] = await Promise.all([
      read.find(data.salon),
      read.find(data.bookings.doc(message.bookingId)),
    ]);
    if (!salon || !booking?.clientId) return skipped('outdated');
    const offsets = salon.settings.reminderOffsetsMin;
    const staleness = whyStale(message, booking, offsets, context.clock());
    if (staleness) return skipped(staleness);

    const card = await read.find(data.clients.doc(booking.clientId));
    if (!card?.phone) return skipped('no_phone');
    const obstacle = whyUnreachable(card);
    if (obstacle) return skipped(obstacle);
    if (await optOuts.load(card.phone)) return skipped('opted_out');

    const link = await issueManageLink(context, booking);
    const {kind, alsoFor = []} = message;
    const topic = {kind, occurrences: 1 + alsoFor.length};
    const text = guestText(t, topic, {salon, booking, link});
    return {via: 'sms', to: card.phone, text, purpose: 'booking', salonId};
  };
}
