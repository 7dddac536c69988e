import {useNavigation} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, type ToneName} from '../../config/tokens';
import type {InboxItem} from '../../domain/model/inbox';
import {markRead} from '../../hooks/messages/useInbox';
import {useMe} from '../../hooks/team/useTeam';
import {canOpen} from '../../navigation/routes';
import type {IconName} from '../../types/icon';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';
import {Text} from '../common/Text';
import {SendMyselfButton} from './SendMyselfButton';
import {useMomentText} from './useMomentText';

const LOOKS: Record<InboxItem['kind'], {icon: IconName; tone: ToneName}> = {
  new_request: {icon: 'calendar-question', tone: 'warning'},
  online_booking: {icon: 'calendar-check', tone: 'accent'},
  guest_moved: {icon: 'calendar-arrow-right', tone: 'info'},
  guest_cancelled: {icon: 'calendar-remove', tone: 'danger'},
  member_joined: {icon: 'account-plus-outline', tone: 'violet'},
  message_failed: {icon: 'message-alert-outline', tone: 'danger'},
  allowance_low: {icon: 'gauge-low', tone: 'warning'},
  allowance_spent: {icon: 'gauge-empty', tone: 'danger'},
  codes_capped: {icon: 'gauge-empty', tone: 'danger'},
};

type Props = {item: InboxItem};

export function InboxCard({item}: Props) {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  const me = useMe();
  const moment = useMomentText(item.createdAt);
  const {kind, bookingId, messageId, read} = item;
  const {icon, tone} = LOOKS[kind];
  const subject = kind === 'member_joined' ? 'Team' : 'Messages';

  // Offline it simply stays unread, which is no reason to interrupt her.
  const noteRead = () => void markRead(read ? [] : [item]).catch(noop);

  function open() {
    noteRead();
    if (bookingId) navigation.navigate('BookingDetail', {bookingId});
    else if (canOpen(me, subject)) navigation.navigate(subject);
  }

  return (
    <Card
      tone={read ? 'neutral' : tone}
      stripe={!read}
      onPress={open}
      style={styles.card}
      actions={
        messageId && (
          <SendMyselfButton messageId={messageId} onOpened={noteRead} />
        )
      }>
      <Row gap="md" align="flex-start">
        <IconDisc icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant={read ? 'item' : 'button'}>{item.title}</Text>
          <Text>{item.body}</Text>
          <Text variant="hint" tone="muted">
            {moment}
          </Text>
        </View>
        {!read && <Tag label={t('new')} tone={tone} solid />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md},
  texts: {flex: 1, gap: 2},
});
