import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useCan} from '../../hooks/team/useTeam';
import {EmptyState} from '../common/EmptyState';

export function NoServices() {
  const {t} = useTranslation('services', {keyPrefix: 'noneYet'});
  const navigation = useNavigation();
  const add = {
    label: t('action'),
    onPress: () => navigation.navigate('Services'),
  };
  return (
    <EmptyState
      icon="content-cut"
      title={t('title')}
      hint={t('hint')}
      action={useCan('manageSettings') ? add : undefined}
    />
  );
}
