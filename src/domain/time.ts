import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import {
  addDays,
  type DateRange,
  type LocalDate,
  monthOf,
} from './daysAndMinutes';

// In a file apart, so that the booking page can have them without dayjs.
export * from './daysAndMinutes';

dayjs.extend(utc);

/** The date as a dayjs value that no time zone can shift. */
export const calendarDay = (date: LocalDate) => dayjs.utc(date);

export const addMonths = (date: LocalDate, months: number): LocalDate =>
  calendarDay(date).add(months, 'month').format('YYYY-MM-DD');

export function monthAround(date: LocalDate): DateRange {
  const from = `${monthOf(date)}-01`;
  return {from, to: addDays(addMonths(from, 1), -1)};
}
