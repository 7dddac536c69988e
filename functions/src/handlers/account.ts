import {withTimeout} from 'es-toolkit';

import type {Membership} from '../../../src/domain/model/staff';
import type {CheckedInput} from '../../../src/domain/operations';
import {
  type accountOperations,
  salonDeletion,
} from '../../../src/domain/operations/account';
import type {Context} from '../context';
import {deleteAccount, refreshClaims} from '../data/accounts';
import {closeSalon, erase} from '../data/erasure';
import {removeMember} from '../data/members';
import {salonScope, transact} from '../data/salonScope';
import type {Handlers} from '../gate/calls';
import {checked} from '../gate/input';
import {logFault} from '../logFault';

/** Enough for a small salon. The scheduled job finishes a large one. */
const ERASING_MS = 20_000;

/** A member leaves. An owner closes her salon, which is then to be erased. */
async function endMembership(
  context: Context,
  {salonId, staffId}: Membership,
  deletion: CheckedInput<'account.delete'>,
) {
  const scope = salonScope(context, salonId);
  const {role} = await scope.read.member(staffId);
  if (role !== 'owner') {
    await removeMember(scope, staffId);
    return null;
  }
  return transact(scope, async transaction => {
    const {name} = await transaction.read.salon();
    checked(salonDeletion(name), deletion);
    return closeSalon(transaction);
  });
}

export const accountHandlers: Handlers<typeof accountOperations> = {
  async 'account.leave'({salonId}, {context, account: {uid, membership}}) {
    await (membership?.salonId === salonId
      ? removeMember(salonScope(context, salonId), membership.staffId)
      : refreshClaims(context, uid));
  },

  async 'account.delete'(input, {context, account: {uid, membership}}) {
    const erasure =
      membership && (await endMembership(context, membership, input));
    await deleteAccount(context, uid);
    if (!erasure) return;
    await withTimeout(() => erase(context, erasure), ERASING_MS).catch(
      logFault,
    );
  },
};
