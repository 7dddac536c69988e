import {startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {CalendarPaper} from '../components/calendar/CalendarPaper';
import {CalendarToolbar} from '../components/calendar/CalendarToolbar';
import {MonthButton} from '../components/calendar/MonthButton';
import {Fab} from '../components/common/Fab';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {AbsenceSheet} from '../components/rota/AbsenceSheet';
import {describeDates} from '../components/rota/describe';
import {turned} from '../domain/calendar/pages';
import {formatDate} from '../domain/format';
import type {AbsenceSubject} from '../domain/schedule/absenceDraft';
import {preferredMember} from '../domain/team/members';
import {useCalendar, useStaggered} from '../hooks/calendar/useCalendar';
import {useCalendarActions} from '../hooks/calendar/useCalendarActions';
import {useMe} from '../hooks/team/useTeam';
import {useLayout} from '../hooks/useLayout';
import {useParamsAhead} from '../hooks/useParamsAhead';
import type {TabScreenProps} from '../navigation/routes';

export default function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>) {
  const {t} = useTranslation(['calendar', 'common']);
  const {isDesk} = useLayout();
  const me = useMe();
  const [params, setParams] = useParamsAhead(route.params, navigation);
  const page = useCalendar(params);
  const shown = useStaggered(page);
  const [absenceSubject, setAbsenceSubject] = useState<AbsenceSubject>();
  const actions = useCalendarActions(setAbsenceSubject);
  const [returnsToToday, setReturnsToToday] = useState(0);
  const {date, view, member, team} = page;
  const toBlock = preferredMember(team, member?.id, me.id);

  const show = useLatestCallback(setParams);
  const turnPage = useLatestCallback((direction: 1 | -1) =>
    show({date: turned(page, direction)}),
  );
  const showToday = useLatestCallback(() => {
    // With no date of its own, the page turns by itself at midnight.
    show({date: undefined});
    startTransition(() => setReturnsToToday(returnsToToday + 1));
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
        page={shown.toolbar}
        onBlock={
          toBlock && actions.canBlock({member: toBlock}) ? block : undefined
        }
        onShow={show}
        onTurnPage={turnPage}
        onToday={showToday}
      />
      <CalendarPaper
        page={shown.paper}
        returnsToToday={returnsToToday}
        actions={actions}
        onShow={show}
        onTurnPage={turnPage}
      />
      {absenceSubject && (
        <AbsenceSheet
          {...absenceSubject}
          onClose={() => setAbsenceSubject(undefined)}
        />
      )}
    </Screen>
  );
}
