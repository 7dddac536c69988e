import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientList} from '../components/clients/ClientList';
import {ClientSearchField} from '../components/clients/ClientSearchField';
import {CallButton} from '../components/clients/ContactButtons';
import {NoClients} from '../components/clients/NoClients';
import {Chip} from '../components/common/Chip';
import {ChipRow} from '../components/common/ChipRow';
import {Fab} from '../components/common/Fab';
import {IconButton} from '../components/common/IconButton';
import {ScreenBody} from '../components/common/ScreenBody';
import {ScreenFrame} from '../components/common/ScreenFrame';
import {type Segment, SEGMENT_NAMES} from '../domain/clients/segments';
import type {Client} from '../domain/model/client';
import {useClientList} from '../hooks/clients/useClientList';
import {useCan} from '../hooks/team/useTeam';
import {useLayout} from '../hooks/useLayout';
import type {TabScreenProps} from '../navigation/routes';
import {useSalonStore} from '../store/salonStore';

const renderCall = (client: Client) => <CallButton client={client} />;

export default function ClientsScreen({navigation}: TabScreenProps<'Clients'>) {
  const {t} = useTranslation('clients');
  const canImport = useCan('manageClients');
  const hasAny = useSalonStore(({clients}) => clients.size > 0);
  return (
    <ScreenFrame
      title={t('list.title')}
      actions={
        hasAny &&
        canImport && (
          <IconButton
            icon="tray-arrow-down"
            label={t('list.import')}
            onPress={() => navigation.navigate('ClientImport')}
          />
        )
      }>
      <Directory hasAny={hasAny} />
    </ScreenFrame>
  );
}

function Directory({hasAny}: {hasAny: boolean}) {
  const {t} = useTranslation('clients');
  const navigation = useNavigation();
  const {isDesk} = useLayout();
  const [query, setQuery] = useState('');
  const [segment, setSegment] = useState<Segment>('all');
  const {clients, counts} = useClientList(query, segment);
  const onlyMatch = clients.length === 1 ? clients[0] : undefined;
  const open = useCallback(
    ({id}: Client) => navigation.navigate('ClientCard', {clientId: id}),
    [navigation],
  );

  return (
    <ScreenBody
      width="wide"
      scroll={false}
      toolbar={
        hasAny && (
          <>
            <ClientSearchField
              initial={query}
              onSearch={setQuery}
              onSubmit={() => onlyMatch && open(onlyMatch)}
            />
            <ChipRow scroll label={t('list.filters')}>
              {SEGMENT_NAMES.map(name => (
                <Chip
                  key={name}
                  label={t(`segments.${name}`)}
                  count={counts[name] ?? 0}
                  selected={name === segment}
                  onPress={() => setSegment(name)}
                />
              ))}
            </ChipRow>
          </>
        )
      }
      fab={
        clients.length > 0 && (
          <Fab
            label={t('list.add')}
            onPress={() => navigation.navigate('ClientForm')}
          />
        )
      }>
      <ClientList
        hasFab
        clients={clients}
        columns={isDesk ? 2 : 1}
        filterKey={`${segment} ${query}`}
        hint={
          segment === 'all' || !hasAny
            ? undefined
            : t(`segmentHints.${segment}`)
        }
        empty={
          <NoClients
            hasAny={hasAny}
            query={query}
            segment={segment}
            onShowAll={() => setSegment('all')}
          />
        }
        onPress={open}
        renderEnd={renderCall}
      />
    </ScreenBody>
  );
}
