import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {Staff} from '../../domain/model/staff';
import {teamOperations} from '../../domain/operations/team';
import {formatPhone} from '../../domain/phones';
import {isRefusal, refuse} from '../../domain/refusal';
import {teamActions} from '../../store/teamActions';
import {newId} from '../../utils/newId';
import {showToast} from '../../utils/toast';
import {useScreenForm} from '../useScreenForm';

const SENDING_REFUSALS = [
  'send_failed',
  'sms_capped',
  'sms_country',
  'sms_unavailable',
  'mail_unavailable',
] as const;

const invitation = teamOperations['staff.invite'].input;

const newcomer = z.discriminatedUnion('logsIn', [
  invitation.extend({logsIn: z.literal(true)}),
  invitation.extend({logsIn: z.literal(false), contact: z.string()}),
]);

/** Another contact may well work, so the reason goes under that field. */
function blameContact(error: unknown): never {
  if (isRefusal(error, ...SENDING_REFUSALS)) {
    refuse(error.code, {field: 'contact'});
  }
  throw error;
}

const save = ({logsIn, contact, role, ...person}: z.output<typeof newcomer>) =>
  logsIn
    ? teamActions.invite({...person, contact, role}).catch(blameContact)
    : teamActions.add(person);

/** For someone new, or with `member` for one who has no log-in yet. */
export function useInviteForm(member: Staff | undefined) {
  const {t} = useTranslation('team');
  const [id] = useState(() => member?.id ?? newId());
  return useScreenForm(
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
    async ({logsIn}, saveAndLeave) => {
      await saveAndLeave();
      if (logsIn) showToast({text: t('invite.sent')});
    },
  );
}
