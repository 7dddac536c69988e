import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, type ToneName} from '../../config/tokens';
import type {BookingMessage} from '../../domain/operations/messages';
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
  sent: {tone: 'accent', icon: 'check'},
  failed: {tone: 'danger', icon: 'alert-circle-outline'},
  skipped: {tone: 'neutral', icon: 'minus-circle-outline'},
} satisfies Record<string, {tone: ToneName; icon: IconName}>;

type Props = {
  message: BookingMessage;
  /** Whether a failed one is still worth sending by hand. */
  isInTime: boolean;
};

export function MessageRow({message, isInTime}: Props) {
  const {t} = useTranslation('messages');
  const {id, kind, status, attempts, reason} = message;
  const moment = useMomentText(message.at);
  const state = status === 'queued' && attempts > 0 ? 'retrying' : status;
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
      {status === 'failed' && isInTime && (
        <Row>
          <SendMyselfButton messageId={id} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({message: {gap: spacing.xs}});
