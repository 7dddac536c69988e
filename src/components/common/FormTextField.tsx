import type {FieldValues} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';
import {useFormField, type FormBinding} from './useFormField';

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onBlur' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...input
}: Props<Values, Output>) {
  const {value, onChange, onBlur, ref, error} = useFormField(control, name);
  return (
    <TextField
      {...input}
      ref={ref}
      value={value ?? ''}
      error={error ?? input.error}
      onBlur={onBlur}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
