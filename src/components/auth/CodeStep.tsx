import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type Contact, isEmail} from '../../domain/contacts';
import {formatPhone} from '../../domain/phones';
import {Refusal} from '../../domain/refusal';
import type {SignIn} from '../../hooks/account/useSignIn';
import {errorText} from '../../i18n/errorText';
import {Button} from '../common/Button';
import {CodeInput} from '../common/CodeInput';
import {Row} from '../common/Row';
import {Text} from '../common/Text';
import {SignInFailure} from './SignInFailure';

type Props = Omit<SignIn, 'sentTo'> & {contact: Contact};

export function CodeStep({contact, sending, verifying, startOver}: Props) {
  const {t} = useTranslation('auth');
  const [code, setCode] = useState('');
  const {error} = verifying;
  const isAboutCode =
    error instanceof Refusal && error.details.field === 'code';
  const verify = (typed: string) => verifying.mutate({contact, code: typed});

  function resend() {
    setCode('');
    sending.mutate(contact);
  }

  return (
    <>
      <Text variant="title" level={2}>
        {t('codeTitle')}
      </Text>
      <Text tone="muted">
        {t('codeSent', {
          contact: isEmail(contact) ? contact : formatPhone(contact),
        })}
      </Text>
      <CodeInput
        autoFocus
        label={t('code')}
        hint={t('codeHint')}
        error={isAboutCode ? errorText(error) : undefined}
        value={code}
        onChange={setCode}
        onComplete={verify}
      />
      <SignInFailure
        error={isAboutCode ? null : error}
        onRetry={() => verify(code)}
      />
      <SignInFailure error={sending.error} onRetry={resend} />
      <Button
        label={t('title')}
        loading={verifying.isPending || verifying.isSuccess}
        onPress={() => verify(code)}
      />
      <Row wrap justify="center">
        <Button
          variant="quiet"
          label={t('resend')}
          loading={sending.isPending}
          onPress={resend}
        />
        <Button variant="quiet" label={t('otherContact')} onPress={startOver} />
      </Row>
    </>
  );
}
