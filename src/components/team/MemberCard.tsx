import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {Staff} from '../../domain/model/staff';
import {useMe} from '../../hooks/team/useTeam';
import {Avatar} from '../common/Avatar';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {describeWeeks} from '../rota/describe';
import {MemberTags} from './MemberTags';

type Props = {member: Staff; onPress: () => void};

export function MemberCard({member, onPress}: Props) {
  const {t} = useTranslation('team');
  const {id, name, color} = member;
  const isMe = useMe().id === id;
  return (
    <Card onPress={onPress} contentStyle={styles.row}>
      <Avatar name={name} colorIndex={color} size={48} />
      <View style={styles.text}>
        <Text variant="name">{isMe ? t('me', {name}) : name}</Text>
        <MemberTags member={member} />
        <Text variant="hint" tone="muted">
          {describeWeeks(member)}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1, gap: spacing.xs},
});
