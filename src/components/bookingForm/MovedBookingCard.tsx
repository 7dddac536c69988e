import {serviceNamesOf} from '../../domain/diary/describe';
import {formatDate, formatSpan} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {visitSpan} from '../../domain/schedule/footprint';
import {useGuestName} from '../../hooks/booking/useGuestName';
import {Card} from '../common/Card';
import {Text} from '../common/Text';

type Props = {booking: Booking};

export function MovedBookingCard({booking}: Props) {
  const name = useGuestName(booking);
  return (
    <Card stripe compact tone="info">
      <Text variant="name">{name}</Text>
      <Text tone="muted">{serviceNamesOf(booking)}</Text>
      <Text variant="strong">
        {formatDate(booking.date)} {formatSpan(visitSpan(booking))}
      </Text>
    </Card>
  );
}
