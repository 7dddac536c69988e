import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../domain/refusal';
import {errorText} from '../../i18n/errorText';
import {Banner} from '../common/Banner';

type Props = {error: Error | null; onRetry: () => void};

export function SignInFailure({error, onRetry}: Props) {
  const {t} = useTranslation(['auth', 'common']);
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      title={
        isRefusal(error, 'unreachable') ? t('unreachable') : errorText(error)
      }
      action={{label: t('common:retry'), onPress: onRetry}}
    />
  );
}
