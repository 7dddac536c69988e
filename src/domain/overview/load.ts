import {sumBy} from 'es-toolkit';
import type {Staff} from '../model/staff';
import {toLocal} from '../salonClock';
import {memberDay, type SalonDay} from '../schedule/hours';
import type {Occupancy} from '../schedule/occupancy';
import {subtract, totalMinutes} from '../schedule/spans';

/** How full a diary is. */
export type Load = {bookedMin: number; workingMin: number};

export const totalLoad = (loads: readonly Load[]): Load => ({
  bookedMin: sumBy(loads, load => load.bookedMin),
  workingMin: sumBy(loads, load => load.workingMin),
});

/** A minute booked twice counts once, and overtime not at all. */
export function loadOf(
  member: Staff,
  days: readonly SalonDay[],
  occupancy: Occupancy,
): Load {
  const joined = toLocal(member.createdAt).date;
  return totalLoad(
    days.flatMap(day => {
      const taken = occupancy(member.id, day.date);
      // Empty days from before she had a diary here were not idle.
      if (day.date < joined && taken.length === 0) return [];
      const {working} = memberDay(member, day);
      const workingMin = totalMinutes(working);
      const freeMin = totalMinutes(subtract(working, taken));
      return {bookedMin: workingMin - freeMin, workingMin};
    }),
  );
}
