import {sumBy} from 'es-toolkit';
import type {Staff} from '../model/staff';
import {toLocal} from '../salonClock';
import {memberDay, type SalonDay, WHOLE_DAY} from '../schedule/hours';
import type {Occupancy} from '../schedule/occupancy';
import {type Span, subtract, totalMinutes} from '../schedule/spans';
import type {LocalDate} from '../time';

/** How full a diary is. */
export type Load = {bookedMin: number; workingMin: number};

export const totalLoad = (loads: readonly Load[]): Load => ({
  bookedMin: sumBy(loads, load => load.bookedMin),
  workingMin: sumBy(loads, load => load.workingMin),
});

const takenWithin = (spans: Span[], taken: readonly Span[]) =>
  totalMinutes(spans) - totalMinutes(subtract(spans, taken));

/**
 * A minute booked twice counts once, and overtime not at all. Past days may
 * have had another rota than today's, so there only its length is gone by.
 */
export function loadOf(
  member: Staff,
  days: readonly SalonDay[],
  occupancy: Occupancy,
  today: LocalDate,
): Load {
  const joined = toLocal(member.createdAt).date;
  return totalLoad(
    days.flatMap(day => {
      const taken = occupancy(member.id, day.date);
      // Empty days from before she had a diary here were not idle.
      if (day.date < joined && taken.length === 0) return [];
      const {working} = memberDay(member, day);
      const workingMin = totalMinutes(working);
      const booked = takenWithin(
        day.date < today ? [WHOLE_DAY] : working,
        taken,
      );
      return {bookedMin: Math.min(booked, workingMin), workingMin};
    }),
  );
}
