import type {Control} from 'react-hook-form';
import type {BookingSettings} from '../../domain/model/salon';
import {SelectField} from '../common/SelectField';
import {useFormField} from '../common/useFormField';
import {choicesOf} from './leadTimes';

type Props = {
  control: Control<BookingSettings, unknown, BookingSettings>;
  name: 'minNoticeMin' | 'horizonDays' | 'cancelDeadlineMin';
  label: string;
  hint?: string;
  usual: readonly number[];
  format: (value: number) => string;
};

export function LimitField({control, name, usual, format, ...field}: Props) {
  const {value, onChange, error} = useFormField(control, name);
  return (
    <SelectField
      {...field}
      {...{value, onChange, error}}
      options={choicesOf(usual, [value]).map(choice => ({
        value: choice,
        label: format(choice),
      }))}
    />
  );
}
