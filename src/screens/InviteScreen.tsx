import {useTranslation} from 'react-i18next';
import {Banner} from '../components/common/Banner';
import {Card} from '../components/common/Card';
import {FormScreen} from '../components/common/FormScreen';
import {FormSwitch} from '../components/common/FormSwitch';
import {FormTextField} from '../components/common/FormTextField';
import {Section} from '../components/common/Section';
import {SegmentedControl} from '../components/common/SegmentedControl';
import {useFormField} from '../components/common/useFormField';
import {MemberGate} from '../components/team/MemberGate';
import {RoleChoice} from '../components/team/RoleChoice';
import type {Staff} from '../domain/model/staff';
import {useInviteForm} from '../hooks/team/useInviteForm';
import type {ScreenProps} from '../navigation/routes';

function InviteForm({member}: {member?: Staff}) {
  const {t} = useTranslation('team');
  const form = useInviteForm(member);
  const {control, setFocus, submit} = form;
  const logsIn = useFormField(control, 'logsIn');
  const role = useFormField(control, 'role');

  return (
    <FormScreen
      title={t(member ? 'invite.action' : 'invite.title')}
      form={form}
      button={
        logsIn.value
          ? {icon: 'send-outline', label: t('invite.send')}
          : {icon: 'account-plus-outline', label: t('invite.add')}
      }>
      {!member && (
        <SegmentedControl
          label={t('invite.way')}
          options={[
            {value: true, label: t('invite.withLogIn')},
            {value: false, label: t('logIn.none.tag')},
          ]}
          value={logsIn.value}
          onChange={logsIn.onChange}
        />
      )}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('details.name')}
          hint={logsIn.value ? undefined : t('logIn.none.hint')}
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={!member}
          onSubmit={logsIn.value ? () => setFocus('contact') : submit}
        />
        {logsIn.value && (
          <FormTextField
            control={control}
            name="contact"
            label={t('invite.contact')}
            hint={t('invite.contactHint')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus={!!member}
            onSubmit={submit}
          />
        )}
        {!member && (
          <FormSwitch
            control={control}
            name="hasColumn"
            label={t('details.hasColumn')}
            hint={t('details.hasColumnHint')}
          />
        )}
      </Card>
      {logsIn.value && (
        <Section title={t('role.title')}>
          <Card compact>
            <RoleChoice value={role.value} onChange={role.onChange} />
          </Card>
        </Section>
      )}
      {!member && (
        <Banner
          icon="clock-outline"
          title={t('invite.startsAs')}
          text={t('invite.startsAsHint')}
        />
      )}
    </FormScreen>
  );
}

export default function InviteScreen({route}: ScreenProps<'Invite'>) {
  return route.params?.staffId ? (
    <MemberGate screen={InviteForm} edits />
  ) : (
    <InviteForm />
  );
}
