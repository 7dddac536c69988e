import {sumBy} from 'es-toolkit';

import {type DateRange, datesIn, type LocalDate} from '../time';
import {
  type MemberDay,
  memberDay,
  type Rota,
  salonDay,
  type Schedule,
} from './hours';
import type {Occupancy} from './occupancy';
import {totalMinutes} from './spans';

export type RotaDay = MemberDay & {
  date: LocalDate;
  /** Whether her hours were changed for this one day. */
  isChanged: boolean;
  workedMin: number;
  bookedMin: number;
};

export function rotaWeek(
  member: Rota,
  week: DateRange,
  schedule: Schedule,
  occupancy: Occupancy,
) {
  const days = datesIn(week).map((date): RotaDay => {
    const day = memberDay(member, salonDay(schedule, date));
    return {
      ...day,
      date,
      isChanged: member.dayChanges.some(change => change.date === date),
      workedMin: totalMinutes(day.working),
      bookedMin: totalMinutes(occupancy(member.id, date)),
    };
  });
  return {
    days,
    workedMin: sumBy(days, day => day.workedMin),
    bookedMin: sumBy(days, day => day.bookedMin),
  };
}
