import {sortBy} from 'es-toolkit';

import {formatSpan, formatWeekday} from '../format';
import type {OpeningHours} from '../model/salon';
import type {Staff, WorkingHours} from '../model/staff';
import {WEEKDAYS} from '../time';

export const fromMonday = <Day extends {weekday: number}>(
  days: readonly Day[],
) => sortBy(days, [({weekday}) => WEEKDAYS.indexOf(weekday)]);

export const haveSameTimes = (a: OpeningHours, b: OpeningHours) =>
  a.from === b.from && a.to === b.to;

/** H–P 9:00–18:00, Szo 8:00–13:00. Empty for a week with no open day. */
export function formatOpeningWeek(hours: readonly OpeningHours[]) {
  const runs: {first: OpeningHours; last: OpeningHours}[] = [];
  for (const day of fromMonday(hours)) {
    const run = runs.at(-1);
    if (run?.last.isOpen === day.isOpen && haveSameTimes(run.last, day)) {
      run.last = day;
    } else {
      runs.push({first: day, last: day});
    }
  }
  return runs
    .filter(({first}) => first.isOpen)
    .map(({first, last}) => {
      const ends = first === last ? [first] : [first, last];
      const days = ends.map(day => formatWeekday(day.weekday, 'weekdayShort'));
      return `${days.join('–')} ${formatSpan(first)}`;
    })
    .join(', ');
}

/** The member's weeks, with the days that follow the salon brought in step. */
export function rotaFollowing(
  {hours, weekB}: Pick<Staff, 'hours' | 'weekB'>,
  opening: readonly OpeningHours[],
) {
  const inStep = (day: WorkingHours): WorkingHours => {
    const open = opening.find(({weekday}) => weekday === day.weekday);
    return day.followsSalon && open
      ? {...day, isWorking: open.isOpen, from: open.from, to: open.to}
      : day;
  };
  return {
    hours: hours.map(inStep),
    weekB: weekB && {...weekB, hours: weekB.hours.map(inStep)},
  };
}
