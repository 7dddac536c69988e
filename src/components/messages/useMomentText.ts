import {useTranslation} from 'react-i18next';
import {formatDate, formatTime} from '../../domain/format';
import {type Instant, toLocal} from '../../domain/salonClock';
import {daysBetween} from '../../domain/time';
import {useToday} from '../../hooks/useNow';

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "tegnap 9:05", or "márc. 5. 9:05" for a day further off. */
export function useMomentText(instant: Instant) {
  const {t} = useTranslation('messages');
  const {date, minute} = toLocal(instant);
  const time = formatTime(minute);
  const near = NEAR_DAYS[daysBetween(useToday(), date) + 1];
  return near
    ? t(`moment.${near}`, {time})
    : `${formatDate(date, 'short')} ${time}`;
}
