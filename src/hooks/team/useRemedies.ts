import {useMemo, useState} from 'react';
import type {Booking} from '../../domain/model/booking';
import type {AffectedScope} from '../../domain/schedule/affected';
import {holdOf, occupancyOf} from '../../domain/schedule/occupancy';
import {remediesFor} from '../../domain/schedule/remedies';
import {useSchedule} from '../salon/useSalon';
import {useNow} from '../useNow';
import {useAffectedBookings} from './useAffectedBookings';
import {useColumns} from './useTeam';

/** What can be done about each affected booking, and what has been since. */
export function useRemedies(scope: AffectedScope) {
  const now = useNow();
  const schedule = useSchedule();
  const columns = useColumns();
  const {affected, coming, ...loading} = useAffectedBookings(scope);
  const remedies = useMemo(() => {
    const occupancy = occupancyOf(coming.map(holdOf));
    return remediesFor(affected, {columns, schedule, occupancy, now});
  }, [affected, coming, columns, schedule, now]);

  const open = new Map(affected.map(({booking}) => [booking.id, booking]));
  const [firstSeen, setFirstSeen] = useState<Map<string, Booking>>(open);
  if (affected.some(({booking}) => !firstSeen.has(booking.id))) {
    setFirstSeen(new Map([...open, ...firstSeen]));
  }
  const settled = coming.flatMap(after => {
    const before = firstSeen.get(after.id);
    return before && before.updatedAt !== after.updatedAt && !open.has(after.id)
      ? [{before, after}]
      : [];
  });

  return {remedies, settled, ...loading};
}
