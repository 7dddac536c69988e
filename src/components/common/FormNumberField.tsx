import type {FieldValues} from 'react-hook-form';
import {NumberField, type NumberFieldProps} from './NumberField';
import {useFormField, type FormBinding} from './useFormField';

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<NumberFieldProps, 'value' | 'onChange' | 'onBlur' | 'error' | 'ref'>;

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Values, Output>) {
  const {value, onChange, onBlur, ref, error} = useFormField(control, name);
  return <NumberField {...input} {...{value, onChange, onBlur, ref, error}} />;
}
