import {formatStart} from '../../../../src/domain/diary/describe';
import {type Skipped, skipped} from '../../../../src/domain/messages/delivery';
import {stillNeedsAlert} from '../../../../src/domain/messages/inbox';
import type {InboxItem} from '../../../../src/domain/model/inbox';
import type {MemberMessage} from '../../../../src/domain/model/notification';
import type {Staff} from '../../../../src/domain/model/staff';
import type {SalonScope} from '../../data/salonScope';
import {translate} from '../../translate';
import {type Outgoing, toContact} from '../outgoing';

const t = translate('messages');

/** Names no guest: what has left the system cannot be erased with her card. */
async function writeAlert(
  {context, salonId, data, read}: SalonScope,
  item: InboxItem,
  member: Staff,
) {
  const booking =
    item.bookingId && (await read.find(data.bookings.doc(item.bookingId)));
  if (!booking || !stillNeedsAlert(item, booking, context.clock())) {
    return skipped('outdated');
  }
  const to = member.email ?? member.phone;
  if (!to) return skipped('no_phone');
  return toContact({
    to,
    subject: item.title,
    text: t('alert', {
      title: item.title,
      when: formatStart(booking),
      link: `${context.settings().publicUrl}/app/`,
    }),
    purpose: 'alert',
    salonId,
  });
}

export async function writeToMember(
  scope: SalonScope,
  {channel, inboxId, staffId}: MemberMessage,
): Promise<Outgoing | Skipped> {
  const {data, read} = scope;
  const [item, member] = await Promise.all([
    read.find(data.inbox.doc(inboxId)),
    read.find(data.staff.doc(staffId)),
  ]);
  if (!item || member?.status !== 'active') return skipped('outdated');
  return channel === 'alert'
    ? writeAlert(scope, item, member)
    : {via: 'push', to: staffId, subject: item.title, text: item.body};
}
