import {operation} from './request';

export const teamApi = {
  invite: operation('staff.invite'),
  resendInvitation: operation('staff.resendInvitation'),
  withdrawInvitation: operation('staff.withdrawInvitation'),
  add: operation('staff.add'),
  update: operation('staff.update'),
  setAccess: operation('staff.setAccess'),
  setServices: operation('staff.setServices'),
  setHours: operation('staff.setHours'),
  remove: operation('staff.remove'),
};
