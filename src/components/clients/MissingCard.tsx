import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/Screen';

export function MissingCard() {
  const {t} = useTranslation('clients');
  const navigation = useNavigation();
  return (
    <Screen title={t('card.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="account-off-outline"
        tone="neutral"
        title={t('card.missing.title')}
        hint={t('card.missing.hint')}
        action={{
          label: t('card.missing.action'),
          onPress: () =>
            navigation.navigate('Tabs', {screen: 'Clients'}, {pop: true}),
        }}
      />
    </Screen>
  );
}
