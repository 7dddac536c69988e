import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {Staff} from '../domain/model/staff';
import {teamOperations} from '../domain/operations/team';
import {formatPhone} from '../domain/phones';
import {isRefusal, refuse} from '../domain/refusal';
import {teamActions} from '../store/teamActions';
import {newId} from '../utils/newId';
import {showToast} from '../utils/toast';
import {useCheckedForm} from './useCheckedForm';
import {useLeaveGuard} from './useLeaveGuard';

const invitation = teamOperations['staff.invite'].input;

const newcomer = z.discriminatedUnion('logsIn', [
  invitation.extend({logsIn: z.literal(true)}),
  invitation.extend({logsIn: z.literal(false), contact: z.string()}),
]);

function blameContact(error: unknown): never {
  if (isRefusal(error, 'send_failed')) {
    refuse('invitation_not_sent', {field: 'contact'});
  }
  throw error;
}

/** For someone new, or with `member` for one who has no log-in yet. */
export function useInviteForm(member: Staff | undefined) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const [id] = useState(() => member?.id ?? newId());

  async function save({logsIn, ...input}: z.output<typeof newcomer>) {
    const {name, hasColumn} = input;
    await (logsIn
      ? teamActions.invite(input).catch(blameContact)
      : teamActions.add({id, name, hasColumn}));
    showToast({text: t(logsIn ? 'invite.sent' : 'invite.added')});
    allowLeaving();
    navigation.goBack();
  }

  const form = useCheckedForm(
    newcomer,
    {
      id,
      logsIn: true,
      name: member?.name ?? '',
      contact: member?.email ?? formatPhone(member?.phone ?? ''),
      role: member?.role === 'manager' ? 'manager' : 'staff',
      hasColumn: true,
    },
    save,
  );
  const allowLeaving: () => void = useLeaveGuard(form.formState.isDirty);
  return form;
}
