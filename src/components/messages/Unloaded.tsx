import {useTranslation} from 'react-i18next';
import {Banner} from '../common/Banner';
import {Skeleton} from '../common/Skeleton';

type Props = {failure: string | null; reload: () => void};

/** Stands in for one card of a screen whose other parts work without it. */
export function Unloaded({failure, reload}: Props) {
  const {t} = useTranslation();
  if (!failure) return <Skeleton rows={1} />;
  return (
    <Banner
      tone="neutral"
      title={failure}
      action={{label: t('retry'), onPress: reload}}
    />
  );
}
