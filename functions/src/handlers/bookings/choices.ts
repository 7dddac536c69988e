import type {BookingLine} from '../../../../src/domain/model/booking';
import type {Staff} from '../../../../src/domain/model/staff';
import {canSeeColumn, demand} from '../../../../src/domain/permissions';
import {refuse} from '../../../../src/domain/refusal';
import {takesBookings} from '../../../../src/domain/team/members';
import type {SalonScope} from '../../data/salonScope';

/** Reads what a member puts on a booking, and refuses what she may not. */
export const choicesOf = (caller: Staff, {read}: SalonScope) => ({
  async column(staffId: string) {
    demand(canSeeColumn(caller, staffId));
    const member = await read.member(staffId);
    return takesBookings(member) ? member : refuse('staff_not_found');
  },

  /** An archived service stays on a booking that already has it. */
  async services(ids: readonly string[], agreed: readonly BookingLine[] = []) {
    const services = await read.services(ids);
    const isGone = services.some(
      ({id, archived}) =>
        archived && !agreed.some(line => line.serviceId === id),
    );
    return isGone ? refuse('service_not_found') : services;
  },
});
