import {compact, pick, sortBy} from 'es-toolkit';

import {revised} from '../../../src/domain/model/record';
import type {messageOperations} from '../../../src/domain/operations/messages';
import {demand} from '../../../src/domain/permissions';
import {refuse} from '../../../src/domain/refusal';
import {transact} from '../data/salonScope';
import type {Handlers, MemberCall} from '../gate/calls';
import {readUsage} from '../messaging/limits/allowance';
import {guestTextWriter} from '../messaging/writing/guestTexts';
import {visibleBooking, visibleClient} from './visible';

const MAX_LISTED = 50;

/** The gateway knows only a member's id, which any salon could copy. */
async function hadIdFirst({context, salonId, member}: MemberCall) {
  const {docs} = await context.db
    .collectionGroup('staff')
    .where('id', '==', member.id)
    .orderBy('createdAt')
    .limit(1)
    .get();
  return docs[0]?.get('salonId') === salonId;
}

export const messageHandlers: Handlers<typeof messageOperations> = {
  'inbox.markRead': ({ids}, call) =>
    transact(call, async ({tx, data, read, now}) => {
      const items = compact(
        await Promise.all(ids.map(id => read.find(data.inbox.doc(id)))),
      );
      demand(items.every(({staffId}) => staffId === call.member.id));
      for (const item of items.filter(each => !each.read)) {
        tx.set(data.inbox.doc(item.id), revised(item, {read: true}, now));
      }
    }),

  async 'message.list'({bookingId}, call) {
    await visibleBooking(call.member, call, bookingId);
    const stored = await call.read.list(
      call.data.notifications
        .where('bookingId', '==', bookingId)
        .orderBy('dueAt', 'desc')
        .limit(MAX_LISTED),
    );
    const messages = stored
      .filter(message => message.channel === 'sms')
      .map(message => ({
        ...pick(message, ['id', 'kind', 'status', 'attempts', 'reason']),
        at: message.settledAt ?? message.dueAt,
      }));
    return {messages: sortBy(messages, ['at'])};
  },

  async 'message.compose'({id}, call) {
    const {data, read, member} = call;
    const message = await read.find(data.notifications.doc(id));
    if (message?.channel !== 'sms' || message.status !== 'failed') {
      refuse('message_not_found');
    }
    const {clientId} = await visibleBooking(member, call, message.bookingId);
    if (clientId) await visibleClient(member, call, clientId);

    const written = await guestTextWriter(call)(message);
    if ('to' in written) return pick(written, ['to', 'text']);
    refuse(written.reason === 'opted_out' ? 'opted_out' : 'message_outdated');
  },

  'message.usage': (_, call) => readUsage(call),

  async 'push.register'({token}, call) {
    const {push} = call.context;
    if (!push || !(await hadIdFirst(call))) refuse('push_unavailable');
    await push.register(token, call.member.id);
  },
};
