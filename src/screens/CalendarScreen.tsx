import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {CalendarGrid} from '../components/calendar/CalendarGrid';
import {CalendarNotices} from '../components/calendar/CalendarNotices';
import {CalendarToolbar} from '../components/calendar/CalendarToolbar';
import {MonthButton} from '../components/calendar/MonthButton';
import {EmptyState} from '../components/common/EmptyState';
import {Fab} from '../components/common/Fab';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {AbsenceSheet} from '../components/rota/AbsenceSheet';
import {describeDates} from '../components/rota/describe';
import {formatDate} from '../domain/format';
import {preferredMember} from '../domain/team/members';
import {addDays} from '../domain/time';
import {type CalendarParams, useCalendar} from '../hooks/calendar/useCalendar';
import {useCalendarActions} from '../hooks/calendar/useCalendarActions';
import {useMe} from '../hooks/team/useTeam';
import {useLayout} from '../hooks/useLayout';
import type {TabScreenProps} from '../navigation/routes';

export default function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>) {
  const {t} = useTranslation(['calendar', 'common']);
  const {isDesk} = useLayout();
  const me = useMe();
  const page = useCalendar(route.params);
  const actions = useCalendarActions();
  const [returnsToToday, setReturnsToToday] = useState(0);
  const {date, view, member, team} = page;

  // The grid is what she waits for, so the toolbar follows it by a frame.
  const toolbarPage = useDeferredValue(page);
  const toBlock = preferredMember(team, member?.id, me.id);

  const show = useLatestCallback((params: CalendarParams) =>
    navigation.setParams(params),
  );
  const turnPage = useLatestCallback((direction: 1 | -1) =>
    show({date: addDays(date, direction * (view === 'week' ? 7 : 1))}),
  );
  const showToday = useLatestCallback(() => {
    // With no date of its own, the page turns by itself at midnight.
    show({date: undefined});
    setReturnsToToday(returnsToToday + 1);
  });
  const block = useLatestCallback(() => {
    if (toBlock) actions.block({date, member: toBlock});
  });

  return (
    <Screen
      title={t('title')}
      subtitle={
        view === 'day'
          ? formatDate(date)
          : describeDates(page.range, page.today)
      }
      width="full"
      scroll={false}
      actions={
        <>
          <MonthButton page={page} onPick={day => show({date: day})} />
          <IconButton
            icon="text-search"
            label={t('common:bookingList')}
            onPress={() => navigation.navigate('BookingList')}
          />
        </>
      }
      fab={
        team.length > 0 && (
          <Fab
            iconOnly={!isDesk}
            label={t('common:newBooking')}
            onPress={() => actions.book({date, member})}
          />
        )
      }>
      <CalendarToolbar
        page={toolbarPage}
        onBlock={
          toBlock && actions.canBlock({member: toBlock}) ? block : undefined
        }
        onShow={show}
        onTurnPage={turnPage}
        onToday={showToday}
      />
      <CalendarNotices page={page} />
      {page.columns.length > 0 ? (
        <CalendarGrid
          key={[view, member?.id, returnsToToday].join()}
          page={page}
          actions={actions}
          onShow={show}
          onTurnPage={turnPage}
        />
      ) : (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('noColumn.title')}
          hint={t('noColumn.hint')}
        />
      )}
      {actions.absenceSubject && (
        <AbsenceSheet
          {...actions.absenceSubject}
          onClose={actions.closeAbsence}
        />
      )}
    </Screen>
  );
}
