import {
  DEFAULT_SETTINGS,
  FORMAT_VERSION,
  type Salon,
} from '../../../../src/domain/model/salon';
import type {Membership} from '../../../../src/domain/model/staff';
import type {CheckedInput} from '../../../../src/domain/operations';
import {refuse} from '../../../../src/domain/refusal';
import {SALON_TIME_ZONE} from '../../../../src/domain/salonClock';
import {newMember} from '../../../../src/domain/team/members';
import type {Context} from '../../context';
import {refreshClaims} from '../../data/accounts';
import {rootData} from '../../data/collections';
import {
  salonScope,
  type SalonTransaction,
  transact,
} from '../../data/salonScope';
import {claimSlug} from '../../data/slugs';
import type {Handler} from '../../gate/calls';

/** Makes the salon, unless the account has one: either way, its membership. */
async function createOnce(
  transaction: SalonTransaction,
  uid: string,
  {ownerName, ...profile}: CheckedInput<'salon.create'>,
): Promise<Membership> {
  const {context, salonId, tx, data, read, now} = transaction;
  const accountRef = rootData(context.db).accounts.doc(uid);
  const account = await read.get(accountRef, 'unauthenticated');
  if (account.membership) return account.membership;
  await claimSlug(transaction, profile.slug);

  const salon: Salon = {
    ...profile,
    id: salonId,
    formatVersion: FORMAT_VERSION,
    address: '',
    phone: null,
    houseRules: '',
    timezone: SALON_TIME_ZONE,
    currency: 'HUF',
    settings: DEFAULT_SETTINGS,
    setupSteps: [],
    createdAt: now,
    updatedAt: now,
  };
  const ownerRef = data.staff.doc();
  const owner = newMember(
    {id: ownerRef.id, name: ownerName, role: 'owner', contact: account.contact},
    salon,
    now,
  );
  const membership = {salonId, staffId: owner.id};
  tx.create(data.salon, salon);
  tx.create(ownerRef, {...owner, userId: uid});
  tx.set(accountRef, {...account, membership});
  return membership;
}

async function owns(context: Context, membership: Membership, slug: string) {
  const {read} = salonScope(context, membership.salonId);
  const [salon, member] = await Promise.all([
    read.salon(),
    read.member(membership.staffId),
  ]);
  return salon.slug === slug && member.role === 'owner';
}

export const createSalon: Handler<'salon.create'> = async (
  input,
  {context, account},
) => {
  const salonId = rootData(context.db).salons.doc().id;
  const membership = await transact(salonScope(context, salonId), transaction =>
    createOnce(transaction, account.uid, input),
  );
  // A retry finds the salon that its first attempt made.
  if (!(await owns(context, membership, input.slug))) {
    refuse('already_in_salon');
  }
  await refreshClaims(context, account.uid);
  return membership;
};
