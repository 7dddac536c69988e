import type {rotaOperations} from '../../../../src/domain/operations/rota';
import {toLocal} from '../../../../src/domain/salonClock';
import {
  withDayChange,
  withoutDayChange,
} from '../../../../src/domain/schedule/planning';
import type {Handlers} from '../../gate/calls';
import {editMember} from '../team/editMember';
import {deleteAbsence, setAbsence} from './absences';
import {deleteExceptionDays, setExceptionDays} from './exceptionDays';

export const rotaHandlers: Handlers<typeof rotaOperations> = {
  'absence.set': setAbsence,
  'absence.delete': deleteAbsence,
  'exceptionDay.set': setExceptionDays,
  'exceptionDay.delete': deleteExceptionDays,

  'dayChange.set': ({staffId, ...change}, call) =>
    editMember(call, staffId, (member, {now}) =>
      withDayChange(member, change, toLocal(now).date),
    ),

  'dayChange.delete': ({staffId, date}, call) =>
    editMember(call, staffId, member => withoutDayChange(member, date)),
};
