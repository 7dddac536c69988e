import {zodResolver} from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
} from 'react-hook-form';
import type {z} from 'zod';
import {Refusal} from '../domain/refusal';
import {showFailure} from '../utils/toast';
import {useSingleFlight} from './useSingleFlight';

/**
 * A form checked by its operation's schema. A refusal that names one of its
 * fields appears under that field, any other as a toast, and nothing is lost.
 */
export function useCheckedForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: Checked) => unknown,
) {
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  // A form holds its record's id, but has no place for an error about it.
  const isField = (name: unknown): name is Path<Values> =>
    typeof name === 'string' &&
    name !== 'id' &&
    get(form.getValues(), name) !== undefined;

  const checkAndSave = form.handleSubmit(async values => {
    try {
      await save(values);
    } catch (error) {
      if (error instanceof Refusal && isField(error.details.field)) {
        form.setError(
          error.details.field,
          {message: error.code},
          {shouldFocus: true},
        );
      } else {
        showFailure(error);
      }
    }
  });
  // Enter in a field still submits while the button is disabled.
  const submit = useSingleFlight(() => checkAndSave());

  return {...form, submit};
}
