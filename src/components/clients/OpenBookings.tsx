import {useNavigation} from '@react-navigation/native';
import {partition} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/tokens';
import {formatStart, serviceNamesOf} from '../../domain/diary/describe';
import type {Booking} from '../../domain/model/booking';
import {useToday} from '../../hooks/useNow';
import {MemberLabel} from '../booking/MemberLabel';
import {statusLook} from '../booking/statusLook';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Section} from '../common/Section';
import {Tag} from '../common/Tag';

const SHOWN_AT_FIRST = 2;

function OpenBookingCard({booking}: {booking: Booking}) {
  const navigation = useNavigation();
  const {tone, label} = statusLook(booking.status);
  return (
    <Card
      compact
      stripe
      tone={tone}
      contentStyle={styles.content}
      onPress={() =>
        navigation.navigate('BookingDetail', {bookingId: booking.id})
      }>
      <Row align="flex-start">
        <RowText
          variant="heading"
          title={formatStart(booking)}
          hint={serviceNamesOf(booking)}
        />
        <Tag tone={tone} label={label} />
      </Row>
      <MemberLabel staffId={booking.staffId} />
    </Card>
  );
}

function Group({title, bookings}: {title: string; bookings: Booking[]}) {
  const {t} = useTranslation('clients');
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const more = bookings.length - count;
  if (bookings.length === 0) return null;
  return (
    <Section title={title} count={bookings.length}>
      {bookings.slice(0, count).map(booking => (
        <OpenBookingCard key={booking.id} booking={booking} />
      ))}
      {more > 0 && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('coming.showAll', {more})}
          onPress={() => setCount(Infinity)}
        />
      )}
    </Section>
  );
}

export function OpenBookings({bookings}: {bookings: readonly Booking[]}) {
  const {t} = useTranslation('clients');
  const today = useToday();
  const [coming, unclosed] = partition(bookings, ({date}) => date >= today);
  return (
    <>
      <Group title={t('coming.title')} bookings={coming} />
      <Group title={t('coming.unclosed')} bookings={unclosed} />
    </>
  );
}

const styles = StyleSheet.create({content: {paddingLeft: spacing.lg}});
