import type {LocalTime} from '../salonClock';
import {
  addDays,
  type DateRange,
  daysBetween,
  type LocalDate,
  type Minute,
  monthAround,
  weekAround,
} from '../time';

export const MAX_OVERVIEW_DAYS = 366;

export const PERIOD_KINDS = ['day', 'week', 'month'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

export const periodAround: Record<PeriodKind, (date: LocalDate) => DateRange> =
  {
    day: date => ({from: date, to: date}),
    week: weekAround,
    month: monthAround,
  };

export const lengthOf = ({from, to}: DateRange) => daysBetween(from, to) + 1;

export const isSameRange = (a: DateRange, b: DateRange) =>
  a.from === b.from && a.to === b.to;

/** Never less than a week back: a Monday says nothing beside a Sunday. */
export function periodBefore(range: DateRange): DateRange {
  if (isSameRange(range, monthAround(range.from))) {
    return monthAround(addDays(range.from, -1));
  }
  const shift = -Math.max(lengthOf(range), 7);
  return {from: addDays(range.from, shift), to: addDays(range.to, shift)};
}

/** With `untilMinute`, the last day is taken only up to that time. */
export type PeriodPart = DateRange & {untilMinute: Minute | null};

/** As much of the period before as has passed of this one. */
export function samePartBefore(
  range: DateRange,
  now: LocalTime,
): PeriodPart | null {
  if (now.date < range.from) return null;
  const before = periodBefore(range);
  const to = addDays(before.from, daysBetween(range.from, now.date));
  return now.date > range.to || to > before.to
    ? {...before, untilMinute: null}
    : {from: before.from, to, untilMinute: now.minute};
}
