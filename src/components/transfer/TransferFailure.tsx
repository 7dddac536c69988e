import {useTranslation} from 'react-i18next';
import {isRefusal, Refusal} from '../../domain/refusal';
import {errorText} from '../../i18n/errorText';
import {Banner} from '../common/Banner';

type Props = {title: string; error: unknown};

/** Says why it failed, if it did, and at which line of the file. */
export function TransferFailure({title, error}: Props) {
  const {t} = useTranslation('clientImport');
  if (!error) return null;
  const reason = errorText(
    isRefusal(error, 'unreachable') ? 'needs_connection' : error,
  );
  const line = error instanceof Refusal && error.details.line;
  return (
    <Banner
      tone="danger"
      title={title}
      text={
        typeof line === 'number' ? t('start.failedAt', {line, reason}) : reason
      }
    />
  );
}
