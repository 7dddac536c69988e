import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {holdsSlot} from '../../domain/bookings/status';
import {serviceNamesOf} from '../../domain/diary/describe';
import {formatDate, formatHuf, formatTime} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {visitSpan} from '../../domain/schedule/footprint';
import {useGuestName, useShortName} from '../../hooks/booking/useGuestName';
import {useClient} from '../../hooks/clients/useClient';
import {reachOut} from '../../hooks/reachOut';
import {Avatar} from '../common/Avatar';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {IconLine} from '../common/IconLine';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';
import {AfterVisitButtons} from './AfterVisitButtons';
import {GuestWarning} from './GuestWarning';
import {MemberLabel} from './MemberLabel';
import {statusLook} from './statusLook';
import {StepButtons} from './StepButtons';
import {TimingTag} from './TimingTag';

type Props = {
  booking: Booking;
  showDate?: boolean;
  onFinished?: (bookingId: string) => void;
};

/** A booking with its next steps. Tapping it opens the detail. */
export function BookingCard({booking, showDate, onFinished}: Props) {
  const {t} = useTranslation('booking');
  const navigation = useNavigation();
  const fullName = useGuestName(booking);
  const name = useShortName(booking);
  const phone = useClient(booking.clientId)?.phone;
  const {id, status} = booking;
  const {tone, ...tab} = statusLook(status);
  const isAwaited = status === 'pending' || status === 'confirmed';

  const actions = holdsSlot(status) && (
    <Row wrap style={styles.fill}>
      {isAwaited && phone ? (
        <IconButton
          icon="phone-outline"
          tone={tone}
          label={t('guest.callName', {name})}
          onPress={() => reachOut('call', phone)}
        />
      ) : null}
      {status === 'done' ? (
        <AfterVisitButtons inCard booking={booking} />
      ) : (
        <StepButtons inCard booking={booking} onFinished={onFinished} />
      )}
    </Row>
  );

  return (
    <Card
      stripe
      tone={tone}
      tab={tab}
      actions={actions}
      testID={`booking-${id}`}
      style={styles.card}
      contentStyle={styles.content}
      onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}>
      <Row wrap style={styles.when}>
        {showDate && (
          <Text variant="item">{formatDate(booking.date, 'day')}</Text>
        )}
        <Text variant="name">
          {formatTime(booking.time)}
          <Text tone="muted">–{formatTime(visitSpan(booking).to)}</Text>
        </Text>
        <TimingTag booking={booking} />
        {booking.payment && (
          <Tag tone="accent" label={t(`payment.${booking.payment}`)} />
        )}
      </Row>
      <Row gap="md">
        <Avatar name={fullName} />
        <View style={styles.fill}>
          <Row>
            <Text variant="name" style={styles.fill}>
              {name}
            </Text>
            <Text variant="strong">{formatHuf(booking.totalPriceHuf)}</Text>
          </Row>
          <Row align="baseline">
            <Text
              variant="hint"
              tone="muted"
              numberOfLines={2}
              style={styles.fill}>
              {serviceNamesOf(booking)}
            </Text>
            <MemberLabel staffId={booking.staffId} />
          </Row>
        </View>
      </Row>
      <GuestWarning clientId={booking.clientId} />
      <IconLine icon="note-text-outline" text={booking.note} lines={2} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A browser then neither lays out nor paints those that are far out of sight.
  card: Platform.select<object>({
    web: {contentVisibility: 'auto', containIntrinsicHeight: 'auto 154px'},
    default: {},
  }),
  content: {gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 14},
  // Keeps clear of the status tab.
  when: {marginRight: 100, rowGap: 0},
  fill: {flex: 1, minWidth: 0},
});
