import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import type {Staff} from '../../domain/model/staff';
import {formatPhone} from '../../domain/phones';
import {reachOut} from '../../hooks/reachOut';
import {Avatar} from '../common/Avatar';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {MemberDetailsSheet} from './MemberDetailsSheet';
import {MemberTags} from './MemberTags';

type Props = {member: Staff; isEditable: boolean};

export function MemberProfile({member, isEditable}: Props) {
  const {t} = useTranslation('team');
  const [isEditing, setEditing] = useState(false);
  const {name, color, phone, email} = member;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} colorIndex={color} size={56} />
        <View style={styles.text}>
          <Text variant="figure">{name}</Text>
          <MemberTags member={member} />
        </View>
        {isEditable && (
          <IconButton
            icon="pencil-outline"
            tone="accent"
            label={t('details.title')}
            onPress={() => setEditing(true)}
          />
        )}
      </Row>
      {phone ? (
        <ListRow
          icon="phone-outline"
          title={formatPhone(phone)}
          onPress={() => reachOut('call', phone)}
        />
      ) : null}
      {email ? (
        <ListRow
          icon="email-outline"
          title={email}
          onPress={() => reachOut('mail', email)}
        />
      ) : null}
      {isEditing && (
        <MemberDetailsSheet member={member} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: spacing.xs},
});
