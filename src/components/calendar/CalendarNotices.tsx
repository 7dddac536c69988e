import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {formatDate, formatSpan} from '../../domain/format';
import type {ExceptionDay} from '../../domain/model/schedule';
import type {CalendarPage} from '../../hooks/calendar/useCalendar';
import {Banner} from '../common/Banner';
import {LoadFailure} from '../common/LoadFailure';

type Props = {page: CalendarPage};

/** Why the page is grey, or why it may not be whole. */
export function CalendarNotices({page}: Props) {
  const {t} = useTranslation(['calendar', 'common']);
  const {exceptionDays, view, isLoading, failure, retry} = page;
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
