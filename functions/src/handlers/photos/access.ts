import type {ClientPhoto} from '../../../../src/domain/model/client';
import type {Staff} from '../../../../src/domain/model/staff';
import {refuse} from '../../../../src/domain/refusal';
import {photoFiles, photosOf} from '../../data/photos';
import type {SalonScope} from '../../data/salonScope';
import {visibleBooking, visibleClient} from '../visible';

/** A photo's card and documents, for a member who may see that card. */
export async function openPhoto(
  member: Staff,
  scope: SalonScope,
  {clientId, id}: Pick<ClientPhoto, 'clientId' | 'id'>,
) {
  const ref = photosOf(scope.data, clientId).doc(id);
  const [card, photo] = await Promise.all([
    visibleClient(member, scope, clientId),
    scope.read.find(ref),
  ]);
  return {card, photo, ref, fileRef: photoFiles(scope.data).doc(id)};
}

/** A photo goes only with a treatment of its own guest that the member sees. */
export async function checkTreatment(
  member: Staff,
  scope: SalonScope,
  {clientId, bookingId}: {clientId: string; bookingId?: string | null},
) {
  if (!bookingId) return;
  const booking = await visibleBooking(member, scope, bookingId);
  if (booking.clientId !== clientId) refuse('booking_not_found');
}
