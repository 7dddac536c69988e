import {useTranslation} from 'react-i18next';
import {absenceReason} from '../../domain/model/schedule';
import {
  type AbsenceSubject,
  hourFrom,
} from '../../domain/schedule/absenceDraft';
import {canManageAbsences} from '../../domain/team/access';
import type {ClockTime} from '../../domain/time';
import {useAbsenceForm} from '../../hooks/team/useAbsenceForm';
import {useMe, useMember, useTeam} from '../../hooks/team/useTeam';
import {FormSheet} from '../common/FormSheet';
import {FormTextField} from '../common/FormTextField';
import {SegmentedControl} from '../common/SegmentedControl';
import {SelectField} from '../common/SelectField';
import {SwitchRow} from '../common/SwitchRow';
import {useFormField} from '../common/useFormField';
import {memberChoices} from '../team/memberChoices';
import {DateRangeFields} from './DateRangeFields';
import {TimeRangeFields} from './TimeRangeFields';

const ALL_DAY = {from: null, to: null};

type Props = AbsenceSubject & {onClose: () => void};

export function AbsenceSheet({onClose, ...subject}: Props) {
  const {t} = useTranslation('rota');
  const me = useMe();
  const team = useTeam();
  const form = useAbsenceForm(subject, onClose);
  const {control, formState, submit, deletion} = form;
  const staffId = useFormField(control, 'staffId');
  const kind = useFormField(control, 'kind');
  const fromDate = useFormField(control, 'fromDate');
  const toDate = useFormField(control, 'toDate');
  const from = useFormField(control, 'from');
  const to = useFormField(control, 'to');
  const member = useMember(staffId.value);

  const anHour = hourFrom(formState.defaultValues?.from ?? undefined);
  const isNew = !('absence' in subject);
  const isTeam = team.length > 1;
  const choices = team.filter(({id}) => isNew && canManageAbsences(me, id));

  function setTimes(times: Record<'from' | 'to', ClockTime | null>) {
    from.onChange(times.from);
    to.onChange(times.to);
  }

  return (
    <FormSheet
      title={t('absence.title')}
      subtitle={isTeam && choices.length < 2 ? member?.name : undefined}
      form={form}
      deletion={isNew ? undefined : deletion}
      onClose={onClose}>
      <SegmentedControl
        label={t('absence.kind')}
        options={absenceReason.shape.kind.options.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={kind.value}
        onChange={value => {
          kind.onChange(value);
          if (value === kind.value) return;
          setTimes(value === 'blocked' ? anHour : ALL_DAY);
        }}
      />
      {choices.length > 1 && (
        <SelectField
          label={t('absence.member')}
          options={memberChoices(choices)}
          value={staffId.value}
          onChange={staffId.onChange}
        />
      )}
      <DateRangeFields
        value={{from: fromDate.value, to: toDate.value}}
        error={fromDate.error ?? toDate.error}
        onChange={range => {
          fromDate.onChange(range.from);
          toDate.onChange(range.to);
        }}
      />
      <SwitchRow
        label={t('allDay')}
        value={!from.value}
        onChange={allDay => setTimes(allDay ? ALL_DAY : anHour)}
      />
      {from.value && to.value ? (
        <TimeRangeFields
          label={t('absence.times')}
          value={{from: from.value, to: to.value}}
          error={to.error}
          onChange={setTimes}
        />
      ) : null}
      <FormTextField
        control={control}
        name="note"
        label={t('absence.note')}
        placeholder={t('absence.noteExample')}
        hint={isTeam ? t('absence.noteHint') : undefined}
        onSubmit={submit}
      />
    </FormSheet>
  );
}
