import {revised} from '../../../../src/domain/model/record';
import type {photoOperations} from '../../../../src/domain/operations/photos';
import {refuse} from '../../../../src/domain/refusal';
import {transact} from '../../data/salonScope';
import type {Handlers} from '../../gate/calls';
import {checkTreatment, openPhoto} from './access';
import {addPhoto} from './add';

export const photoHandlers: Handlers<typeof photoOperations> = {
  'photo.add': addPhoto,

  async 'photo.get'(input, call) {
    const {photo, fileRef} = await openPhoto(call.member, call, input);
    if (!photo) refuse('photo_not_found');
    const {jpeg} = await call.read.get(fileRef, 'photo_not_found');
    return {base64: jpeg.toString('base64')};
  },

  'photo.update': ({seen, ...wanted}, call) =>
    transact(call, async transaction => {
      const {photo: before, ref} = await openPhoto(
        call.member,
        transaction,
        wanted,
      );
      if (!before) refuse('photo_not_found');
      const isExpected = [seen, wanted].some(
        ({caption, bookingId}) =>
          caption === before.caption && bookingId === before.bookingId,
      );
      if (!isExpected) refuse('photo_changed');
      if (wanted.bookingId !== before.bookingId) {
        await checkTreatment(call.member, transaction, wanted);
      }
      const photo = {...before, ...wanted};
      transaction.tx.set(ref, photo);
      return {photo};
    }),

  'photo.delete': (input, call) =>
    transact(call, async transaction => {
      const {tx, data, now} = transaction;
      const {card, photo, ref, fileRef} = await openPhoto(
        call.member,
        transaction,
        input,
      );
      if (!photo) return;
      const photoCount = card.photoCount - 1;
      tx.delete(ref);
      tx.delete(fileRef);
      tx.set(data.clients.doc(card.id), revised(card, {photoCount}, now));
    }),
};
