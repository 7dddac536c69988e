import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatPhone} from '../../domain/phones';
import {useSalon} from '../../hooks/salon/useSalon';
import {useMe} from '../../hooks/team/useTeam';
import {Avatar} from '../common/Avatar';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

export function IdentityCard() {
  const {t} = useTranslation('team');
  const {name, color, role, email, phone} = useMe();
  const salon = useSalon();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} colorIndex={color} size={56} />
        <View style={styles.texts}>
          <Text variant="name">{name}</Text>
          <Text variant="hint">
            {t(`roles.${role}`)} · {salon.name}
          </Text>
          <Text variant="hint" tone="muted">
            {email ?? (phone && formatPhone(phone))}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1, gap: 2},
});
