import {useTranslation} from 'react-i18next';
import {formatDate, formatTime} from '../../domain/format';
import {type Instant, toLocal} from '../../domain/salonClock';
import {addDays} from '../../domain/time';
import {useToday} from '../../hooks/useNow';
import {useConnectionStore} from '../../store/connectionStore';
import {Banner} from '../common/Banner';

export function OfflineBanner() {
  const {t} = useTranslation('shell');
  const today = useToday();
  const lastSyncedAt = useConnectionStore(state =>
    state.isOutage ? state.lastSyncedAt : null,
  );
  const isFailing = useConnectionStore(({status}) => status === 'failing');

  function describe(instant: Instant) {
    const {date, minute} = toLocal(instant);
    const time = formatTime(minute);
    if (date === today) return t('lastSynced.today', {time});
    return date === addDays(today, -1)
      ? t('lastSynced.yesterday', {time})
      : t('lastSynced.earlier', {date: formatDate(date, 'short'), time});
  }

  if (lastSyncedAt === null) return null;
  return (
    <Banner
      flush
      tone="warning"
      icon={isFailing ? 'sync-alert' : 'cloud-off-outline'}
      title={t(isFailing ? 'failing.title' : 'offline')}
      text={
        isFailing
          ? t('failing.text', {lastSynced: describe(lastSyncedAt)})
          : describe(lastSyncedAt)
      }
    />
  );
}
