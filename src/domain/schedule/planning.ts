import {sortBy} from 'es-toolkit';

import type {Staff} from '../model/staff';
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
