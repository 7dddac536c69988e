import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/common/Banner';
import {Button} from '../components/common/Button';
import {Screen} from '../components/common/Screen';
import {TwoColumns} from '../components/common/TwoColumns';
import {AccessSections} from '../components/team/AccessSections';
import {InvitationCard} from '../components/team/InvitationCard';
import {MemberGate} from '../components/team/MemberGate';
import {MemberProfile} from '../components/team/MemberProfile';
import {MemberWork} from '../components/team/MemberWork';
import type {Staff} from '../domain/model/staff';
import {canEditMember} from '../domain/team/access';
import {useMemberRemoval} from '../hooks/team/useMemberRemoval';
import {useMe} from '../hooks/team/useTeam';

function MemberPage({member}: {member: Staff}) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const me = useMe();
  const removal = useMemberRemoval(member, 'remove');
  const isEditable = canEditMember(me, member);
  // Leaving is on the account's page, and an invitation has its own card.
  const isRemovable =
    member.role !== 'owner' &&
    member.id !== me.id &&
    member.status === 'active';

  return (
    <Screen title={member.name} width="wide" onBack={navigation.goBack}>
      {!isEditable && (
        <Banner icon="lock-outline" title={t('ownersOwn.hint')} />
      )}
      <TwoColumns
        first={
          <>
            <MemberProfile member={member} isEditable={isEditable} />
            <InvitationCard member={member} />
            <MemberWork member={member} isEditable={isEditable} />
          </>
        }
        second={
          <>
            <AccessSections member={member} />
            {isRemovable && (
              <Button
                variant="secondary"
                tone="danger"
                icon="account-remove-outline"
                label={t('remove.action')}
                loading={removal.isBusy}
                onPress={removal.run}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

export default function MemberScreen() {
  return <MemberGate screen={MemberPage} />;
}
