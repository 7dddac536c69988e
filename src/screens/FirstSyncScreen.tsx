import {useTranslation} from 'react-i18next';
import {Banner} from '../components/common/Banner';
import {EmptyState} from '../components/common/EmptyState';
import {Screen} from '../components/common/Screen';
import {Skeleton} from '../components/common/Skeleton';
import {useConnectionStore} from '../store/connectionStore';
import {signOut} from '../store/sessionStore';

/** Shown until this device has its first copy of the salon. */
export default function FirstSyncScreen() {
  const {t} = useTranslation('shell');
  const isOffline = useConnectionStore(({status}) => status === 'offline');
  return (
    <Screen title={t('appName')}>
      {isOffline ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('firstSync.title')}
          hint={t('firstSync.hint')}
          action={{
            label: t('firstSync.signOut'),
            onPress: () => void signOut(),
          }}
        />
      ) : (
        <>
          <Banner
            icon="cloud-download-outline"
            title={t('firstSync.loading')}
            text={t('firstSync.loadingHint')}
          />
          <Skeleton rows={4} />
        </>
      )}
    </Screen>
  );
}
