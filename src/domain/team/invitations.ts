import {type Contact, isEmail} from '../contacts';
import type {Staff} from '../model/staff';
import {refuse} from '../refusal';
import type {Instant} from '../salonClock';
import {DAY_MS} from '../time';
import {changedAccess, demandGrantable, NO_ACCESS} from './access';

export const INVITATION_LIFETIME_MS = 7 * DAY_MS;

export type LogInState = 'joined' | 'invited' | 'expired' | 'none';

export function logInState(member: Staff, now: Instant): LogInState {
  if (member.userId) return 'joined';
  if (member.invitationExpiresAt === null) return 'none';
  return member.invitationExpiresAt > now ? 'invited' : 'expired';
}

/** Where her invitation went: while she has one, it is her only contact. */
export const invitedContact = (member: Staff): Contact | null =>
  member.invitationExpiresAt === null ? null : (member.email ?? member.phone);

/** Refuses a contact that a colleague has, and says so under `field`. */
export function demandOwnContact(
  member: Staff,
  team: readonly Staff[],
  contact: Contact,
  field = isEmail(contact) ? 'email' : 'phone',
) {
  const isTaken = team.some(
    ({id, email, phone}) =>
      id !== member.id && [email, phone].includes(contact),
  );
  if (isTaken) refuse('already_invited', {field});
}

/** The role and flags that whoever takes up the invitation will have. */
export function invitedAccess(
  actor: Staff,
  member: Staff,
  {role, contact}: Pick<Staff, 'role'> & {contact: Contact},
) {
  if (member.userId) refuse('already_joined');
  const access = changedAccess(actor, member, {role});
  // A new contact is a new person, who is handed every flag on the record.
  if (contact !== invitedContact(member)) {
    demandGrantable(actor, NO_ACCESS, access);
  }
  return access;
}
