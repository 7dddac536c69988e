import {median, uniq, windowed} from 'es-toolkit';
import {daysBetween, type LocalDate} from '../time';

/** Habits change, so only the latest visits tell hers. */
const VISITS_OF_A_HABIT = 6;

/** The days that usually pass between her visits, if she has made enough. */
export function usualGapDays(
  visitDates: readonly LocalDate[],
  minVisits: number,
) {
  const dates = uniq(visitDates).slice(-VISITS_OF_A_HABIT);
  if (dates.length < minVisits) return null;
  return median(
    windowed(dates, 2).map(([from = '', to = '']) => daysBetween(from, to)),
  );
}

/** The same in whole weeks, from her second visit on. */
export function usualWeeks(visitDates: readonly LocalDate[]) {
  const days = usualGapDays(visitDates, 2);
  return days === null ? null : Math.round(days / 7);
}
