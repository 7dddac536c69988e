import {useTranslation} from 'react-i18next';
import {Banner} from '../components/common/Banner';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {Screen} from '../components/common/Screen';
import {Skeleton} from '../components/common/Skeleton';
import {useSignOut} from '../hooks/account/useAccount';
import {useConnectionStore} from '../store/connectionStore';

/** Shown until this device has its first copy of the salon. */
export default function FirstSyncScreen() {
  const {t} = useTranslation(['shell', 'account']);
  const signOut = useSignOut();
  const status = useConnectionStore(state => state.status);
  return (
    <Screen title={t('appName')}>
      {status === 'offline' || status === 'failing' ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t(`firstSync.${status}.title`)}
          hint={t(`firstSync.${status}.hint`)}>
          <Button
            variant="quiet"
            label={t('account:signOut.action')}
            onPress={signOut.run}
          />
        </EmptyState>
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
