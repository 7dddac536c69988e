import type {Query} from 'firebase-admin/firestore';

import type {Schedule} from '../../../src/domain/schedule/hours';
import {type DateRange, monthOf} from '../../../src/domain/time';
import {teamOf} from './collections';
import {recall} from './recall';
import type {SalonScope} from './salonScope';

// For going by the set-up. Whoever changes a record reads the record itself.

const recallList = <T extends object>(
  scope: SalonScope,
  subject: readonly string[],
  query: Query<T>,
) =>
  recall(scope, 'setup', subject, async () => {
    const value = Object.freeze(await scope.read.list(query));
    return {value, records: value.length};
  });

export async function recallTeam(scope: SalonScope) {
  const team = await recallList(scope, ['team'], teamOf(scope.data));
  return scope.read.keep(scope.data.staff, team);
}

/** All but the archived. */
export const recallServices = (scope: SalonScope) =>
  recallList(
    scope,
    ['services'],
    scope.data.services.where('archived', '==', false),
  );

/**
 * Covers whole months, so that it serves their other days too. With exactly
 * one of `staffIds`, it has only her absences.
 */
export async function recallSchedule(
  scope: SalonScope,
  range: DateRange,
  staffIds: readonly string[] = [],
): Promise<Schedule> {
  const {data, read} = scope;
  const from = `${monthOf(range.from)}-01`;
  const to = `${monthOf(range.to)}-31`;
  const [only = ''] = staffIds.length === 1 ? staffIds : [];
  const [{hours}, exceptionDays, absences] = await Promise.all([
    read.salon(),
    recallList(
      scope,
      ['exceptionDays', from, to],
      data.exceptionDays.where('date', '>=', from).where('date', '<=', to),
    ),
    recallList(
      scope,
      ['absences', from, to, only],
      (only ? data.absences.where('staffId', '==', only) : data.absences)
        .where('toDate', '>=', from)
        .where('fromDate', '<=', to)
        .orderBy('toDate'),
    ),
  ]);
  return {hours, exceptionDays, absences};
}
