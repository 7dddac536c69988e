import {sortBy} from 'es-toolkit';

import type {Booking} from '../model/booking';
import type {Staff} from '../model/staff';
import type {LocalTime} from '../salonClock';
import {addDays, toMinute} from '../time';
import type {Affected} from './affected';
import {clashesOf} from './clashes';
import {footprintOf} from './footprint';
import type {Schedule} from './hours';
import {type Hold, holdOf, type Occupancy} from './occupancy';
import {nearestFreeTime} from './slots';
import {totalMinutes} from './spans';

const DAYS_SEARCHED = 60;

type Diary = {
  /** The members whose bookings `occupancy` knows. */
  columns: readonly Staff[];
  schedule: Schedule;
  occupancy: Occupancy;
  now: LocalTime;
};

type NewTime = Pick<Booking, 'date' | 'time'>;

export type Remedy = Affected & {
  /** All who could take it as the diary stands. */
  freeColleagues: Staff[];
  colleague: Staff | undefined;
  newTime: NewTime | undefined;
};

/** A request that was never accepted is declined, not cancelled. */
export const calledOffStatus = ({status}: Booking) =>
  status === 'pending' ? 'declined' : 'cancelled';

/** The least booked first. One who has not accepted yet is not counted on. */
function colleaguesFor(
  booking: Booking,
  {columns, schedule, occupancy}: Diary,
) {
  const free = columns.filter(
    member =>
      member.status === 'active' &&
      booking.services.every(line =>
        member.serviceIds.includes(line.serviceId),
      ) &&
      clashesOf(booking, member, schedule, occupancy).length === 0,
  );
  return sortBy(free, [({id}) => totalMinutes(occupancy(id, booking.date))]);
}

/** On its member's first day with room, as near the guest's hour as can be. */
function newTimeFor(booking: Booking, diary: Diary): NewTime | undefined {
  const {columns, schedule, occupancy, now} = diary;
  const member = columns.find(({id}) => id === booking.staffId);
  if (!member) return undefined;
  const candidates = [{member, visit: footprintOf(booking.services)}];

  for (let days = 0; days < DAYS_SEARCHED; days++) {
    const date = addDays(booking.date, days);
    // Today she could not be told in time to come earlier.
    const notBefore = Math.max(now.minute, toMinute(booking.time));
    const earliest = {date, minute: date === now.date ? notBefore : 0};
    const window = {earliest, lastDate: date};
    const search = {candidates, schedule, occupancy, window};
    const time = nearestFreeTime(search, booking.time);
    if (time) return {date, time};
  }
  return undefined;
}

/** The diary as it would be with `pencilled` in it, as that list grows. */
const withPencilled = (diary: Diary, pencilled: readonly Hold[]): Diary => ({
  ...diary,
  occupancy: (staffId, date) => [
    ...diary.occupancy(staffId, date),
    ...pencilled
      .filter(hold => hold.date === date && hold.staffId === staffId)
      .flatMap(({id, busy}) => busy.map(span => ({...span, bookingId: id}))),
  ],
});

/**
 * For each booking a colleague and a new time. No two of the colleagues
 * clash, nor any two of the times, so either can be taken for all at once.
 */
export function remediesFor(
  affected: readonly Affected[],
  diary: Diary,
): Remedy[] {
  const handedOver: Hold[] = [];
  const moved: Hold[] = [];
  return affected.map(({booking, cause}) => {
    const freeColleagues = colleaguesFor(booking, diary);
    const [colleague] = colleaguesFor(
      booking,
      withPencilled({...diary, columns: freeColleagues}, handedOver),
    );
    const newTime = newTimeFor(booking, withPencilled(diary, moved));
    if (colleague) handedOver.push(holdOf({...booking, staffId: colleague.id}));
    if (newTime) moved.push(holdOf({...booking, ...newTime}));
    return {booking, cause, freeColleagues, colleague, newTime};
  });
}
