import {addDays, daysBetween, type LocalDate} from '../time';

export const MAX_OCCURRENCES = 52;

/** Has an `until`, which is included, or a `count`. */
export type RecurrenceRule = {
  intervalWeeks: number;
  until?: LocalDate | null;
  count?: number | null;
};

/** The dates of a series, and whether the limit cut it short. */
export function occurrencesOf(first: LocalDate, rule: RecurrenceRule) {
  const step = rule.intervalWeeks * 7;
  const wanted = Math.min(
    rule.count ?? Infinity,
    rule.until
      ? Math.floor(daysBetween(first, rule.until) / step) + 1
      : Infinity,
  );
  return {
    dates: Array.from({length: Math.min(wanted, MAX_OCCURRENCES)}, (_, index) =>
      addDays(first, index * step),
    ),
    truncated: wanted > MAX_OCCURRENCES,
  };
}
