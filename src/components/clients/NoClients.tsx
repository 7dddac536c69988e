import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Segment} from '../../domain/clients/segments';
import {useCan} from '../../hooks/team/useTeam';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';

type Props = {
  hasAny: boolean;
  query: string;
  segment: Segment;
  onShowAll: () => void;
};

export function NoClients({hasAny, query, segment, onShowAll}: Props) {
  const {t} = useTranslation('clients');
  const navigation = useNavigation();
  const canImport = useCan('manageClients');

  if (!hasAny) {
    return (
      <EmptyState
        icon="account-heart-outline"
        title={t('list.empty.title')}
        hint={t('list.empty.hint')}
        action={{
          label: t('list.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('ClientForm'),
        }}>
        {canImport && (
          <Button
            variant="quiet"
            icon="tray-arrow-down"
            label={t('list.import')}
            onPress={() => navigation.navigate('ClientImport')}
          />
        )}
      </EmptyState>
    );
  }
  return segment === 'all' ? (
    <EmptyState
      icon="account-search-outline"
      title={t('list.noMatch.title')}
      hint={t('list.noMatch.hint')}
      action={{
        label: t('list.noMatch.add'),
        onPress: () => navigation.navigate('ClientForm', {searched: query}),
      }}
    />
  ) : (
    <EmptyState
      icon="filter-outline"
      title={t('list.noneHere.title')}
      action={{label: t('list.noneHere.showAll'), onPress: onShowAll}}
    />
  );
}
