import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';

type Props = {
  /** What is missing because of it. */
  title?: string;
  failure: string | null;
  retry?: () => void;
  flush?: boolean;
};

/** For a part of a screen that could not be loaded. Nothing without a failure. */
export function LoadFailure({title, failure, retry, flush}: Props) {
  const {t} = useTranslation();
  if (!failure) return null;
  return (
    <Banner
      flush={flush}
      tone="warning"
      icon="cloud-off-outline"
      title={title ?? t('failed.title')}
      text={failure}
      action={retry && {label: t('retry'), onPress: retry}}
    />
  );
}
