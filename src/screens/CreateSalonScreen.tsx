import {useTranslation} from 'react-i18next';
import {Banner} from '../components/common/Banner';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {FormTextField} from '../components/common/FormTextField';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {Text} from '../components/common/Text';
import {useFormField} from '../components/common/useFormField';
import {OpeningHoursGrid} from '../components/salon/OpeningHoursGrid';
import {SalonTypeField} from '../components/salon/SalonTypeField';
import {SlugField} from '../components/salon/SlugField';
import {SetupIntro} from '../components/setup/SetupIntro';
import {useDeleteAccount, useSignOut} from '../hooks/account/useAccount';
import {useCreateSalon} from '../hooks/salon/useCreateSalon';
import {useSessionStore} from '../store/sessionStore';

export default function CreateSalonScreen() {
  const {t} = useTranslation(['salon', 'auth', 'account']);
  const invitation = useSessionStore(state => state.invitation);
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount(t('account:delete.withoutSalon'));
  const {control, submit, formState, followName} = useCreateSalon();
  const type = useFormField(control, 'type');
  const hours = useFormField(control, 'hours');

  return (
    <Screen
      title={t('create.title')}
      actions={
        <Button
          variant="quiet"
          label={t('account:signOut.action')}
          onPress={signOut.run}
        />
      }
      footer={
        <Button
          label={t('create.submit')}
          loading={formState.isSubmitting}
          onPress={submit}
        />
      }>
      {invitation?.outcome === 'expired' && (
        <Banner
          tone="warning"
          title={t('auth:invitation.expired', invitation)}
        />
      )}
      <SetupIntro
        step="salon"
        title={t('create.welcome')}
        hint={t('create.intro')}
      />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('fields.name')}
          placeholder={t('fields.nameExample')}
          autoCapitalize="words"
          onChangeText={followName}
        />
        <SalonTypeField {...type} />
        <FormTextField
          control={control}
          name="city"
          label={t('fields.city')}
          autoCapitalize="words"
          textContentType="addressCity"
        />
        <FormTextField
          control={control}
          name="ownerName"
          label={t('fields.ownerName')}
          hint={t('fields.ownerNameHint')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <SlugField control={control} name="slug" />
      </Card>
      <Section title={t('hours.title')}>
        <OpeningHoursGrid {...hours} />
      </Section>
      <Card compact tone="neutral">
        <Text variant="hint" tone="muted" align="center">
          {t('create.invited')}
        </Text>
        <Button
          variant="quiet"
          tone="neutral"
          label={t('account:delete.action')}
          loading={deleteAccount.isBusy}
          onPress={deleteAccount.run}
        />
      </Card>
    </Screen>
  );
}
