import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {errorText} from '../../i18n/errorText';

export type FormBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A form's field, with its error code turned into a sentence. */
export function useFormField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>(control: Control<Values, unknown, Output>, name: Name) {
  const {field, fieldState} = useController({control, name});
  return {
    ...field,
    error: fieldState.error && errorText(fieldState.error.message),
  };
}
