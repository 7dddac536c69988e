import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CalendarGrid} from '../components/calendar/CalendarGrid';
import {CalendarNotices} from '../components/calendar/CalendarNotices';
import {CalendarToolbar} from '../components/calendar/CalendarToolbar';
import {MonthButton} from '../components/calendar/MonthButton';
import {EmptyState} from '../components/common/EmptyState';
import {Fab} from '../components/common/Fab';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {AbsenceSheet} from '../components/rota/AbsenceSheet';
import {formatDate} from '../domain/format';
import {addDays} from '../domain/time';
import {type CalendarParams, useCalendar} from '../hooks/useCalendar';
import {useCalendarActions} from '../hooks/useCalendarActions';
import {useLayout} from '../hooks/useLayout';
import type {TabScreenProps} from '../navigation/routes';

export default function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>) {
  const {t} = useTranslation('calendar');
  const {isDesk} = useLayout();
  const page = useCalendar(route.params);
  const actions = useCalendarActions();
  const [returnsToToday, setReturnsToToday] = useState(0);
  const {date, view, range, member} = page;

  const show = (params: CalendarParams) => navigation.setParams(params);
  const turnPage = (direction: 1 | -1) =>
    show({date: addDays(date, direction * (view === 'week' ? 7 : 1))});
  function showToday() {
    // With no date of its own, the page turns by itself at midnight.
    show({date: undefined});
    setReturnsToToday(returnsToToday + 1);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={
        view === 'day'
          ? formatDate(date)
          : `${formatDate(range.from, 'date')} – ${formatDate(range.to, 'short')}`
      }
      width="full"
      scroll={false}
      actions={
        <>
          <MonthButton page={page} onPick={day => show({date: day})} />
          <IconButton
            icon="format-list-bulleted"
            label={t('list')}
            onPress={() => navigation.navigate('BookingList')}
          />
        </>
      }
      fab={
        page.team.length > 0 && (
          <Fab
            iconOnly={!isDesk}
            label={t('newBooking')}
            onPress={() => actions.book({date, member})}
          />
        )
      }>
      <CalendarToolbar
        page={page}
        actions={actions}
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
