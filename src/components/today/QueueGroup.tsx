import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../domain/model/booking';
import {useSettled} from '../../hooks/useSettled';
import {Button} from '../common/Button';
import {Lanes} from '../common/Lanes';
import {Section} from '../common/Section';
import {QueueCard} from './QueueCard';

type Props = {
  title: string;
  bookings: readonly Booking[];
  /** Without it, an empty group is left out. */
  emptyHint?: string;
  /** How many cards show before she asks for the rest. */
  limit?: number;
  showDate?: boolean;
  onFinished?: (bookingId: string) => void;
};

/** A screenful, which is painted before the rest is built. */
const FIRST_CARDS = 4;

export function QueueGroup({
  title,
  bookings,
  emptyHint,
  limit = 30,
  ...card
}: Props) {
  const {t} = useTranslation('today');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? bookings : bookings.slice(0, limit);
  const drawn = useSettled(Infinity, FIRST_CARDS);
  if (bookings.length === 0) {
    return emptyHint ? (
      <Section title={title} count={0} hint={emptyHint} />
    ) : null;
  }
  return (
    <Section title={title} count={bookings.length}>
      <Lanes>
        {shown.slice(0, drawn).map(booking => (
          <QueueCard key={booking.id} bookingId={booking.id} {...card} />
        ))}
      </Lanes>
      {shown.length < bookings.length && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('showMore', {number: bookings.length - shown.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}
