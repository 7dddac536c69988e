import type {Staffing} from '../domain/schedule/affected';
import {windowAround} from '../domain/syncWindow';
import {addDays, type DateRange, type LocalDate} from '../domain/time';
import type {SalonState} from './salonStore';

const LAST_DATE = '2099-12-31';

/** The coming dates whose bookings a device does not keep. */
export const beyondWindow = (today: LocalDate): DateRange => ({
  from: addDays(windowAround(today).to, 1),
  to: LAST_DATE,
});

export const staffingOf = (
  {staff, salon, exceptionDays, absences}: SalonState,
  hours = salon?.hours ?? [],
): Staffing => ({
  staff,
  schedule: {
    hours,
    exceptionDays: [...exceptionDays.values()],
    absences: [...absences.values()],
  },
});
