import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DeleteSalonSheet} from '../components/account/DeleteSalonSheet';
import {IdentityCard} from '../components/account/IdentityCard';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {SettingsRow} from '../components/common/SettingsRow';
import {can} from '../domain/permissions';
import {
  useDeleteAccount,
  useLeaveSalon,
  useSignOut,
} from '../hooks/account/useAccount';
import {useMe} from '../hooks/team/useTeam';
import type {ScreenProps} from '../navigation/routes';

export default function AccountScreen({navigation}: ScreenProps<'Account'>) {
  const {t} = useTranslation('account');
  const me = useMe();
  const signOut = useSignOut();
  const leave = useLeaveSalon(me.salonId);
  const deleteAccount = useDeleteAccount(t('delete.asMember'));
  const [isErasing, setErasing] = useState(false);
  const isOwner = can(me, 'ownSalon');
  const ending = isOwner ? 'erase' : 'delete';

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <IdentityCard />
      {can(me, 'manageTeam') && (
        <SettingsRow
          icon="card-account-details-outline"
          title={t('ownPage')}
          hint={t('ownPageHint')}
          onPress={() => navigation.navigate('Member', {staffId: me.id})}
        />
      )}
      <SettingsRow
        icon="logout"
        tone="neutral"
        title={t('signOut.action')}
        hint={t('signOut.hint')}
        onPress={signOut.run}
      />
      <Section title={t('final')}>
        {!isOwner && (
          <SettingsRow
            icon="door-open"
            tone="warning"
            title={t('leave.action')}
            hint={t('leave.hint')}
            onPress={leave.run}
          />
        )}
        <SettingsRow
          icon="delete-outline"
          tone="danger"
          title={t(`${ending}.action`)}
          hint={t(`${ending}.hint`)}
          onPress={isOwner ? () => setErasing(true) : deleteAccount.run}
        />
      </Section>
      {isErasing && <DeleteSalonSheet onClose={() => setErasing(false)} />}
    </Screen>
  );
}
