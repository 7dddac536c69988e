import {useDeferredValue, useMemo} from 'react';
import {z} from 'zod';
import {rangeOf, rangesAround} from '../../domain/calendar/pages';
import {localDate} from '../../domain/model/fields';
import type {TabRoutes} from '../../navigation/routes';
import {useColumns} from '../team/useTeam';
import {useToday} from '../useNow';

const calendarView = z.enum(['day', 'week']).catch('day');

export type CalendarParams = NonNullable<TabRoutes['Calendar']>;
export type CalendarPage = ReturnType<typeof useCalendar>;

/** The page of the diary that a route asks for. */
export function useCalendar(params: CalendarParams) {
  const today = useToday();
  const team = useColumns();
  const date = localDate.safeParse(params.date).data ?? today;
  const view = calendarView.parse(params.view);
  const member = team.find(({id}) => id === params.staffId);
  return useMemo(
    () => ({date, view, range: rangeOf({date, view}), today, team, member}),
    [date, view, today, team, member],
  );
}

/**
 * What answers a tap first: the paper if its page was built ahead, and else the
 * toolbar. The other keeps the last page for a moment.
 */
export function useStaggered(page: CalendarPage) {
  const last = useDeferredValue(page);
  const isBuilt =
    page.view === last.view &&
    page.member === last.member &&
    rangesAround(last).some(({from}) => from === page.range.from);
  return isBuilt ? {paper: page, toolbar: last} : {paper: last, toolbar: page};
}
