import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {canBecome} from '../../domain/bookings/status';
import type {Booking} from '../../domain/model/booking';
import {Button} from '../common/Button';
import {Row} from '../common/Row';
import {CancelSheet} from './CancelSheet';

type Props = {booking: Booking};

/** Moves or cancels an open booking. */
export function PlanButtons({booking}: Props) {
  const {t} = useTranslation('booking');
  const navigation = useNavigation();
  const [isCancelling, setCancelling] = useState(false);
  const {id: bookingId, status} = booking;
  return (
    <Row wrap>
      <Button
        compact
        grow
        variant="secondary"
        tone="info"
        icon="calendar-arrow-right"
        label={t('detail.move')}
        onPress={() =>
          navigation.navigate('BookingForm', {bookingId, mode: 'move'})
        }
      />
      {canBecome(status, 'cancelled') && (
        <Button
          compact
          grow
          variant="secondary"
          tone="danger"
          icon="calendar-remove-outline"
          label={t('step.cancelled')}
          onPress={() => setCancelling(true)}
        />
      )}
      {isCancelling && (
        <CancelSheet booking={booking} onClose={() => setCancelling(false)} />
      )}
    </Row>
  );
}
