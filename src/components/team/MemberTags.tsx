import {useTranslation} from 'react-i18next';
import type {Staff} from '../../domain/model/staff';
import {logInState} from '../../domain/team/invitations';
import {useNow} from '../../hooks/useNow';
import {Row} from '../common/Row';
import {Tag} from '../common/Tag';

const ROLE_TONES = {owner: 'violet', manager: 'info', staff: 'accent'} as const;

export const LOG_IN_LOOKS = {
  invited: {tone: 'warning', icon: 'email-fast-outline'},
  expired: {tone: 'danger', icon: 'email-alert-outline'},
  none: {tone: 'neutral', icon: 'cellphone-off'},
} as const;

type Props = {member: Staff};

export function MemberTags({member}: Props) {
  const {t} = useTranslation('team');
  const state = logInState(member, useNow().instant);
  return (
    <Row gap="xs" wrap>
      <Tag label={t(`roles.${member.role}`)} tone={ROLE_TONES[member.role]} />
      {!member.hasColumn && <Tag label={t('noColumn')} />}
      {state !== 'joined' && (
        <Tag label={t(`logIn.${state}.tag`)} {...LOG_IN_LOOKS[state]} />
      )}
    </Row>
  );
}
