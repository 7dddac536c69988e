import DataLoader from 'dataloader';

import {
  type Skipped,
  skipped,
  whyStale,
} from '../../../src/domain/messages/delivery';
import {guestText} from '../../../src/domain/messages/texts';
import type {GuestMessage} from '../../../src/domain/model/notification';
import {isMobile} from '../../../src/domain/phones';
import {issueManageLink} from '../data/manageLinks';
import type {SalonScope} from '../data/salonScope';
import {IN_LIMIT} from './guestQueue';
import type {OutgoingSms} from './outgoing';
import {translate} from './translate';

const t = translate('messages');

/** An opt-out on any card holds for every card with that number. */
const optOutLoader = ({data, read}: SalonScope) =>
  new DataLoader(
    async (phones: readonly string[]) => {
      const cards = await read.list(
        data.clients
          .where('smsOptIn', '==', false)
          .where('phone', 'in', phones),
      );
      return phones.map(phone => cards.some(card => card.phone === phone));
    },
    {maxBatchSize: IN_LIMIT},
  );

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

    const to = (await read.find(data.clients.doc(booking.clientId)))?.phone;
    if (!to) return skipped('no_phone');
    if (!isMobile(to)) return skipped('not_mobile');
    if (await optOuts.load(to)) return skipped('opted_out');

    const link = await issueManageLink(context, booking);
    const text = guestText(t, message, {salon, booking, link});
    return {via: 'sms', to, text, purpose: 'booking', salonId};
  };
}
