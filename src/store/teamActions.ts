import type {Tombstone} from '../domain/model/record';
import type {
  Absence,
  AbsenceReason,
  ExceptionDay,
} from '../domain/model/schedule';
import type {Staff} from '../domain/model/staff';
import {rotaApi} from '../services/api/rotaApi';
import {teamApi} from '../services/api/teamApi';
import {receive} from './salonStore';

type Saved = {
  member?: Staff;
  absences?: (Absence | Tombstone)[];
  absenceReasons?: (AbsenceReason | Tombstone)[];
  exceptionDays?: (ExceptionDay | Tombstone)[];
};

const kept =
  <Input>(send: (input: Input) => Promise<Saved>) =>
  async (input: Input) => {
    const {member, absences, absenceReasons, exceptionDays} = await send(input);
    if (member) receive('staff', [member]);
    if (absenceReasons) receive('absenceReasons', absenceReasons);
    if (absences) receive('absences', absences);
    if (exceptionDays) receive('exceptionDays', exceptionDays);
  };

/** Writes whose result is in the store by the time they return. */
export const teamActions = {
  invite: kept(teamApi.invite),
  resendInvitation: kept(teamApi.resendInvitation),
  withdrawInvitation: kept(teamApi.withdrawInvitation),
  add: kept(teamApi.add),
  update: kept(teamApi.update),
  setAccess: kept(teamApi.setAccess),
  setServices: kept(teamApi.setServices),
  setHours: kept(teamApi.setHours),
  remove: kept(teamApi.remove),
  setAbsence: kept(rotaApi.setAbsence),
  deleteAbsence: kept(rotaApi.deleteAbsence),
  setDayChange: kept(rotaApi.setDayChange),
  deleteDayChange: kept(rotaApi.deleteDayChange),
  setExceptionDays: kept(rotaApi.setExceptionDays),
  deleteExceptionDays: kept(rotaApi.deleteExceptionDays),
};
