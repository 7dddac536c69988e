import {without} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Role, Staff} from '../../domain/model/staff';
import {
  canEditMember,
  canGrant,
  type Flag,
  FLAGS,
} from '../../domain/team/access';
import {useMe, useTeam} from '../../hooks/team/useTeam';
import {useAction, useConfirmedAction} from '../../hooks/useAction';
import {teamActions} from '../../store/teamActions';
import {askToConfirm} from '../../utils/confirm';
import {showSaved} from '../../utils/toast';
import {Card} from '../common/Card';
import {Section} from '../common/Section';
import {SwitchRow} from '../common/SwitchRow';
import {RoleChoice} from './RoleChoice';

type Props = {member: Staff};

function FlagSwitch({member, flag}: Props & {flag: Flag}) {
  const {t} = useTranslation('team');
  const me = useMe();
  const isOn = member.permissions[flag];
  const [wanted, setWanted] = useState(isOn);
  const isOutOfReach = !isOn && !canGrant(me, flag);
  const cannotRegain = member.id === me.id && me.role !== 'owner';

  const askFirst = () =>
    askToConfirm({
      title: t('permissions.giveUp.question'),
      message: t('permissions.giveUp.message'),
      confirmLabel: t('permissions.giveUp.confirm'),
      tone: 'danger',
    });
  const {run, isBusy} = useAction(async (value: boolean) => {
    if (cannotRegain && !(await askFirst())) return;
    await teamActions.setAccess({id: member.id, permissions: {[flag]: value}});
    showSaved();
  });

  return (
    <SwitchRow
      label={t(`permissions.${flag}.label`)}
      hint={t(
        isOutOfReach ? 'permissions.notYours' : `permissions.${flag}.hint`,
      )}
      value={isBusy ? wanted : isOn}
      disabled={isOutOfReach || !canEditMember(me, member)}
      onChange={value => {
        if (isBusy) return;
        setWanted(value);
        run(value);
      }}
    />
  );
}

/** Her role and her four permissions, each saved as it is changed. */
export function AccessSections({member}: Props) {
  const {t} = useTranslation('team');
  // Alone, she has nobody else's bookings to see.
  const isSolo = useTeam().length === 1;
  const flags =
    isSolo && member.permissions.seeAllBookings
      ? without(FLAGS, 'seeAllBookings')
      : FLAGS;
  const roleChange = useConfirmedAction<Exclude<Role, 'owner'>>(
    role => ({
      title: t(`role.${role}.question`, {name: member.name}),
      message: t(`role.${role}.message`),
      confirmLabel: t('role.confirm'),
      icon: 'shield-account-outline',
    }),
    async role => {
      await teamActions.setAccess({id: member.id, role});
      showSaved();
    },
  );

  return (
    <>
      {member.role !== 'owner' && (
        <Section title={t('role.title')}>
          <Card compact>
            <RoleChoice
              value={member.role}
              disabled={roleChange.isBusy}
              onChange={roleChange.run}
            />
          </Card>
        </Section>
      )}
      <Section
        title={t('permissions.title')}
        hint={t(
          member.role === 'owner' ? 'permissions.owners' : 'permissions.hint',
        )}>
        <Card>
          {flags.map(flag => (
            <FlagSwitch key={flag} member={member} flag={flag} />
          ))}
        </Card>
      </Section>
    </>
  );
}
