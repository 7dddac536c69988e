import {useTranslation} from 'react-i18next';
import {useNotificationPermission} from '../../hooks/messages/useNotificationPermission';
import {device} from '../../services';
import {showFailure} from '../../utils/toast';
import {Banner} from '../common/Banner';

export function NotificationBanner() {
  const {t} = useTranslation('settings', {keyPrefix: 'notifications'});
  const {status} = useNotificationPermission();
  if (status !== 'denied') return null;
  const {openSettings} = device().notifications;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('denied')}
      text={t(openSettings ? 'deniedOnPhone' : 'deniedInBrowser')}
      action={
        openSettings && {
          label: t('openSettings'),
          onPress: () => void openSettings().catch(showFailure),
        }
      }
    />
  );
}
