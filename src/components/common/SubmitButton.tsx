import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';

export type Submittable = {
  submit: () => void;
  formState: {isDirty: boolean; isSubmitting: boolean};
};

/** What a form's button says and how it looks, if not a plain "Mentés". */
export type SubmitLook = Partial<
  Omit<ComponentProps<typeof Button>, 'onPress' | 'loading'>
>;

type Props = SubmitLook & {form: Submittable};

export function SubmitButton({form, ...look}: Props) {
  const {t} = useTranslation();
  return (
    <Button
      label={t('save')}
      {...look}
      loading={form.formState.isSubmitting}
      onPress={form.submit}
    />
  );
}
