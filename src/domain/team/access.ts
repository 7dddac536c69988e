import {mapValues} from 'es-toolkit';

import {
  type Permissions,
  permissions,
  type Role,
  type Staff,
} from '../model/staff';
import {can, startingPermissions} from '../permissions';
import {refuse} from '../refusal';

export type Access = Pick<Staff, 'role' | 'permissions'>;
export type Flag = keyof Permissions;

type Member = Access & Pick<Staff, 'id'>;

export const FLAGS = permissions.keyof().options;

export const NO_ACCESS: Access = {
  role: 'staff',
  permissions: startingPermissions('staff'),
};

/** Nobody but the owner edits the owner. */
export const canEditMember = (actor: Member, member: Member) =>
  can(actor, member.role === 'owner' ? 'ownSalon' : 'manageTeam');

/** Managers run everyone's day, so they can also report the owner sick. */
export const canManageAbsences = (actor: Member, staffId: string) =>
  actor.id === staffId || can(actor, 'manageTeam');

/** The owner can always take back a flag that she has switched off. */
export const canGrant = (actor: Member, flag: Flag) =>
  can(actor, 'ownSalon') || can(actor, flag);

/** Refuses if `after` has a new flag that is not the actor's to give. */
export function demandGrantable(actor: Member, before: Access, after: Access) {
  const granted = FLAGS.filter(
    flag => after.permissions[flag] && !before.permissions[flag],
  );
  if (!granted.every(flag => canGrant(actor, flag))) refuse('cannot_grant');
}

/** A new role brings its usual flags, as far as the actor may give them. */
function inRole(actor: Member, before: Access, role: Role): Permissions {
  if (role === before.role) return before.permissions;
  if (role === 'owner' || before.role === 'owner') refuse('one_owner');
  return mapValues(
    startingPermissions(role),
    (usual, flag) =>
      usual && (before.permissions[flag] || canGrant(actor, flag)),
  );
}

export function changedAccess(
  actor: Member,
  before: Access,
  change: {role?: Role; permissions?: Partial<Permissions>},
): Access {
  const role = change.role ?? before.role;
  const after = {
    role,
    permissions: {...inRole(actor, before, role), ...change.permissions},
  };
  demandGrantable(actor, before, after);
  return after;
}
