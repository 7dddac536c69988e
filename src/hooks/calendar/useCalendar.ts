import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {z} from 'zod';
import {columnsOf, hoursShown} from '../../domain/calendar/columns';
import {localDate} from '../../domain/model/fields';
import {canSeeColumn} from '../../domain/permissions';
import {isWithin, weekAround} from '../../domain/time';
import type {TabRoutes} from '../../navigation/routes';
import {useSalonStore} from '../../store/salonStore';
import {useBookings} from '../booking/useBookings';
import {useSchedule} from '../salon/useSalon';
import {useColumns, useMe} from '../team/useTeam';
import {useToday} from '../useNow';

const calendarView = z.enum(['day', 'week']).catch('day');

export type CalendarParams = NonNullable<TabRoutes['Calendar']>;
export type CalendarPage = ReturnType<typeof useCalendar>;

/** The page of the diary that a route asks for. */
export function useCalendar(params: CalendarParams = {}) {
  const me = useMe();
  const today = useToday();
  const team = useColumns();
  const staff = useSalonStore(state => state.staff);
  const schedule = useSchedule();

  const date = localDate.safeParse(params.date).data ?? today;
  const view = calendarView.parse(params.view);
  const member = team.find(({id}) => id === params.staffId);
  const {from, to} =
    view === 'week' ? weekAround(date) : {from: date, to: date};
  const {bookings, ...loading} = useBookings({from, to});

  const page = useMemo(() => {
    const range = {from, to};
    const everyone = sortBy(
      [...staff.values()].filter(({id}) => canSeeColumn(me, id)),
      ['createdAt', 'id'],
    );
    const columns = columnsOf(
      range,
      member ? [member] : everyone,
      schedule,
      bookings,
    );
    return {
      range,
      columns,
      hours: hoursShown(columns, schedule),
      showsOneMember: columns.every(each => each.member === columns[0]?.member),
      exceptionDays: sortBy(
        schedule.exceptionDays.filter(day => isWithin(day.date, range)),
        ['date'],
      ),
    };
  }, [bookings, from, me, member, schedule, staff, to]);

  return {...page, ...loading, date, today, view, team, member};
}
