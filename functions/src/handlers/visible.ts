import type {Staff} from '../../../src/domain/model/staff';
import {
  canSeeClient,
  canSeeColumn,
  demand,
} from '../../../src/domain/permissions';
import type {SalonScope} from '../data/salonScope';

export async function visibleClient(
  member: Staff,
  {read}: SalonScope,
  id: string,
) {
  const client = await read.client(id);
  demand(canSeeClient(member, client));
  return client;
}

export async function visibleBooking(
  member: Staff,
  {read}: SalonScope,
  id: string,
) {
  const booking = await read.booking(id);
  demand(canSeeColumn(member, booking.staffId));
  return booking;
}
