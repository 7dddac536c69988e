import {isEqual, pick, sortBy} from 'es-toolkit';

import type {ExceptionDay} from '../model/schedule';
import {addDays, daysBetween, type LocalDate} from '../time';

export const MAX_EXCEPTION_RUN = 62;

type Terms = Pick<ExceptionDay, 'closed' | 'from' | 'to' | 'reason'>;

/** Days in a row that are exceptional in the same way. */
export type ExceptionRun = Terms & {date: LocalDate; toDate: LocalDate};

const termsOf = (day: Terms) => pick(day, ['closed', 'from', 'to', 'reason']);

const continues = (run: ExceptionRun, day: ExceptionDay) =>
  day.date === addDays(run.toDate, 1) &&
  daysBetween(run.date, day.date) < MAX_EXCEPTION_RUN &&
  isEqual(termsOf(run), termsOf(day));

export function exceptionRuns(days: readonly ExceptionDay[]): ExceptionRun[] {
  const runs: ExceptionRun[] = [];
  for (const day of sortBy(days, ['date'])) {
    const run = runs.at(-1);
    if (run && continues(run, day)) run.toDate = day.date;
    else runs.push({...termsOf(day), date: day.date, toDate: day.date});
  }
  return runs;
}
