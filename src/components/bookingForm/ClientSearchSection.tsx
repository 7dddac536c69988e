import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {findClients, recentClients} from '../../domain/clients/search';
import {useClientDirectory} from '../../hooks/clients/useClientSearch';
import {ClientChoiceRow} from '../clients/ClientChoiceRow';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {Field} from '../common/Field';
import {ListRow} from '../common/ListRow';
import {SearchField} from '../common/SearchField';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {QuickClientSheet} from './QuickClientSheet';

const SHOWN = 5;

type Props = {
  error?: string;
  onChoose: (clientId: string) => void;
  /** The way out without choosing. */
  children: ReactNode;
};

export function ClientSearchSection({error, onChoose, children}: Props) {
  const {t} = useTranslation(['bookingForm', 'clients']);
  const [typed, setTyped] = useState('');
  const [isAdding, setAdding] = useState(false);
  const directory = useClientDirectory();
  const query = typed.trim();
  const clients = useMemo(
    () =>
      query ? findClients(directory, query) : recentClients(directory, SHOWN),
    [directory, query],
  );

  function add() {
    // A sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    setAdding(true);
  }

  function takeOnlyMatch() {
    const [first, second] = clients;
    if (!query || second) return;
    if (first) onChoose(first.id);
    else add();
  }

  return (
    <Section
      title={t('client.title')}
      action={{label: t('client.new'), icon: 'plus', onPress: add}}>
      <Field
        hideLabel
        label={t('clients:list.search')}
        error={error}
        hint={directory.cards.size === 0 ? t('client.none') : undefined}>
        <SearchField
          label={t('clients:list.search')}
          placeholder={t('clients:list.searchHint')}
          value={typed}
          onChangeText={setTyped}
          onSubmit={takeOnlyMatch}
        />
      </Field>
      {query ? (
        <Card compact>
          {clients.slice(0, SHOWN).map(client => (
            <ClientChoiceRow
              key={client.id}
              client={client}
              onChoose={onChoose}
            />
          ))}
          {clients.length > SHOWN && (
            <Text variant="hint" tone="muted" align="center">
              {t('client.more', {number: clients.length - SHOWN})}
            </Text>
          )}
          <ListRow
            icon="account-plus-outline"
            title={t('client.add', {query})}
            onPress={add}
          />
        </Card>
      ) : (
        clients.length > 0 && (
          <ChipRow label={t('client.recent')}>
            {clients.map(({id, fullName}) => (
              <Chip key={id} label={fullName} onPress={() => onChoose(id)} />
            ))}
          </ChipRow>
        )
      )}
      {children}
      {isAdding && (
        <QuickClientSheet
          typed={query}
          onChoose={onChoose}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
