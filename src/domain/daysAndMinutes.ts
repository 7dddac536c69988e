/** A day on the salon's calendar, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A month on the salon's calendar, as `YYYY-MM`. */
export type LocalMonth = string;
/** A reading of the salon's wall clock, as `HH:mm`. */
export type ClockTime = string;
/** Minutes after the salon's midnight. */
export type Minute = number;
/** Both ends are included. */
export type DateRange = {from: LocalDate; to: LocalDate};

export const MINUTES_IN_DAY = 24 * 60;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Weekday numbers in the order they are shown. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** Days since 1970-01-01. */
export const dayNumber = (date: LocalDate) => Date.parse(date) / DAY_MS;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Not by `toISOString`, which would take an eighth of the slot engine's time. */
export function dateOfDayNumber(day: number): LocalDate {
  const date = new Date(day * DAY_MS);
  const year = String(date.getUTCFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export const addDays = (date: LocalDate, days: number) =>
  dateOfDayNumber(dayNumber(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate) =>
  dayNumber(to) - dayNumber(from);

export const weekdayOf = (date: LocalDate) => new Date(date).getUTCDay();

export const mondayOf = (date: LocalDate) =>
  addDays(date, -WEEKDAYS.indexOf(weekdayOf(date)));

export const monthOf = (date: LocalDate): LocalMonth => date.slice(0, 7);

export function weekAround(date: LocalDate): DateRange {
  const from = mondayOf(date);
  return {from, to: addDays(from, 6)};
}

export const isWithin = (date: LocalDate, {from, to}: DateRange) =>
  from <= date && date <= to;

export function datesIn({from, to}: DateRange): LocalDate[] {
  const first = dayNumber(from);
  return Array.from({length: dayNumber(to) - first + 1}, (_, offset) =>
    dateOfDayNumber(first + offset),
  );
}

export const monthsIn = (range: DateRange): LocalMonth[] => [
  ...new Set(datesIn(range).map(monthOf)),
];

export const toMinute = (time: ClockTime): Minute =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const toClockTime = (minute: Minute): ClockTime =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
