import {compact, sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {formatDate, formatSpan} from '../../domain/format';
import type {ExceptionDay} from '../../domain/model/schedule';
import {isWithin} from '../../domain/time';
import type {useFetchedDates} from '../../hooks/booking/useBookings';
import type {CalendarPage} from '../../hooks/calendar/useCalendar';
import {useSchedule} from '../../hooks/salon/useSalon';
import {Banner} from '../common/Banner';
import {LoadFailure} from '../common/LoadFailure';

type Props = {page: CalendarPage} & ReturnType<typeof useFetchedDates>;

/** Why the page is grey, or why it may not be whole. */
export function CalendarNotices({
  page: {view, range},
  isLoading,
  failure,
  retry,
}: Props) {
  const {t} = useTranslation(['calendar', 'common']);
  const exceptionDays = sortBy(
    useSchedule().exceptionDays.filter(({date}) => isWithin(date, range)),
    ['date'],
  );
  const describe = ({date, from, to, reason}: ExceptionDay) =>
    compact([
      view === 'week' && formatDate(date, 'day'),
      from && to
        ? t('exception.hours', {span: formatSpan({from, to})})
        : t('common:closed'),
      reason,
    ]).join(' · ');
  return (
    <>
      {exceptionDays.length > 0 && (
        <Banner
          flush
          tone="warning"
          icon="calendar-alert"
          title={exceptionDays.map(describe).join('\n')}
        />
      )}
      {isLoading && (
        <Banner flush icon="cloud-download-outline" title={t('loading')} />
      )}
      <LoadFailure flush title={t('failed')} failure={failure} retry={retry} />
    </>
  );
}
