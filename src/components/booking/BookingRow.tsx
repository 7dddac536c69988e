import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {serviceNamesOf} from '../../domain/diary/describe';
import {formatDate, formatHuf, formatTime} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {visitSpan} from '../../domain/schedule/footprint';
import {useGuestName} from '../../hooks/booking/useGuestName';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';
import {GuestWarning} from './GuestWarning';
import {MemberLabel} from './MemberLabel';
import {statusLook} from './statusLook';

type Props = {
  booking: Booking;
  showDate?: boolean;
  /** Instead of opening the detail. */
  onPress?: (booking: Booking) => void;
  actions?: ReactNode;
};

/** A booking in a long list. */
export const BookingRow = memo(function BookingRow({
  booking,
  showDate,
  onPress,
  actions,
}: Props) {
  const navigation = useNavigation();
  const name = useGuestName(booking);
  const look = statusLook(booking.status);
  const openDetail = ({id}: Booking) =>
    navigation.navigate('BookingDetail', {bookingId: id});

  return (
    <Card
      compact
      stripe
      tone={look.tone}
      actions={actions}
      testID={`booking-row-${booking.id}`}
      contentStyle={styles.content}
      onPress={() => (onPress ?? openDetail)(booking)}>
      {showDate && (
        <Text variant="label" tone="muted">
          {formatDate(booking.date)}
        </Text>
      )}
      <Row align="flex-start">
        <View style={styles.times}>
          <Text variant="heading">{formatTime(booking.time)}</Text>
          <Text variant="hint" tone="muted">
            {formatTime(visitSpan(booking).to)}
          </Text>
        </View>
        <View style={styles.middle}>
          <Row wrap justify="space-between" style={styles.nameLine}>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Tag label={look.label} tone={look.tone} />
          </Row>
          <Row align="baseline">
            <Text
              variant="hint"
              tone="muted"
              numberOfLines={2}
              style={styles.services}>
              {serviceNamesOf(booking)}
            </Text>
            <Text variant="strong">{formatHuf(booking.totalPriceHuf)}</Text>
          </Row>
          <MemberLabel staffId={booking.staffId} />
        </View>
      </Row>
      <GuestWarning clientId={booking.clientId} />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {paddingLeft: spacing.lg},
  times: {minWidth: 46},
  middle: {flex: 1, gap: 2},
  nameLine: {rowGap: 2},
  services: {flex: 1, minWidth: 0},
});
