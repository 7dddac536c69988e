import {type FieldValues, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSlugCheck} from '../../hooks/salon/useSlugCheck';
import {errorText, isRefusalCode} from '../../i18n/errorText';
import {FormTextField} from '../common/FormTextField';
import type {FormBinding} from '../common/useFormField';

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> & {
  /** The salon's address until now, which needs no check. */
  current?: string;
  onSubmit?: () => void;
};

export function SlugField<Values extends FieldValues, Output>({
  current,
  ...field
}: Props<Values, Output>) {
  const {t} = useTranslation('salon');
  const value: string = useWatch({control: field.control, name: field.name});
  const verdict = useSlugCheck(value === current ? '' : value) ?? 'idle';
  const isRefused = isRefusalCode(verdict);
  return (
    <FormTextField
      {...field}
      label={t('slug.label')}
      placeholder={t('slug.example')}
      icon={verdict === 'free' ? 'check-circle-outline' : 'link-variant'}
      hint={isRefused ? undefined : t(`slug.${verdict}`)}
      error={isRefused ? errorText(verdict) : undefined}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
