import {compact, uniq} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import type {ServiceFormState} from '../../hooks/services/useServiceForm';
import {useServices} from '../../hooks/services/useServices';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {FormTextField} from '../common/FormTextField';
import {useFormField} from '../common/useFormField';

type Props = Pick<ServiceFormState, 'control'>;

export function CategoryField({control}: Props) {
  const {t} = useTranslation('services');
  const {value, onChange} = useFormField(control, 'category');
  const known = uniq(compact(useServices().map(({category}) => category)));
  return (
    <>
      <FormTextField
        control={control}
        name="category"
        label={t('form.category')}
        placeholder={t('form.optional')}
      />
      {known.length > 0 && (
        <ChipRow label={t('form.categories')}>
          {known.map(category => (
            <Chip
              key={category}
              label={category}
              selected={category === value}
              onPress={() => onChange(category)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
