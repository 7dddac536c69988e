import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {Booking} from '../../domain/model/booking';
import {useBookingMessages} from '../../hooks/messages/useMessages';
import {Card} from '../common/Card';
import {LoadFailure} from '../common/LoadFailure';
import {Section} from '../common/Section';
import {Skeleton} from '../common/Skeleton';
import {Text} from '../common/Text';
import {MessageRow} from './MessageRow';

type Props = {booking: Booking};

function whyNone({notify, status}: Booking) {
  if (!notify) return 'off';
  return status === 'pending' ? 'pending' : 'none';
}

function MessageList({booking}: Props) {
  const {t} = useTranslation('messages');
  const {data: messages, failure, retry} = useBookingMessages(booking);

  if (!messages) {
    return failure ? (
      <LoadFailure failure={failure} retry={retry} />
    ) : (
      <Skeleton rows={1} />
    );
  }
  return (
    <Card>
      {messages.length === 0 ? (
        <Text tone="muted">{t(`ofBooking.${whyNone(booking)}`)}</Text>
      ) : (
        <View role="list" style={styles.list}>
          {messages.map(message => (
            <MessageRow key={message.id} message={message} booking={booking} />
          ))}
        </View>
      )}
    </Card>
  );
}

/** Each text to the booking's guest, and what became of it. */
export function BookingMessages({booking}: Props) {
  const {t} = useTranslation('messages');
  if (booking.source === 'walkin' || !booking.clientId) return null;
  return (
    <Section title={t('ofBooking.title')}>
      <MessageList key={booking.id} booking={booking} />
    </Section>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.lg}});
