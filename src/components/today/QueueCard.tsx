import {type ComponentProps, memo} from 'react';
import {useSalonStore} from '../../store/salonStore';
import {BookingCard} from '../booking/BookingCard';
import {Lane} from '../common/Lanes';

type Props = Omit<ComponentProps<typeof BookingCard>, 'booking'> & {
  bookingId: string;
};

/** Follows its booking by itself, without waiting for its group. */
export const QueueCard = memo(function QueueCard({bookingId, ...card}: Props) {
  const booking = useSalonStore(({bookings}) => bookings.get(bookingId));
  return (
    booking && (
      <Lane>
        <BookingCard booking={booking} {...card} />
      </Lane>
    )
  );
});
