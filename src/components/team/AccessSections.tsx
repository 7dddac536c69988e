import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Role, Staff} from '../../domain/model/staff';
import {
  canEditMember,
  canGrant,
  type Flag,
  FLAGS,
} from '../../domain/team/access';
import {useAction} from '../../hooks/useAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useMe} from '../../hooks/useTeam';
import {teamActions} from '../../store/teamActions';
import {showToast} from '../../utils/toast';
import {Card} from '../common/Card';
import {Section} from '../common/Section';
import {SwitchRow} from '../common/SwitchRow';
import {RoleChoice} from './RoleChoice';

type Props = {member: Staff};

function FlagSwitch({member, flag}: Props & {flag: Flag}) {
  const {t} = useTranslation(['team', 'common']);
  const me = useMe();
  const confirm = useConfirm();
  const isOn = member.permissions[flag];
  const [wanted, setWanted] = useState(isOn);
  const isOutOfReach = !isOn && !canGrant(me, flag);
  const isForGood = member.id === me.id && me.role !== 'owner';

  const askFirst = () =>
    confirm({
      title: t('permissions.giveUp.question'),
      message: t('permissions.giveUp.message'),
      confirmLabel: t('permissions.giveUp.confirm'),
      tone: 'danger',
    });
  const {run, isBusy} = useAction(async (value: boolean) => {
    if (isForGood && !(await askFirst())) return;
    await teamActions.setAccess({id: member.id, permissions: {[flag]: value}});
    showToast({text: t('common:saved')});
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
  const {t} = useTranslation(['team', 'common']);
  const confirm = useConfirm();
  const roleChange = useAction(async (role: Exclude<Role, 'owner'>) => {
    const agreed = await confirm({
      title: t(`role.${role}.question`, {name: member.name}),
      message: t(`role.${role}.message`),
      confirmLabel: t('role.confirm'),
      icon: 'shield-account-outline',
    });
    if (!agreed) return;
    await teamActions.setAccess({id: member.id, role});
    showToast({text: t('common:saved')});
  });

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
          {FLAGS.map(flag => (
            <FlagSwitch key={flag} member={member} flag={flag} />
          ))}
        </Card>
      </Section>
    </>
  );
}
