import {useTranslation} from 'react-i18next';
import {useConnectionStore} from '../../store/connectionStore';
import {Banner} from '../common/Banner';

export function OfflineBanner() {
  const {t} = useTranslation('shell');
  const isOffline = useConnectionStore(({status}) => status === 'offline');
  if (!isOffline) return null;
  return (
    <Banner
      flush
      tone="warning"
      icon="cloud-off-outline"
      title={t('offline')}
    />
  );
}
