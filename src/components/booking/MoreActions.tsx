import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {canBecome, isOpen, statusAfterUndo} from '../../domain/bookings/status';
import {likelySteps} from '../../domain/diary/steps';
import type {Booking} from '../../domain/model/booking';
import {useBookingStatus} from '../../hooks/booking/useBookingStatus';
import {useNow} from '../../hooks/useNow';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';
import {statusLook} from './statusLook';
import {WrapUpSheet} from './WrapUpSheet';

type Props = {booking: Booking};

/** What is seldom needed: a step out of turn, or the way back. */
export function MoreActions({booking}: Props) {
  const {t} = useTranslation('booking');
  const {setStatus, undo} = useBookingStatus();
  const [isWrappingUp, setWrappingUp] = useState(false);
  const {status} = booking;
  const now = useNow().instant;
  const canUndo = statusAfterUndo(booking, now) !== null;
  const likely = likelySteps(booking, now);
  const unlikely = (['done', 'no_show'] as const).filter(
    step => canBecome(status, step) && !likely.includes(step),
  );
  if (!isOpen(status) && !canUndo) return null;

  return (
    <Section title={t('detail.more')}>
      <Card compact tone="neutral">
        {isOpen(status) && (
          <ListRow
            icon="cash-edit"
            title={t('wrapUp.title')}
            onPress={() => setWrappingUp(true)}
          />
        )}
        {canUndo && (
          <ListRow
            icon="undo"
            tone="neutral"
            title={t('detail.undo')}
            onPress={() => undo(booking)}
          />
        )}
        {unlikely.map(step => (
          <ListRow
            key={step}
            icon={statusLook(step).icon}
            tone={statusLook(step).tone}
            title={t(`step.${step}`)}
            onPress={() => setStatus(booking, step)}
          />
        ))}
      </Card>
      {isWrappingUp && (
        <WrapUpSheet booking={booking} onClose={() => setWrappingUp(false)} />
      )}
    </Section>
  );
}
