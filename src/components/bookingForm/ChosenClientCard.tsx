import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/tokens';
import {useClient} from '../../hooks/clients/useClient';
import {clientFacts} from '../clients/ClientChoiceRow';
import {Avatar} from '../common/Avatar';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

type Props = {
  clientId: string;
  /** Her name on the booking, for when the card is out of reach. */
  knownAs?: string | null;
  onChange: () => void;
};

export function ChosenClientCard({clientId, knownAs, onChange}: Props) {
  const {t} = useTranslation(['bookingForm', 'booking']);
  const client = useClient(clientId);
  const name = client?.fullName ?? knownAs ?? t('booking:guest.deleted');
  return (
    <Card compact contentStyle={styles.content}>
      <Row gap="md">
        <Avatar name={name} />
        <View style={styles.texts}>
          <Text variant="name">{name}</Text>
          {client && (
            <Text variant="hint" tone="muted">
              {clientFacts(client)}
            </Text>
          )}
        </View>
        <Button variant="quiet" label={t('client.change')} onPress={onChange} />
      </Row>
      {client?.warning ? (
        <Banner tone="danger" icon="alert" title={client.warning} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  texts: {flex: 1},
});
