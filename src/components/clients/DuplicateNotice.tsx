import {useTranslation} from 'react-i18next';
import type {Client} from '../../domain/model/client';
import {Card} from '../common/Card';
import {Text} from '../common/Text';
import {ClientChoiceRow} from './ClientChoiceRow';

type Props = {
  duplicates: readonly Client[];
  onChoose: (clientId: string) => void;
};

export function DuplicateNotice({duplicates, onChoose}: Props) {
  const {t} = useTranslation('clients');

  if (duplicates.length === 0) return null;
  return (
    <Card compact stripe tone="warning">
      <Text variant="strong" tone="warning" role="status">
        {t('duplicate.title')}
      </Text>
      <Text variant="hint" tone="muted">
        {t('duplicate.hint')}
      </Text>
      {duplicates.map(client => (
        <ClientChoiceRow key={client.id} client={client} onChoose={onChoose} />
      ))}
    </Card>
  );
}
