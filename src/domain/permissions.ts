import type {Client} from './model/client';
import type {Permissions, Role, Staff} from './model/staff';
import type {SyncedName} from './model/synced';
import {refuse} from './refusal';

type Member = Pick<Staff, 'id' | 'role' | 'permissions'>;

/** Who may do what. The server's gate and the app's screens both ask here. */
const ABILITIES = {
  work: () => true,
  seeAllBookings: ({permissions}) => permissions.seeAllBookings,
  manageClients: ({permissions}) => permissions.manageClients,
  viewRevenue: ({permissions}) => permissions.viewRevenue,
  manageSettings: ({permissions}) => permissions.manageSettings,
  manageTeam: ({role}) => role !== 'staff',
  recordExceptionDays: ({role}) => role !== 'staff',
  ownSalon: ({role}) => role === 'owner',
} satisfies Record<string, (member: Member) => boolean>;

export type Ability = keyof typeof ABILITIES;

export const can = (member: Member, ability: Ability): boolean =>
  ABILITIES[ability](member);

export const canSeeColumn = (member: Member, staffId: string) =>
  member.id === staffId || can(member, 'seeAllBookings');

export const canSeeClient = (
  member: Member,
  client: Pick<Client, 'staffIds'>,
) => can(member, 'manageClients') || client.staffIds.includes(member.id);

const SEES_ALL_WITH: Partial<Record<SyncedName, Ability>> = {
  absenceReasons: 'manageTeam',
  bookings: 'seeAllBookings',
  clients: 'manageClients',
};

/** Whether she lacks what it takes to read her colleagues' part of it. */
export const seesOwnPartOf = (member: Member, name: SyncedName) =>
  !can(member, SEES_ALL_WITH[name] ?? 'work');

export function demand(allowed: boolean): asserts allowed {
  if (!allowed) refuse('forbidden');
}

export function startingPermissions(role: Role): Permissions {
  const leads = role !== 'staff';
  return {
    seeAllBookings: leads,
    manageClients: leads,
    viewRevenue: leads,
    manageSettings: leads,
  };
}
