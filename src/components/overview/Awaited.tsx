import {useTranslation} from 'react-i18next';
import {EmptyState} from '../common/EmptyState';
import {ErrorState} from '../common/ErrorState';
import {Skeleton} from '../common/Skeleton';

type Props = {
  failure: string | null;
  /** Absent while the device is offline. */
  retry?: () => void;
};

/** Stands in for figures that have not come. */
export function Awaited({failure, retry}: Props) {
  const {t} = useTranslation('overview');
  if (!failure) return <Skeleton rows={6} />;
  return retry ? (
    <ErrorState title={t('failed')} hint={failure} onRetry={retry} />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={t('offline.title')}
      hint={t('offline.hint')}
    />
  );
}
