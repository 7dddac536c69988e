import {useTranslation} from 'react-i18next';
import type {Staff} from '../../domain/model/staff';
import {teamOperations} from '../../domain/operations/team';
import {formatPhone} from '../../domain/phones';
import {invitedContact} from '../../domain/team/invitations';
import {useScheduleChange} from '../../hooks/team/useScheduleChange';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {teamActions} from '../../store/teamActions';
import {showSaved} from '../../utils/toast';
import {FormSheet} from '../common/FormSheet';
import {FormSwitch} from '../common/FormSwitch';
import {FormTextField} from '../common/FormTextField';
import {useFormField} from '../common/useFormField';
import {ColorChoice} from './ColorChoice';

type Props = {member: Staff; onClose: () => void};

export function MemberDetailsSheet({member, onClose}: Props) {
  const {t} = useTranslation('team');
  const changeSchedule = useScheduleChange();
  const {id, name, color, hasColumn} = member;
  const form = useCheckedForm(
    teamOperations['staff.update'].input,
    {
      id,
      name,
      color,
      hasColumn,
      phone: formatPhone(member.phone ?? ''),
      email: member.email ?? '',
    },
    details => {
      async function save() {
        await teamActions.update(details);
        showSaved();
        onClose();
      }
      const losesColumn = hasColumn && !details.hasColumn;
      return losesColumn ? changeSchedule({staffId: id}, save) : save();
    },
  );
  const {control, submit} = form;
  const chosen = useFormField(control, 'color');
  const field = {control, onSubmit: submit};

  return (
    <FormSheet title={t('details.title')} form={form} onClose={onClose}>
      <FormTextField
        {...field}
        name="name"
        label={t('details.name')}
        autoCapitalize="words"
      />
      {!invitedContact(member) && (
        <>
          <FormTextField
            {...field}
            name="phone"
            label={t('details.phone')}
            inputMode="tel"
          />
          <FormTextField
            {...field}
            name="email"
            label={t('details.email')}
            hint={member.userId ? t('details.contactHint') : undefined}
            inputMode="email"
            autoCapitalize="none"
          />
        </>
      )}
      <ColorChoice value={chosen.value} onChange={chosen.onChange} />
      <FormSwitch
        control={control}
        name="hasColumn"
        label={t('details.hasColumn')}
        hint={t('details.hasColumnHint')}
      />
    </FormSheet>
  );
}
