import {MAX_PHOTOS_PER_CARD} from '../../../../src/domain/clients/photoLimits';
import {revised} from '../../../../src/domain/model/record';
import {refuse} from '../../../../src/domain/refusal';
import {HOUR_MS} from '../../../../src/domain/time';
import {throttle} from '../../data/limits';
import {transact} from '../../data/salonScope';
import type {Handler} from '../../gate/calls';
import {checkTreatment, openPhoto} from './access';
import {develop} from './develop';

const UPLOADS_PER_MEMBER = {max: 200, windowMs: HOUR_MS};

export const addPhoto: Handler<'photo.add'> = async (input, call) => {
  const {context, salonId, member} = call;
  const {id, clientId, bookingId = null, caption = ''} = input;
  // Decoding is costly, so neither a stranger to the card nor a retry gets there.
  const earlier = await openPhoto(member, call, input);
  if (earlier.photo) return {photo: earlier.photo};
  await throttle(context, {
    ...UPLOADS_PER_MEMBER,
    key: ['photo', salonId, member.id],
  });
  const {large, thumbnail} = await develop(Buffer.from(input.base64, 'base64'));

  return transact(call, async transaction => {
    const {tx, data, read, now} = transaction;
    const {
      card,
      photo: stored,
      ref,
      fileRef,
    } = await openPhoto(member, transaction, input);
    if (stored) return {photo: stored};
    if (card.photoCount >= MAX_PHOTOS_PER_CARD) refuse('too_many_photos');
    if (await read.find(fileRef)) refuse('invalid_id', {field: 'id'});
    await checkTreatment(member, transaction, input);

    const photo = {
      id,
      clientId,
      bookingId,
      caption,
      thumbnail: thumbnail.toString('base64'),
      takenAt: now,
    };
    const photoCount = card.photoCount + 1;
    tx.create(ref, photo);
    tx.create(fileRef, {jpeg: large});
    tx.set(data.clients.doc(clientId), revised(card, {photoCount}, now));
    return {photo};
  });
};
