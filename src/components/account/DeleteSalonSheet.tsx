import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {salonDeletion} from '../../domain/operations/account';
import {deleteAccount} from '../../hooks/account/useAccount';
import {useSalon} from '../../hooks/salon/useSalon';
import {useTeam} from '../../hooks/team/useTeam';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {showToast} from '../../utils/toast';
import {Banner} from '../common/Banner';
import {Button} from '../common/Button';
import {FormTextField} from '../common/FormTextField';
import {Sheet} from '../common/Sheet';

type Props = {onClose: () => void};

export function DeleteSalonSheet({onClose}: Props) {
  const {t} = useTranslation('account', {keyPrefix: 'erase'});
  const navigation = useNavigation();
  const {name} = useSalon();
  const hasTeam = useTeam().length > 1;
  const {control, submit, formState} = useCheckedForm(
    salonDeletion(name),
    {confirmation: ''},
    async ({confirmation}) => {
      await deleteAccount(confirmation);
      showToast({text: t('done')});
    },
  );

  function exportFirst() {
    onClose();
    navigation.navigate('DataExport');
  }

  return (
    <Sheet
      title={t('action')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('confirm')}
          loading={formState.isSubmitting}
          onPress={submit}
        />
      }>
      <Banner
        tone="danger"
        title={t('warning')}
        text={compact([t('data'), t('page'), hasTeam && t('team')]).join(' ')}
      />
      <Button
        compact
        variant="secondary"
        icon="tray-arrow-up"
        label={t('exportFirst')}
        onPress={exportFirst}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label={t('confirmation')}
        hint={name}
        autoCorrect={false}
        autoComplete="off"
      />
    </Sheet>
  );
}
