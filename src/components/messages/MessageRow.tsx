import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, type ToneName} from '../../config/tokens';
import {outlookOf} from '../../domain/messages/outlook';
import type {Booking} from '../../domain/model/booking';
import type {BookingMessage} from '../../domain/operations/messages';
import {useClient} from '../../hooks/clients/useClient';
import {useNow} from '../../hooks/useNow';
import type {IconName} from '../../types/icon';
import {Row} from '../common/Row';
import {RowText} from '../common/RowText';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';
import {SendMyselfButton} from './SendMyselfButton';
import {useMomentText} from './useMomentText';

const STATES = {
  queued: {tone: 'info', icon: 'clock-outline'},
  retrying: {tone: 'warning', icon: 'refresh'},
  blocked: {tone: 'neutral', icon: 'minus-circle-outline'},
  sent: {tone: 'accent', icon: 'check'},
  failed: {tone: 'danger', icon: 'alert-circle-outline'},
  skipped: {tone: 'neutral', icon: 'minus-circle-outline'},
} satisfies Record<string, {tone: ToneName; icon: IconName}>;

type Props = {message: BookingMessage; booking: Booking};

export function MessageRow({message, booking}: Props) {
  const {t} = useTranslation('messages');
  const {id, kind, at} = message;
  const moment = useMomentText(at);
  const {state, reason} = outlookOf(message, useClient(booking.clientId));
  const isInTime = useNow().instant < Date.parse(booking.start);
  return (
    <View role="listitem" style={styles.message}>
      <Row>
        <RowText title={t(`kinds.${kind}`)} hint={moment} />
        <Tag label={t(`states.${state}`)} {...STATES[state]} />
      </Row>
      {reason && (
        <Text variant="hint" tone={STATES[state].tone}>
          {t(`reasons.${reason}`)}
        </Text>
      )}
      {state === 'failed' && isInTime && (
        <Row>
          <SendMyselfButton messageId={id} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({message: {gap: spacing.xs}});
