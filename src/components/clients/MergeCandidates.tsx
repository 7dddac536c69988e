import {union} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {likelyDuplicates} from '../../domain/clients/search';
import type {Client} from '../../domain/model/client';
import {
  useClientDirectory,
  useClientSearch,
} from '../../hooks/clients/useClientSearch';
import {EmptyState} from '../common/EmptyState';
import {Tag} from '../common/Tag';
import {ClientList} from './ClientList';

type Props = {client: Client; query: string; onChoose: (other: Client) => void};

/** The other cards, led by those that are probably hers until she searches. */
export function MergeCandidates({client, query, onChoose}: Props) {
  const {t} = useTranslation('clients');
  const likely = likelyDuplicates(useClientDirectory(), client);
  const found = useClientSearch(query);
  return (
    <ClientList
      clients={(query ? found : union(likely, found)).filter(
        ({id}) => id !== client.id,
      )}
      filterKey={query}
      hint={t('merge.choose')}
      empty={
        <EmptyState
          icon="account-search-outline"
          title={t('merge.nobody')}
          hint={t('list.noMatch.hint')}
        />
      }
      onPress={onChoose}
      renderEnd={card =>
        likely.includes(card) && (
          <Tag tone="warning" label={t('merge.likely')} />
        )
      }
    />
  );
}
