import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../domain/format';
import type {Staff} from '../../domain/model/staff';
import {toLocal} from '../../domain/salonClock';
import {logInState} from '../../domain/team/invitations';
import {useMemberRemoval} from '../../hooks/team/useMemberRemoval';
import {useAction} from '../../hooks/useAction';
import {useNow} from '../../hooks/useNow';
import {teamActions} from '../../store/teamActions';
import {showToast} from '../../utils/toast';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Row';
import {LOG_IN_LOOKS} from './MemberTags';

type Props = {member: Staff};

/** For a member who cannot sign in yet: why not, and what to do about it. */
export function InvitationCard({member}: Props) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const {instant} = useNow();
  const state = logInState(member, instant);
  const withdrawal = useMemberRemoval(member, 'withdrawInvitation');
  const resending = useAction(async () => {
    await teamActions.resendInvitation({id: member.id});
    showToast({text: t('invite.sent')});
  });
  if (state === 'joined') return null;

  const look = LOG_IN_LOOKS[state];
  const {date} = toLocal(member.invitationExpiresAt ?? instant);
  const invite = () => navigation.navigate('Invite', {staffId: member.id});
  return (
    <Card tone={look.tone}>
      <ListRow
        {...look}
        title={t(`logIn.${state}.title`)}
        hint={t(`logIn.${state}.hint`, {date: formatDate(date, 'day')})}
      />
      {state === 'none' ? (
        <Button
          compact
          variant="secondary"
          icon="send-outline"
          label={t('invite.action')}
          onPress={invite}
        />
      ) : (
        <>
          <Button
            compact
            icon="send-outline"
            label={t('invite.resend')}
            loading={resending.isBusy}
            onPress={resending.run}
          />
          <Row wrap>
            <Button
              grow
              compact
              variant="secondary"
              tone="neutral"
              label={t('invite.elsewhere')}
              onPress={invite}
            />
            <Button
              grow
              compact
              variant="secondary"
              tone="danger"
              label={t('withdrawInvitation.confirm')}
              loading={withdrawal.isBusy}
              onPress={withdrawal.run}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
