import {useTranslation} from 'react-i18next';
import {formatDate, formatSpan} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {visitSpan} from '../../domain/schedule/footprint';
import {Card} from '../common/Card';
import {Text} from '../common/Text';

type Props = {booking: Booking};

export function MovedBookingCard({booking}: Props) {
  const {t} = useTranslation('bookingForm');
  return (
    <Card stripe compact tone="info">
      <Text variant="name">
        {booking.clientName ?? booking.walkInName ?? t('title.walkIn')}
      </Text>
      <Text tone="muted">
        {booking.services.map(line => line.nameSnapshot).join(' + ')}
      </Text>
      <Text variant="strong">
        {formatDate(booking.date)} {formatSpan(visitSpan(booking))}
      </Text>
    </Card>
  );
}
