import {useTranslation} from 'react-i18next';
import {salonOperations} from '../../domain/operations/salon';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {useSalon} from '../../hooks/useSalon';
import {salonApi} from '../../services/api/salonApi';
import {showSaved} from '../../utils/toast';
import {Button} from '../common/Button';
import {Sheet} from '../common/Sheet';
import {SlugField} from './SlugField';

type Props = {onClose: () => void};

export function SlugSheet({onClose}: Props) {
  const {t} = useTranslation(['salon', 'common']);
  const {slug} = useSalon();
  const {control, submit, formState} = useCheckedForm(
    salonOperations['salon.setSlug'].input,
    {slug},
    async input => {
      await salonApi.setSlug(input);
      onClose();
      showSaved();
    },
  );
  return (
    <Sheet
      title={t('slug.change')}
      subtitle={t('slug.changeHint')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          loading={formState.isSubmitting}
          onPress={submit}
        />
      }>
      <SlugField
        control={control}
        name="slug"
        current={slug}
        onSubmit={submit}
      />
    </Sheet>
  );
}
