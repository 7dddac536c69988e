import {minBy, range} from 'es-toolkit';
import {type Contact, contactFields} from '../contacts';
import type {OpeningHours, Salon} from '../model/salon';
import type {Staff, WorkingHours} from '../model/staff';
import {startingPermissions} from '../permissions';
import type {Instant} from '../salonClock';
import type {Rota} from '../schedule/hours';

export const MEMBER_COLORS = range(8);

/** Staff can fill a colleague's column before she has accepted. */
export const takesBookings = (member: Staff) =>
  member.hasColumn && member.status !== 'removed';

/** For one who takes no bookings, every day is a day off. */
export const bookableRota = (member: Staff): Rota =>
  takesBookings(member)
    ? member
    : {id: member.id, hours: [], weekB: null, dayChanges: []};

export const hoursFollowing = (
  opening: readonly OpeningHours[],
): WorkingHours[] =>
  opening.map(({weekday, isOpen, from, to}) => ({
    weekday,
    isWorking: isOpen,
    from,
    to,
    followsSalon: true,
    breaks: [],
  }));

export const leastUsedColor = (team: readonly Pick<Staff, 'color'>[]) =>
  minBy(
    MEMBER_COLORS,
    color => team.filter(member => member.color === color).length,
  ) ?? 0;

type Newcomer = Pick<Staff, 'id' | 'name' | 'role'> & {
  contact?: Contact | null;
};

/** A member with no log-in yet, who works the salon's hours. */
export const newMember = (
  {id, name, role, contact}: Newcomer,
  salon: Pick<Salon, 'id' | 'hours'>,
  now: Instant,
): Staff => ({
  id,
  salonId: salon.id,
  userId: null,
  name,
  ...contactFields(contact),
  role,
  status: 'active',
  invitationExpiresAt: null,
  permissions: startingPermissions(role),
  color: 0,
  hasColumn: true,
  serviceIds: [],
  ownTerms: [],
  hours: hoursFollowing(salon.hours),
  weekB: null,
  dayChanges: [],
  viewVersion: 0,
  createdAt: now,
  updatedAt: now,
});

/** The first of the wished-for members who is among `columns`, or anyone there. */
export const preferredMember = (
  columns: readonly Staff[],
  ...wishedIds: (string | undefined)[]
) =>
  wishedIds.flatMap(wished => columns.filter(({id}) => id === wished))[0] ??
  columns[0];
