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
import {showFailure} from './useAction';

/**
 * A form checked by its operation's schema. A refusal that names one of its
 * fields appears under that field, any other as a toast, and nothing is lost.
 */
export function useCheckedForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: Checked) => Promise<unknown>,
) {
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const isField = (name: unknown): name is Path<Values> =>
    typeof name === 'string' && get(form.getValues(), name) !== undefined;

  const submit = form.handleSubmit(values =>
    save(values).catch((error: unknown) => {
      if (error instanceof Refusal && isField(error.details.field)) {
        form.setError(
          error.details.field,
          {message: error.code},
          {shouldFocus: true},
        );
      } else {
        showFailure(error);
      }
    }),
  );
  return {...form, submit: () => void submit()};
}
