import {useTranslation} from 'react-i18next';
import {salonDay} from '../../domain/schedule/hours';
import {useNextVisit} from '../../hooks/booking/useDayQueue';
import {useSchedule} from '../../hooks/salon/useSalon';
import {useToday} from '../../hooks/useNow';
import {BookingRow} from '../booking/BookingRow';
import {EmptyState} from '../common/EmptyState';
import {Section} from '../common/Section';

type Props = {staffId: string | undefined};

export function EmptyDay({staffId}: Props) {
  const {t} = useTranslation('today', {keyPrefix: 'empty'});
  const {open, exception} = salonDay(useSchedule(), useToday());
  const next = useNextVisit(staffId);
  const closed = exception?.reason
    ? t('closedFor', {reason: exception.reason})
    : t('closed');
  return (
    <>
      <EmptyState
        icon={open ? 'coffee-outline' : 'weather-night'}
        title={open ? t('free') : closed}
        hint={t(next ? 'hintWithNext' : 'hint')}
      />
      {next && (
        <Section title={t('next')}>
          <BookingRow showDate booking={next} />
        </Section>
      )}
    </>
  );
}
