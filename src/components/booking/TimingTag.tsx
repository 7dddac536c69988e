import {useTranslation} from 'react-i18next';
import type {ToneName} from '../../config/tokens';
import {type Timing, timingOf} from '../../domain/diary/steps';
import {formatDuration} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {useNow} from '../../hooks/useNow';
import {Tag} from '../common/Tag';

const TONES: Record<Timing['kind'], ToneName> = {
  soon: 'info',
  late: 'danger',
  missed: 'warning',
  overrun: 'warning',
};

type Props = {booking: Booking};

export function TimingTag({booking}: Props) {
  const {t} = useTranslation('booking');
  const now = useNow();
  const timing = booking.date === now.date && timingOf(booking, now.instant);
  if (!timing) return null;
  return (
    <Tag
      tone={TONES[timing.kind]}
      solid={timing.kind === 'late'}
      label={t(`timing.${timing.kind}`, {
        duration: formatDuration(timing.minutes),
      })}
    />
  );
}
