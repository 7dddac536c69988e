import {useTranslation} from 'react-i18next';
import {Banner} from '../common/Banner';

type Props = {title: string; failure: string | null; retry?: () => void};

/** Says which part of a card the server could not give, if any. */
export function Unavailable({title, failure, retry}: Props) {
  const {t} = useTranslation();
  if (!failure) return null;
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title={title}
      text={failure}
      action={retry && {label: t('retry'), onPress: retry}}
    />
  );
}
