import {canBecome} from '../bookings/status';
import type {Booking} from '../model/booking';
import type {Staff} from '../model/staff';
import type {Instant} from '../salonClock';
import {takesBookings} from '../team/members';
import type {DateRange} from '../time';
import {type Clash, clashesOf} from './clashes';
import {visitSpan} from './footprint';
import {memberDay, salonDay, type Schedule} from './hours';
import {overlaps} from './spans';

/** Whose bookings, on which dates. What is left out is not narrowed. */
export type AffectedScope = Partial<DateRange & {staffId: string}>;

/** `staff` includes the removed. */
export type Staffing = {staff: ReadonlyMap<string, Staff>; schedule: Schedule};

export type Cause = Exclude<Clash['reason'], 'overlap'> | 'no_member';
export type Affected = {booking: Booking; cause: Cause};

function causeOf(booking: Booking, {staff, schedule}: Staffing) {
  const member = staff.get(booking.staffId);
  if (!member || !takesBookings(member)) return 'no_member';
  // First, so that it also tells on a booking squeezed in on a day off.
  const {away} = memberDay(member, salonDay(schedule, booking.date));
  if (away.some(span => overlaps(span, visitSpan(booking)))) return 'absence';
  return clashesOf(booking, member, schedule, () => [])
    .map(({reason}) => reason)
    .find(reason => reason !== 'overlap');
}

const isInScope = ({staffId, date}: Booking, scope: AffectedScope) =>
  staffId === (scope.staffId ?? staffId) &&
  date >= (scope.from ?? date) &&
  date <= (scope.to ?? date);

const isStillToCome = ({status, end}: Booking, now: Instant) =>
  canBecome(status, 'cancelled') && Date.parse(end) > now;

/** The bookings still to come that their member will not be there for. */
export const affectedBookings = (
  bookings: readonly Booking[],
  staffing: Staffing,
  scope: AffectedScope,
  now: Instant,
): Affected[] =>
  bookings
    .filter(booking => isInScope(booking, scope) && isStillToCome(booking, now))
    .flatMap(booking => {
      const cause = causeOf(booking, staffing);
      return cause ? [{booking, cause}] : [];
    });

/** False for one that was squeezed in on purpose, and is no worse off. */
export const isNewlyAffected = ({booking, cause}: Affected, before: Staffing) =>
  causeOf(booking, before) !== cause;
