import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {columnsOf, hoursShown} from '../../domain/calendar/columns';
import type {Staff} from '../../domain/model/staff';
import {canSeeColumn} from '../../domain/permissions';
import type {DateRange} from '../../domain/time';
import {useSalonStore} from '../../store/salonStore';
import {useHeldBookings} from '../booking/useBookings';
import {useSchedule} from '../salon/useSalon';
import {useMe} from '../team/useTeam';

export type PageContent = ReturnType<typeof usePageContent>;

/** The columns of these dates: one member's, or all that she may see. */
export function usePageContent({from, to}: DateRange, member?: Staff) {
  const me = useMe();
  const staff = useSalonStore(state => state.staff);
  const schedule = useSchedule();
  const bookings = useHeldBookings({from, to});

  return useMemo(() => {
    const everyone = sortBy(
      [...staff.values()].filter(({id}) => canSeeColumn(me, id)),
      ['createdAt', 'id'],
    );
    const members = member ? [member] : everyone;
    const columns = columnsOf({from, to}, members, schedule, bookings);
    return {
      columns,
      hours: hoursShown(columns, schedule),
      showsOneMember: columns.every(each => each.member === columns[0]?.member),
    };
  }, [bookings, from, me, member, schedule, staff, to]);
}
