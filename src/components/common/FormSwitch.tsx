import type {FieldValues} from 'react-hook-form';
import {Field} from './Field';
import {SwitchRow, type SwitchRowProps} from './SwitchRow';
import {useFormField, type FormBinding} from './useFormField';

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: Props<Values, Output>) {
  const {value, onChange, error} = useFormField(control, name);
  return (
    <Field label={row.label} hideLabel error={error}>
      <SwitchRow {...row} value={Boolean(value)} onChange={onChange} />
    </Field>
  );
}
