import {useTranslation} from 'react-i18next';
import {useQuickClient} from '../../hooks/bookingForm/useQuickClient';
import {DuplicateNotice} from '../clients/DuplicateNotice';
import {FormSheet} from '../common/FormSheet';
import {FormTextField} from '../common/FormTextField';

type Props = {
  /** What was searched for: a name, a number or both. */
  typed: string;
  onChoose: (clientId: string) => void;
  onClose: () => void;
};

export function QuickClientSheet({typed, onChoose, onClose}: Props) {
  const {t} = useTranslation('bookingForm');
  const form = useQuickClient(typed, onChoose);
  const {control, formState, submit, duplicates} = form;
  const hasName = Boolean(formState.defaultValues?.fullName);

  return (
    <FormSheet
      title={t('client.new')}
      form={form}
      button={
        duplicates.length > 0
          ? {label: t('quickCreate.saveAnyway'), variant: 'secondary'}
          : {label: t('quickCreate.save')}
      }
      onClose={onClose}>
      <FormTextField
        control={control}
        name="fullName"
        label={t('quickCreate.name')}
        hint={t('quickCreate.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!hasName}
        onSubmit={submit}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('quickCreate.phone')}
        hint={t('quickCreate.phoneHint')}
        inputMode="tel"
        autoComplete="off"
        autoFocus={hasName}
        onSubmit={submit}
      />
      <DuplicateNotice duplicates={duplicates} onChoose={onChoose} />
    </FormSheet>
  );
}
