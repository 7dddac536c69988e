import {operation} from './request';

export const rotaApi = {
  setAbsence: operation('absence.set'),
  deleteAbsence: operation('absence.delete'),
  setDayChange: operation('dayChange.set'),
  deleteDayChange: operation('dayChange.delete'),
  setExceptionDays: operation('exceptionDay.set'),
  deleteExceptionDays: operation('exceptionDay.delete'),
};
