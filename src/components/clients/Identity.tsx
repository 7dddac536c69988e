import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shortNameOf} from '../../domain/clients/cards';
import type {Client} from '../../domain/model/client';
import {formatPhone} from '../../domain/phones';
import {Avatar} from '../common/Avatar';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

type Props = {client: Client};

export function Identity({client}: Props) {
  const {t} = useTranslation('clients');
  const {fullName, phone, email} = client;
  return (
    <Row gap="lg">
      <Avatar name={fullName} size={64} />
      <View style={styles.texts}>
        <Text variant="figure" level={2}>
          {fullName}
        </Text>
        {compact([phone && formatPhone(phone), email]).map(address => (
          <Text key={address} selectable>
            {address}
          </Text>
        ))}
        <Text variant="hint" tone="muted">
          {t('card.shownAs', {name: shortNameOf(client)})}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({texts: {flex: 1, gap: 2}});
