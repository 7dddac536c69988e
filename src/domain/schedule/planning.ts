import {sortBy} from 'es-toolkit';

import type {OpeningHours} from '../model/salon';
import type {Staff, WorkingHours} from '../model/staff';
import {refuse} from '../refusal';
import {addMonths, type DateRange, isWithin, type LocalDate} from '../time';

export type DayChange = Staff['dayChanges'][number];
export type Shift = Omit<DayChange, 'date'>;
export type Weeks = Pick<Staff, 'hours' | 'weekB'>;

const MAX_DAY_CHANGES = 120;

/** The dates that an absence, a changed day or an exceptional day may have. */
export const plannableDates = (today: LocalDate): DateRange => ({
  from: addMonths(today, -12),
  to: addMonths(today, 24),
});

export function demandPlannable(
  today: LocalDate,
  fields: Record<string, LocalDate>,
) {
  for (const [field, date] of Object.entries(fields)) {
    if (!isWithin(date, plannableDates(today))) refuse('date_too_far', {field});
  }
}

/** A day that follows the salon, with the salon's hours as they are now. */
export function withSalonHours(
  day: WorkingHours,
  opening: readonly OpeningHours[],
): WorkingHours {
  const open = opening.find(({weekday}) => weekday === day.weekday);
  return day.followsSalon && open
    ? {...day, isWorking: open.isOpen, from: open.from, to: open.to}
    : day;
}

/** Both weeks with the times that really hold on each day. */
export function spelledOut(
  {hours, weekB}: Weeks,
  opening: readonly OpeningHours[],
): Weeks {
  const spell = (day: WorkingHours) => withSalonHours(day, opening);
  return {
    hours: hours.map(spell),
    weekB: weekB && {...weekB, hours: weekB.hours.map(spell)},
  };
}

export const withoutDayChange = (member: Staff, date: LocalDate): Staff => ({
  ...member,
  dayChanges: member.dayChanges.filter(change => change.date !== date),
});

/** When the list is full, its oldest past entry makes room. */
export function withDayChange(
  member: Staff,
  change: DayChange,
  today: LocalDate,
): Staff {
  demandPlannable(today, {date: change.date});
  const others = withoutDayChange(member, change.date).dayChanges;
  const kept = sortBy(others, ['date']).slice(1 - MAX_DAY_CHANGES);
  if (others.some(other => other.date >= today && !kept.includes(other))) {
    refuse('too_many_day_changes');
  }
  return {...member, dayChanges: [...kept, change]};
}
