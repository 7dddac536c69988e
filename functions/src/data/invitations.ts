import {maxBy} from 'es-toolkit';

import {revised} from '../../../src/domain/model/record';
import type {Staff} from '../../../src/domain/model/staff';
import type {InvitationOutcome} from '../../../src/domain/operations/auth';
import {invitedContact} from '../../../src/domain/team/invitations';
import {DAY_MS} from '../../../src/domain/time';
import type {Context} from '../context';
import {postToInbox} from '../messaging/queueing/inbox';
import {translate} from '../translate';
import {rootData} from './collections';
import type {Account} from './documents';
import {
  type SalonScope,
  salonScope,
  type SalonTransaction,
  transact,
} from './salonScope';

/** An expired invitation stays this long, so that sign-in can say so. */
const REMEMBERED_MS = 60 * DAY_MS;

const t = translate('inbox');

const invitationRef = ({context, salonId}: SalonScope, staffId: string) =>
  rootData(context.db).invitations.doc(`${salonId}_${staffId}`);

/** Keeps what sign-in looks up in step with the member's record. */
export function mirrorInvitation(transaction: SalonTransaction, member: Staff) {
  const {tx, salonId} = transaction;
  const ref = invitationRef(transaction, member.id);
  const contact = invitedContact(member);
  const expiresAt = member.invitationExpiresAt;
  if (contact && expiresAt) {
    const purgeAt = expiresAt + REMEMBERED_MS;
    tx.set(ref, {salonId, staffId: member.id, contact, expiresAt, purgeAt});
  } else {
    tx.delete(ref);
  }
}

async function join(
  transaction: SalonTransaction,
  {uid, contact}: Account,
  staffId: string,
): Promise<InvitationOutcome | null> {
  const {context, salonId, tx, data, read, now} = transaction;
  const accountRef = rootData(context.db).accounts.doc(uid);
  const invitation = await read.find(invitationRef(transaction, staffId));
  if (invitation?.contact !== contact) return null;

  const [{name: salonName}, account, member, team] = await Promise.all([
    read.salon(),
    read.find(accountRef),
    read.member(staffId),
    read.team(),
  ]);
  const expired = invitation.expiresAt <= now;
  if (account?.membership) {
    return expired ? null : {outcome: 'other_salon', salonName};
  }
  if (expired) return {outcome: 'expired', salonName};

  tx.delete(invitationRef(transaction, staffId));
  tx.set(accountRef, {uid, contact, membership: {salonId, staffId}});
  tx.set(
    data.staff.doc(staffId),
    revised(
      member,
      {status: 'active', userId: uid, invitationExpiresAt: null},
      now,
    ),
  );
  postToInbox(
    transaction,
    team.filter(({role}) => role === 'owner'),
    {
      kind: 'member_joined',
      title: t('titles.member_joined'),
      body: t('memberJoined', {name: member.name}),
    },
  );
  return {outcome: 'joined', salonName};
}

/** Joins the salon that invited this account's contact last, if any did. */
export async function acceptInvitation(context: Context, account: Account) {
  const {docs} = await rootData(context.db)
    .invitations.where('contact', '==', account.contact)
    .get();
  const latest = maxBy(docs, doc => doc.data().expiresAt)?.data();
  if (!latest) return null;
  return transact(salonScope(context, latest.salonId), transaction =>
    join(transaction, account, latest.staffId),
  );
}
