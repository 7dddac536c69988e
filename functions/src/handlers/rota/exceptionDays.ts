import {compact, difference} from 'es-toolkit';

import {nextVersion, tombstoneOf} from '../../../../src/domain/model/record';
import type {ExceptionDay} from '../../../../src/domain/model/schedule';
import type {CheckedInput, ResultOf} from '../../../../src/domain/operations';
import {toLocal} from '../../../../src/domain/salonClock';
import {demandPlannable} from '../../../../src/domain/schedule/planning';
import {datesIn, type LocalDate} from '../../../../src/domain/time';
import {type SalonTransaction, transact} from '../../data/salonScope';
import type {Handler} from '../../gate/calls';

const datesOf = ({date, toDate}: CheckedInput<'exceptionDay.delete'>) =>
  datesIn({from: date, to: toDate ?? date});

async function tombstonesFor(
  {data, read, now}: SalonTransaction,
  dates: readonly LocalDate[],
) {
  const found = await Promise.all(
    dates.map(date => read.find(data.exceptionDays.doc(date))),
  );
  return compact(found).map(day => tombstoneOf(day, now));
}

function save(
  {tx, data}: SalonTransaction,
  exceptionDays: ResultOf<'exceptionDay.set'>['exceptionDays'],
) {
  for (const day of exceptionDays) tx.set(data.exceptionDays.doc(day.id), day);
  return {exceptionDays};
}

export const setExceptionDays: Handler<'exceptionDay.set'> = (input, call) =>
  transact(call, async transaction => {
    const {salonId, data, read, now} = transaction;
    const {closed, reason, replaces} = input;
    demandPlannable(toLocal(now).date, {
      date: input.date,
      toDate: input.toDate ?? input.date,
    });

    async function dayOn(date: LocalDate): Promise<ExceptionDay> {
      const before = await read.stored(data.exceptionDays.doc(date));
      return {
        id: date,
        salonId,
        date,
        closed,
        from: closed ? null : input.from,
        to: closed ? null : input.to,
        reason,
        createdBy: call.member.id,
        updatedAt: nextVersion(before, now),
      };
    }

    const dates = datesOf(input);
    const leftOut = replaces ? difference(datesOf(replaces), dates) : [];
    const [days, tombstones] = await Promise.all([
      Promise.all(dates.map(dayOn)),
      tombstonesFor(transaction, leftOut),
    ]);
    return save(transaction, [...days, ...tombstones]);
  });

export const deleteExceptionDays: Handler<'exceptionDay.delete'> = (
  input,
  call,
) =>
  transact(call, async transaction =>
    save(transaction, await tombstonesFor(transaction, datesOf(input))),
  );
