import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {Fab} from '../components/common/Fab';
import {Screen} from '../components/common/Screen';
import {AffectedBanner} from '../components/rota/AffectedBanner';
import {MemberCard} from '../components/team/MemberCard';
import {useTeam} from '../hooks/team/useTeam';
import type {ScreenProps} from '../navigation/routes';

export default function TeamScreen({navigation}: ScreenProps<'Team'>) {
  const {t} = useTranslation(['team', 'rota']);
  const team = useTeam();
  const isAlone = team.length === 1;
  return (
    <Screen
      title={t('title')}
      subtitle={isAlone ? undefined : t('headcount', {total: team.length})}
      onBack={navigation.goBack}
      actions={
        <Button
          variant="quiet"
          icon="calendar-account-outline"
          label={t('rota:title')}
          onPress={() => navigation.navigate('Rota')}
        />
      }
      fab={
        <Fab
          icon="account-plus-outline"
          label={t('invite.action')}
          onPress={() => navigation.navigate('Invite')}
        />
      }>
      <AffectedBanner />
      {team.map(member => (
        <MemberCard
          key={member.id}
          member={member}
          onPress={() => navigation.navigate('Member', {staffId: member.id})}
        />
      ))}
      {isAlone && (
        <EmptyState
          icon="account-group-outline"
          title={t('alone.title')}
          hint={t('alone.hint')}
        />
      )}
    </Screen>
  );
}
