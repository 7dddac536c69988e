import {useTranslation} from 'react-i18next';
import {salonOperations} from '../../domain/operations/salon';
import {useSalon} from '../../hooks/salon/useSalon';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {salonApi} from '../../services/api/salonApi';
import {showSaved} from '../../utils/toast';
import {FormSheet} from '../common/FormSheet';
import {SlugField} from './SlugField';

type Props = {onClose: () => void};

export function SlugSheet({onClose}: Props) {
  const {t} = useTranslation('salon');
  const {slug} = useSalon();
  const form = useCheckedForm(
    salonOperations['salon.setSlug'].input,
    {slug},
    async input => {
      await salonApi.setSlug(input);
      onClose();
      showSaved();
    },
  );
  return (
    <FormSheet
      title={t('slug.change')}
      subtitle={t('slug.changeHint')}
      form={form}
      onClose={onClose}>
      <SlugField
        control={form.control}
        name="slug"
        current={slug}
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
