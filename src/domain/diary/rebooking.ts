import {range} from 'es-toolkit';
import type {Booking} from '../model/booking';
import {clashesOf} from '../schedule/clashes';
import {footprintOf} from '../schedule/footprint';
import type {Rota, Schedule} from '../schedule/hours';
import type {Occupancy} from '../schedule/occupancy';
import {nearestFreeTime, SLOT_STEP_MIN} from '../schedule/slots';
import {
  addDays,
  type DateRange,
  daysBetween,
  type LocalDate,
  toClockTime,
  toMinute,
} from '../time';

const FEWEST_WEEKS = 2;
const MOST_WEEKS = 8;

type Visit = Pick<Booking, 'date' | 'time' | 'source' | 'services'>;
type Diary = {member: Rota; schedule: Schedule; occupancy: Occupancy};

/** Weeks count from the visit, or from its weekday nearest to today if it is past. */
function weeksAfter(date: LocalDate, weeks: number, today: LocalDate) {
  const weeksGone = Math.max(0, Math.round(daysBetween(date, today) / 7));
  return addDays(date, (weeksGone + weeks) * 7);
}

export const rebookingRange = (
  date: LocalDate,
  today: LocalDate,
): DateRange => ({
  from: weeksAfter(date, FEWEST_WEEKS, today),
  to: weeksAfter(date, MOST_WEEKS, today),
});

/** A walk-in came at any minute, and comes back on a quarter. */
function timeAgain({time, source}: Visit) {
  const minute = toMinute(time);
  return source === 'walkin'
    ? toClockTime(minute - (minute % SLOT_STEP_MIN))
    : time;
}

function nearestFree(
  {date, time, services}: Omit<Visit, 'source'>,
  {member, ...diary}: Diary,
) {
  const search = {
    ...diary,
    candidates: [{member, visit: footprintOf(services)}],
    window: {earliest: {date, minute: 0}, lastDate: date},
  };
  return nearestFreeTime(search, time);
}

/** The same weekday and time in each week, with a way round what clashes. */
export function rebookingOptions(visit: Visit, diary: Diary, today: LocalDate) {
  const time = timeAgain(visit);
  return range(FEWEST_WEEKS, MOST_WEEKS + 1).map(weeks => {
    const date = weeksAfter(visit.date, weeks, today);
    const again = {date, time, services: visit.services};
    const clashes = clashesOf(
      again,
      diary.member,
      diary.schedule,
      diary.occupancy,
    );
    const otherTime = clashes.length > 0 ? nearestFree(again, diary) : null;
    return {weeks, date, time, clashes, otherTime};
  });
}

export type RebookingOption = ReturnType<typeof rebookingOptions>[number];
