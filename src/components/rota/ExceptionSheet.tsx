import {useTranslation} from 'react-i18next';
import {rotaOperations} from '../../domain/operations/rota';
import type {ExceptionRun} from '../../domain/schedule/exceptionRuns';
import {addDays, isWithin} from '../../domain/time';
import {useSchedule} from '../../hooks/salon/useSalon';
import {useExceptionDays} from '../../hooks/team/useExceptionDays';
import {useAction} from '../../hooks/useAction';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {useToday} from '../../hooks/useNow';
import {Banner} from '../common/Banner';
import {FormSheet} from '../common/FormSheet';
import {FormTextField} from '../common/FormTextField';
import {SegmentedControl} from '../common/SegmentedControl';
import {useFormField} from '../common/useFormField';
import {DateRangeFields} from './DateRangeFields';
import {TimeRangeFields} from './TimeRangeFields';

const SHORT_DAY = {from: '09:00', to: '13:00'};

type Props = {run?: ExceptionRun; onClose: () => void};

export function ExceptionSheet({run, onClose}: Props) {
  const {t} = useTranslation('rota', {keyPrefix: 'exceptions'});
  const tomorrow = addDays(useToday(), 1);
  const {exceptionDays} = useSchedule();
  const {save, remove} = useExceptionDays();
  const deletion = useAction((saved: ExceptionRun) => remove(saved, onClose));
  const form = useCheckedForm(
    rotaOperations['exceptionDay.set'].input,
    {
      date: tomorrow,
      toDate: tomorrow,
      closed: true,
      reason: '',
      ...run,
      from: run?.from ?? SHORT_DAY.from,
      to: run?.to ?? SHORT_DAY.to,
      replaces: run ? {date: run.date, toDate: run.toDate} : null,
    },
    input => save(input, onClose),
  );
  const {control, formState, submit} = form;
  const date = useFormField(control, 'date');
  const toDate = useFormField(control, 'toDate');
  const closed = useFormField(control, 'closed');
  const from = useFormField(control, 'from');
  const to = useFormField(control, 'to');

  const dates = {from: date.value, to: toDate.value ?? date.value};
  const coversOther = exceptionDays.some(
    day =>
      isWithin(day.date, dates) &&
      !(run && isWithin(day.date, {from: run.date, to: run.toDate})),
  );

  return (
    <FormSheet
      title={t('one')}
      form={form}
      deletion={run && {...deletion, run: () => deletion.run(run)}}
      onClose={onClose}>
      <SegmentedControl
        label={t('opening')}
        options={[
          {value: true, label: t('closed')},
          {value: false, label: t('otherHours')},
        ]}
        value={closed.value}
        onChange={closed.onChange}
      />
      <DateRangeFields
        value={dates}
        error={date.error ?? toDate.error}
        onChange={range => {
          date.onChange(range.from);
          toDate.onChange(range.to);
        }}
      />
      {coversOther && !formState.isSubmitting && (
        <Banner tone="warning" title={t('coversOther')} />
      )}
      {!closed.value && from.value && to.value ? (
        <TimeRangeFields
          label={t('opening')}
          value={{from: from.value, to: to.value}}
          error={to.error}
          onChange={times => {
            from.onChange(times.from);
            to.onChange(times.to);
          }}
        />
      ) : null}
      <FormTextField
        control={control}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonExample')}
        hint={t('reasonHint')}
        onSubmit={submit}
      />
    </FormSheet>
  );
}
