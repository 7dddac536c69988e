import {useMemo} from 'react';
import {
  affectedBookings,
  type AffectedScope,
} from '../../domain/schedule/affected';
import {windowAround} from '../../domain/syncWindow';
import {beyondWindow} from '../../store/comingBookings';
import {useSalonStore} from '../../store/salonStore';
import {useBookings} from '../booking/useBookings';
import {useSchedule} from '../salon/useSalon';
import {useNow} from '../useNow';

/** Of whatever date, and live. `coming` is all that they were chosen from. */
export function useAffectedBookings({staffId, from, to}: AffectedScope = {}) {
  const {date: today, instant} = useNow();
  const schedule = useSchedule();
  const staff = useSalonStore(state => state.staff);
  const near = useBookings({from: today, to: windowAround(today).to}).bookings;
  const {bookings: far, ...loading} = useBookings(beyondWindow(today));

  const coming = useMemo(() => [...near, ...far], [near, far]);
  const affected = useMemo(
    () =>
      affectedBookings(coming, {staff, schedule}, {staffId, from, to}, instant),
    [coming, staff, schedule, staffId, from, to, instant],
  );
  return {affected, coming, ...loading};
}
