import {withoutGuest} from '../../../../src/domain/clients/erasure';
import {INBOX_KEPT_MS} from '../../../../src/domain/messages/inbox';
import type {Act} from '../../../../src/domain/model/booking';
import type {Client} from '../../../../src/domain/model/client';
import {isLive, tombstoneOf} from '../../../../src/domain/model/record';
import {refuse} from '../../../../src/domain/refusal';
import {commitBookings} from '../../data/commitBookings';
import {photoFiles, photosOf} from '../../data/photos';
import type {SalonTransaction} from '../../data/salonScope';
import type {Handler} from '../../gate/calls';
import {actOf} from '../bookings/change';
import {type Attached, attachedTo, inBatches} from './batches';

async function erase(
  transaction: SalonTransaction,
  card: Client,
  {bookings, photos, inbox}: Attached,
  act: Act,
) {
  const {tx, data, now} = transaction;
  await commitBookings(
    transaction,
    bookings.map(before => ({before, after: withoutGuest(before, act)})),
    {
      quiet: true,
      cards: [{...card, photoCount: card.photoCount - photos.length}],
    },
  );
  for (const {id} of photos) {
    tx.delete(photosOf(data, card.id).doc(id));
    tx.delete(photoFiles(data).doc(id));
  }
  for (const item of inbox) {
    const removed = {
      ...tombstoneOf(item, now),
      staffId: item.staffId,
      purgeAt: now + INBOX_KEPT_MS,
    };
    tx.set(data.inbox.doc(item.id), removed);
  }
}

/**
 * The card goes last, in the transaction that finds nothing left of her. So an
 * interrupted run leaves a card to delete again, and a new booking is either
 * found or refused.
 */
export const deleteClient: Handler<'client.delete'> = ({id}, call) =>
  inBatches(call, async transaction => {
    const {tx, data, read, now} = transaction;
    const ref = data.clients.doc(id);
    const card = (await read.stored(ref)) ?? refuse('client_not_found');
    if (!isLive<Client>(card)) {
      return card.mergedInto ? refuse('client_merged') : {removed: card};
    }

    const attached = await attachedTo(transaction, id);
    if (attached) {
      await erase(transaction, card, attached, actOf(call.member, now));
      return null;
    }
    const removed = {...tombstoneOf(card, now), staffIds: card.staffIds};
    tx.set(ref, removed);
    return {removed};
  });
