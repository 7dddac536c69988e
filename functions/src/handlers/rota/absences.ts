import {
  isLive,
  nextVersion,
  tombstoneOf,
} from '../../../../src/domain/model/record';
import type {Absence} from '../../../../src/domain/model/schedule';
import {demand} from '../../../../src/domain/permissions';
import {refuse} from '../../../../src/domain/refusal';
import {toLocal} from '../../../../src/domain/salonClock';
import {
  demandPlannable,
  plannableDates,
} from '../../../../src/domain/schedule/planning';
import {canManageAbsences} from '../../../../src/domain/team/access';
import {demandInTeam} from '../../data/members';
import {type SalonTransaction, transact} from '../../data/salonScope';
import type {Handler} from '../../gate/calls';

const MAX_PER_MEMBER = 1000;

async function demandRoom({data, now}: SalonTransaction, staffId: string) {
  const counted = await data.absences
    .where('staffId', '==', staffId)
    .where('toDate', '>=', plannableDates(toLocal(now).date).from)
    .count()
    .get();
  if (counted.data().count >= MAX_PER_MEMBER) refuse('too_many_absences');
}

export const setAbsence: Handler<'absence.set'> = (input, call) =>
  transact(call, async transaction => {
    const {tx, data, read, now} = transaction;
    const {kind, note, ...period} = input;
    const {id, staffId, fromDate, toDate} = period;
    demand(canManageAbsences(call.member, staffId));

    const ref = data.absences.doc(id);
    const [stored, member] = await Promise.all([
      read.stored(ref),
      read.member(staffId),
    ]);
    demandInTeam(member);
    const before = isLive<Absence>(stored) ? stored : null;
    if (before) demand(before.staffId === staffId);
    else await demandRoom(transaction, staffId);
    // A long leave can still be cut short, however long ago it began.
    demandPlannable(
      toLocal(now).date,
      before?.fromDate === fromDate ? {toDate} : {fromDate, toDate},
    );

    const updatedAt = nextVersion(stored, now);
    const absence = {...period, updatedAt};
    const reason = {id, staffId, kind, note, updatedAt};
    tx.set(ref, absence);
    tx.set(data.absenceReasons.doc(id), reason);
    return {absences: [absence], absenceReasons: [reason]};
  });

export const deleteAbsence: Handler<'absence.delete'> = ({id}, call) =>
  transact(call, async ({tx, data, read, now}) => {
    const ref = data.absences.doc(id);
    const absence = await read.find(ref);
    if (!absence) return {absences: [], absenceReasons: []};
    demand(canManageAbsences(call.member, absence.staffId));
    const tombstone = {...tombstoneOf(absence, now), staffId: absence.staffId};
    tx.set(ref, tombstone);
    tx.set(data.absenceReasons.doc(id), tombstone);
    return {absences: [tombstone], absenceReasons: [tombstone]};
  });
