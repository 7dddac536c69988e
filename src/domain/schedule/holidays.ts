import {sortBy} from 'es-toolkit';

import {addDays, addMonths, type LocalDate} from '../time';
import {memberDay, type Rota, salonDay, type Schedule} from './hours';

/** Gauss's rule, with the constants that hold until 2099. */
function easterSunday(year: number): LocalDate {
  const moon = (19 * (year % 19) + 24) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) + 6 * moon + 5) % 7;
  const isWeekLate = moon >= 28 && toSunday === 6;
  return addDays(`${year}-03-22`, moon + toSunday - (isWeekLate ? 7 : 0));
}

/** Hungary's public holidays, and Christmas Eve, when most salons close too. */
export function holidaysOf(year: number) {
  const easter = easterSunday(year);
  return [
    {name: 'newYear', date: `${year}-01-01`},
    {name: 'march15', date: `${year}-03-15`},
    {name: 'goodFriday', date: addDays(easter, -2)},
    {name: 'easterSunday', date: easter},
    {name: 'easterMonday', date: addDays(easter, 1)},
    {name: 'labourDay', date: `${year}-05-01`},
    {name: 'whitSunday', date: addDays(easter, 49)},
    {name: 'whitMonday', date: addDays(easter, 50)},
    {name: 'august20', date: `${year}-08-20`},
    {name: 'october23', date: `${year}-10-23`},
    {name: 'allSaints', date: `${year}-11-01`},
    {name: 'christmasEve', date: `${year}-12-24`},
    {name: 'christmas', date: `${year}-12-25`},
    {name: 'christmas', date: `${year}-12-26`},
  ] as const;
}

export type Holiday = ReturnType<typeof holidaysOf>[number];

/** The next year's holidays on which, as things stand, someone would work. */
export function proposedHolidays(
  today: LocalDate,
  schedule: Schedule,
  team: readonly Rota[],
): Holiday[] {
  const year = Number(today.slice(0, 4));
  const coming = [...holidaysOf(year), ...holidaysOf(year + 1)].filter(
    ({date}) => date >= today && date < addMonths(today, 12),
  );
  return sortBy(coming, ['date']).filter(({date}) => {
    const day = salonDay(schedule, date);
    if (day.exception) return false;
    return day.open ?? team.some(member => memberDay(member, day).shift);
  });
}
