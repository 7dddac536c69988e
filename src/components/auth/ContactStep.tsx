import {noop} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {authOperations} from '../../domain/operations/auth';
import type {SignIn} from '../../hooks/account/useSignIn';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {Button} from '../common/Button';
import {FormTextField} from '../common/FormTextField';
import {Text} from '../common/Text';
import {SignInFailure} from './SignInFailure';

type Props = Pick<SignIn, 'sending'>;

export function ContactStep({sending}: Props) {
  const {t} = useTranslation('auth');
  const {control, submit} = useCheckedForm(
    authOperations.requestCode.input,
    {contact: sending.variables ?? ''},
    ({contact}) => sending.mutateAsync(contact).catch(noop),
  );
  return (
    <>
      <Text variant="title" level={2}>
        {t('title')}
      </Text>
      <Text tone="muted">{t('intro')}</Text>
      <FormTextField
        control={control}
        name="contact"
        label={t('contact')}
        icon="account-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        onSubmit={submit}
      />
      <SignInFailure error={sending.error} onRetry={submit} />
      <Button
        label={t('sendCode')}
        loading={sending.isPending}
        onPress={submit}
      />
    </>
  );
}
