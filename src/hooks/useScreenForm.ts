import {useEffect} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {showSaved} from '../utils/toast';
import {useCheckedForm} from './useCheckedForm';
import {useLeaveGuard} from './useLeaveGuard';

type Around<Checked> = (
  values: Checked,
  saveAndLeave: () => Promise<void>,
) => Promise<void>;

/** A form that is a whole screen: it guards what is typed, and goes once saved. */
export function useScreenForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: NoInfer<Checked>) => Promise<unknown>,
  around: Around<NoInfer<Checked>> = (_, saveAndLeave) => saveAndLeave(),
) {
  const form = useCheckedForm(schema, defaultValues, values =>
    around(values, async () => {
      await save(values);
      showSaved();
      leave();
    }),
  );
  const {watch, trigger} = form;
  const {isDirty, isSubmitted} = form.formState;
  const leave: () => void = useLeaveGuard(isDirty);

  // An error under one field can be mended in another.
  useEffect(
    () => (isSubmitted ? watch(() => void trigger()).unsubscribe : undefined),
    [isSubmitted, watch, trigger],
  );

  return {...form, leave};
}
