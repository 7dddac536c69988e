import {rotaApi} from '../services/api/rotaApi';
import {teamApi} from '../services/api/teamApi';
import {keeping} from './keeping';

export const teamActions = {
  invite: keeping(teamApi.invite),
  resendInvitation: keeping(teamApi.resendInvitation),
  withdrawInvitation: keeping(teamApi.withdrawInvitation),
  add: keeping(teamApi.add),
  update: keeping(teamApi.update),
  setAccess: keeping(teamApi.setAccess),
  setServices: keeping(teamApi.setServices),
  setHours: keeping(teamApi.setHours),
  remove: keeping(teamApi.remove),
  setAbsence: keeping(rotaApi.setAbsence),
  deleteAbsence: keeping(rotaApi.deleteAbsence),
  setDayChange: keeping(rotaApi.setDayChange),
  deleteDayChange: keeping(rotaApi.deleteDayChange),
  setExceptionDays: keeping(rotaApi.setExceptionDays),
  deleteExceptionDays: keeping(rotaApi.deleteExceptionDays),
};
