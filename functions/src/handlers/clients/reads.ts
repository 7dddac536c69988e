import {pick} from 'es-toolkit';
import {AggregateField, FieldPath} from 'firebase-admin/firestore';

import {can, demand} from '../../../../src/domain/permissions';
import type {Handler} from '../../gate/calls';
import {visibleClient} from '../visible';

const BOOKINGS_PER_PAGE = 30;

export const readSpend: Handler<'client.spend'> = async ({id}, call) => {
  const {data, member} = call;
  await visibleClient(member, call, id);
  const done = data.bookings
    .where('clientId', '==', id)
    .where('status', '==', 'done');
  const visible = can(member, 'seeAllBookings')
    ? done
    : done.where('staffId', '==', member.id);
  const sums = await visible
    .aggregate({spendHuf: AggregateField.sum('totalPriceHuf')})
    .get();
  return sums.data();
};

export const readRecord: Handler<'client.record'> = async (
  {id, after},
  {data, read, member},
) => {
  demand(can(member, 'seeAllBookings'));
  await read.client(id);
  const page = data.bookings
    .where('clientId', '==', id)
    .orderBy(FieldPath.documentId())
    .limit(BOOKINGS_PER_PAGE);
  const bookings = await read.list(after ? page.startAfter(after) : page);
  const ids = bookings.map(booking => booking.id);
  const messages = await read.listAmong(data.notifications, 'bookingId', ids);
  return {
    bookings,
    texts: messages
      .filter(message => message.channel === 'sms')
      .map(text => pick(text, ['kind', 'dueAt', 'status'])),
    next: ids[BOOKINGS_PER_PAGE - 1] ?? null,
  };
};
