import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MergeCandidates} from '../components/clients/MergeCandidates';
import {MergePreview} from '../components/clients/MergePreview';
import {MissingCard} from '../components/clients/MissingCard';
import {Button} from '../components/common/Button';
import {Screen} from '../components/common/Screen';
import {SearchField} from '../components/common/SearchField';
import {Skeleton} from '../components/common/Skeleton';
import {useClient} from '../hooks/clients/useClient';
import {useMergeClients} from '../hooks/clients/useMergeClients';
import type {ScreenProps} from '../navigation/routes';
import {cardParams} from '../utils/cardParams';

export default function ClientMergeScreen({
  navigation,
  route,
}: ScreenProps<'ClientMerge'>) {
  const {t} = useTranslation('clients');
  const client = useClient(cardParams.parse(route.params).clientId);
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const [keptId, setKeptId] = useState<string>();
  const chosen = useClient(chosenId);
  const merging = useMergeClients(clientId => {
    if (navigation.isFocused()) navigation.popTo('ClientCard', {clientId});
  });
  const header = {
    title: t('merge.title'),
    subtitle: client?.fullName,
    onBack: navigation.goBack,
  };

  if (merging.isBusy) {
    return (
      <Screen {...header}>
        <Skeleton />
      </Screen>
    );
  }
  if (!client) return <MissingCard />;
  if (!chosen) {
    return (
      <Screen
        {...header}
        scroll={false}
        toolbar={
          <SearchField
            label={t('list.search')}
            placeholder={t('list.searchHint')}
            value={query}
            onChangeText={setQuery}
          />
        }>
        <MergeCandidates
          client={client}
          query={query}
          onChoose={({id}) => setChosenId(id)}
        />
      </Screen>
    );
  }

  const [kept, other] =
    keptId === chosen.id ? [chosen, client] : [client, chosen];
  return (
    <Screen
      {...header}
      onBack={() => setChosenId(undefined)}
      footer={
        <Button
          icon="call-merge"
          label={t('merge.action')}
          onPress={() => merging.run({kept, other})}
        />
      }>
      <MergePreview
        cards={[client, chosen]}
        kept={kept}
        other={other}
        onKeep={setKeptId}
      />
    </Screen>
  );
}
