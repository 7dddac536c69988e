import {useTranslation} from 'react-i18next';
import {useQuickClient} from '../../hooks/useQuickClient';
import {Card} from '../common/Card';
import {FormSheet} from '../common/FormSheet';
import {FormTextField} from '../common/FormTextField';
import {Text} from '../common/Text';
import {ClientRow} from './ClientRow';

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
  const isLikelyKnown = duplicates.length > 0;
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
      {isLikelyKnown && (
        <Card compact stripe tone="warning">
          <Text role="alert" variant="strong" tone="warning">
            {t('quickCreate.duplicate')}
          </Text>
          <Text variant="hint" tone="muted">
            {t('quickCreate.duplicateHint')}
          </Text>
          {duplicates.map(client => (
            <ClientRow key={client.id} client={client} onChoose={onChoose} />
          ))}
        </Card>
      )}
    </FormSheet>
  );
}
