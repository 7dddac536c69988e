import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Client} from '../../domain/model/client';
import {Banner} from '../common/Banner';
import {Card} from '../common/Card';
import {IconDisc} from '../common/IconDisc';
import {Row} from '../common/Row';
import {Text} from '../common/Text';

const TEXTS = [
  {field: 'preferences', icon: 'heart-outline'},
  {field: 'notes', icon: 'note-text-outline'},
] as const;

type Props = {client: Client};

export function CardNotes({client}: Props) {
  const {t} = useTranslation('clients');
  const written = TEXTS.filter(({field}) => client[field]);
  return (
    <>
      {client.warning ? (
        <Banner tone="danger" icon="alert" title={client.warning} />
      ) : null}
      {written.length > 0 && (
        <Card>
          {written.map(({field, icon}) => (
            <Row key={field} gap="md" align="flex-start">
              <IconDisc icon={icon} size={32} />
              <View style={styles.texts}>
                <Text variant="label" tone="muted">
                  {t(`fields.${field}`)}
                </Text>
                <Text selectable>{client[field]}</Text>
              </View>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
