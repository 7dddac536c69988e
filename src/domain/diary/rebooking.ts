import {median, minBy, range, uniq, windowed} from 'es-toolkit';
import type {Booking} from '../model/booking';
import {clashesOf} from '../schedule/clashes';
import {footprintOf} from '../schedule/footprint';
import type {Rota, Schedule} from '../schedule/hours';
import type {Occupancy} from '../schedule/occupancy';
import {freeStarts, SLOT_STEP_MIN} from '../schedule/slots';
import {
  addDays,
  type DateRange,
  dayNumber,
  daysBetween,
  type LocalDate,
  toClockTime,
  toMinute,
} from '../time';

const FEWEST_WEEKS = 2;
const MOST_WEEKS = 8;
const VISITS_FOR_A_HABIT = 4;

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
  const starts = freeStarts({
    ...diary,
    candidates: [{member, visit: footprintOf(services)}],
    window: {earliest: {date, minute: 0}, lastDate: date},
  });
  const nearest = minBy(starts.get(date) ?? [], start =>
    Math.abs(start - toMinute(time)),
  );
  return nearest === undefined ? null : toClockTime(nearest);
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

/** How many weeks she has lately left between visits, if she has come twice. */
export function usualWeeks(visitDates: readonly LocalDate[]) {
  const days = uniq(visitDates).slice(-VISITS_FOR_A_HABIT).map(dayNumber);
  const gaps = windowed(days, 2).map(
    pair => Math.max(...pair) - Math.min(...pair),
  );
  return gaps.length > 0 ? Math.round(median(gaps) / 7) : null;
}
