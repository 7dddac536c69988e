import {revised} from '../../../src/domain/model/record';
import type {Staff} from '../../../src/domain/model/staff';
import {refuse} from '../../../src/domain/refusal';
import {removed} from '../../../src/domain/team/changes';
import {refreshClaims} from './accounts';
import {rootData} from './collections';
import {mirrorInvitation} from './invitations';
import {type SalonScope, type SalonTransaction, transact} from './salonScope';

export type MemberChange = (
  member: Staff,
  transaction: SalonTransaction,
) => Staff | Promise<Staff>;

export function demandInTeam({status}: Staff) {
  if (status === 'removed') refuse('staff_not_found');
}

/** Writes a member, with what follows for her invitation and her account. */
export function saveMember(
  transaction: SalonTransaction,
  before: Staff,
  after: Staff,
): Staff {
  const {context, tx, data, now} = transaction;
  const member = revised(before, after, now);
  tx.set(data.staff.doc(member.id), member);
  if (before.invitationExpiresAt ?? member.invitationExpiresAt) {
    mirrorInvitation(transaction, member);
  }
  if (before.userId && !member.userId) {
    const account = rootData(context.db).accounts.doc(before.userId);
    tx.update(account, {membership: null});
  }
  return member;
}

export async function changeMember(
  scope: SalonScope,
  staffId: string,
  change: MemberChange,
): Promise<Staff> {
  const {before, after} = await transact(scope, async transaction => {
    const before = await transaction.read.member(staffId);
    const changed = await change(before, transaction);
    return {before, after: saveMember(transaction, before, changed)};
  });
  const claimsDiffer =
    before.role !== after.role || before.userId !== after.userId;
  if (before.userId && claimsDiffer) {
    await refreshClaims(scope.context, before.userId);
  }
  return after;
}

/** Also ends her membership or her invitation. Her bookings stay. */
export const removeMember = (scope: SalonScope, staffId: string) =>
  changeMember(scope, staffId, removed);
