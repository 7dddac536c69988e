import {omit} from 'es-toolkit';

import {newClient} from '../../../../src/domain/clients/cards';
import {collisionsOf} from '../../../../src/domain/clients/details';
import {asAlreadyCreated} from '../../../../src/domain/model/record';
import {refuse} from '../../../../src/domain/refusal';
import {commitBookings} from '../../data/commitBookings';
import {
  type SalonScope,
  type SalonTransaction,
  transact,
} from '../../data/salonScope';
import type {Handler} from '../../gate/calls';
import {visibleClient} from '../visible';
import {bookingBatch, inBatches} from './batches';
import {prepareCard} from './prepareCard';

export const createClient: Handler<'client.create'> = (input, call) =>
  transact(call, async transaction => {
    const {salonId, data, read, now} = transaction;
    const {member} = call;
    if (await read.stored(data.clients.doc(input.id))) {
      const stored = await visibleClient(member, transaction, input.id);
      // Her number's rules may have overruled these two.
      const asked = omit(input, ['smsOptIn', 'barredOnline']);
      return {client: asAlreadyCreated(stored, asked)};
    }
    const after = newClient({...input, salonId, staffIds: [member.id]}, now);
    const save = await prepareCard(transaction, member, {before: null, after});
    return {client: save()};
  });

/** Committing a booking copies its card's name, so no other change is needed. */
const renameBookings = (scope: SalonScope, clientId: string) =>
  inBatches(scope, async transaction => {
    const {read} = transaction;
    const client = await read.client(clientId);
    const outdated = await read.list(
      bookingBatch(transaction, clientId).where(
        'clientName',
        '!=',
        client.fullName,
      ),
    );
    if (outdated.length === 0) return client;
    const changes = outdated.map(before => ({before, after: before}));
    await commitBookings(transaction, changes, {quiet: true});
    return null;
  });

async function voidLinks(transaction: SalonTransaction, clientId: string) {
  const {data, read, now} = transaction;
  const coming = await read.list(
    data.bookings
      .where('clientId', '==', clientId)
      .where('start', '>', new Date(now).toISOString()),
  );
  const changes = coming.map(before => ({
    before,
    after: {...before, guestVersion: before.guestVersion + 1},
  }));
  await commitBookings(transaction, changes, {quiet: true});
}

export const updateClient: Handler<'client.update'> = async (input, call) => {
  const {id, changes} = input;
  const saved = await transact(call, async transaction => {
    const before = await visibleClient(call.member, transaction, id);
    const fields = collisionsOf(before, input);
    if (fields.length > 0) refuse('card_changed', {fields, client: before});
    const after = {...before, ...changes};
    const save = await prepareCard(transaction, call.member, {before, after});
    // The old number may be a stranger's, who was texted links to her bookings.
    if (before.phone && before.phone !== after.phone) {
      await voidLinks(transaction, id);
    }
    return save();
  });
  return {client: changes.fullName ? await renameBookings(call, id) : saved};
};
