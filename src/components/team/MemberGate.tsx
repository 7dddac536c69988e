import {useNavigation, useRoute} from '@react-navigation/native';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {id} from '../../domain/model/fields';
import type {Staff} from '../../domain/model/staff';
import {canEditMember} from '../../domain/team/access';
import {useMe, useTeam} from '../../hooks/team/useTeam';
import {EmptyState} from '../common/EmptyState';
import {Screen} from '../common/Screen';

const memberParams = z.object({staffId: id});

type Props = {
  screen: ComponentType<{member: Staff}>;
  /** Whether it is only for those who may edit her. */
  edits?: boolean;
};

/** Shows a screen for the member that the route names, or why it cannot. */
export function MemberGate({screen: Content, edits}: Props) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const staffId = memberParams.safeParse(useRoute().params).data?.staffId;
  const me = useMe();
  const member = useTeam().find(each => each.id === staffId);
  if (member && (!edits || canEditMember(me, member))) {
    return <Content key={member.id} member={member} />;
  }

  const reason = member ? 'ownersOwn' : 'gone';
  return (
    <Screen title={t('roles.staff')} onBack={navigation.goBack}>
      <EmptyState
        icon={member ? 'lock-outline' : 'account-question-outline'}
        title={t(`${reason}.title`)}
        hint={t(`${reason}.hint`)}
      />
    </Screen>
  );
}
