import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSignOut} from '../../hooks/account/useAccount';
import {Divider} from '../common/Divider';
import {ListRow} from '../common/ListRow';
import {Sheet} from '../common/Sheet';
import {ThemeSwitch} from '../settings/ThemeSwitch';
import {IdentityCard} from './IdentityCard';

type Props = {onClose: () => void};

export function AccountMenuSheet({onClose}: Props) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const signOut = useSignOut();
  const open = (screen: 'Account' | 'PublicPage' | 'Help') => () => {
    onClose();
    navigation.navigate(screen);
  };
  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      <IdentityCard />
      <ThemeSwitch />
      <ListRow
        icon="account-circle-outline"
        title={t('title')}
        onPress={open('Account')}
      />
      <ListRow
        icon="qrcode"
        title={t('menu.link')}
        onPress={open('PublicPage')}
      />
      <ListRow
        icon="help-circle-outline"
        title={t('menu.help')}
        onPress={open('Help')}
      />
      <Divider />
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('signOut.action')}
        onPress={signOut.run}
      />
    </Sheet>
  );
}
