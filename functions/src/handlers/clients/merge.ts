import {fitsOneCard, mergedCard} from '../../../../src/domain/clients/merge';
import type {Client} from '../../../../src/domain/model/client';
import {
  isLive,
  revised,
  tombstoneOf,
} from '../../../../src/domain/model/record';
import {refuse} from '../../../../src/domain/refusal';
import {commitBookings} from '../../data/commitBookings';
import {photosOf} from '../../data/photos';
import type {SalonTransaction} from '../../data/salonScope';
import type {Handler} from '../../gate/calls';
import {translate} from '../../translate';
import {type Attached, attachedTo, inBatches} from './batches';
import {prepareCard} from './prepareCard';

const t = translate('clients');

async function handOver(
  transaction: SalonTransaction,
  {from, to}: Record<'from' | 'to', Client>,
  {bookings, photos, inbox}: Attached,
) {
  const {tx, data, now} = transaction;
  const clientId = to.id;
  await commitBookings(
    transaction,
    bookings.map(before => ({before, after: {...before, clientId}})),
    {
      quiet: true,
      cards: [
        {...from, photoCount: from.photoCount - photos.length},
        {...to, photoCount: to.photoCount + photos.length},
      ],
    },
  );
  for (const photo of photos) {
    tx.delete(photosOf(data, from.id).doc(photo.id));
    tx.create(photosOf(data, to.id).doc(photo.id), {...photo, clientId});
  }
  for (const item of inbox) {
    tx.set(data.inbox.doc(item.id), revised(item, {clientId}, now));
  }
}

/** As in a deletion, the emptied card goes last, so a run can be taken up again. */
export const mergeClients: Handler<'client.merge'> = ({id, intoId}, call) =>
  inBatches(call, async transaction => {
    const {tx, data, read, now} = transaction;
    const ref = data.clients.doc(id);
    const [from, kept] = await Promise.all([
      read.stored(ref),
      read.client(intoId),
    ]);
    if (!isLive<Client>(from)) {
      return from?.mergedInto === intoId
        ? {client: kept, removed: from}
        : refuse('client_not_found');
    }

    const to = mergedCard(kept, from, details => t('merge.note', {details}));
    if (!fitsOneCard(to)) refuse('merge_too_long');
    const attached = await attachedTo(transaction, id);
    if (attached) {
      await handOver(transaction, {from, to}, attached);
      return null;
    }
    const save = await prepareCard(transaction, call.member, {
      before: kept,
      after: to,
    });
    const removed = {
      ...tombstoneOf(from, now),
      staffIds: from.staffIds,
      mergedInto: intoId,
    };
    tx.set(ref, removed);
    return {client: save(), removed};
  });
