import {useTranslation} from 'react-i18next';
import {useQuickClient} from '../../hooks/useQuickClient';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {FormTextField} from '../common/FormTextField';
import {Sheet} from '../common/Sheet';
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
  const {control, formState, submit, duplicates} = useQuickClient(
    typed,
    onChoose,
  );
  const hasName = Boolean(formState.defaultValues?.fullName);
  const isLikelyKnown = duplicates.length > 0;
  return (
    <Sheet
      title={t('client.new')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t(
            isLikelyKnown ? 'quickCreate.saveAnyway' : 'quickCreate.save',
          )}
          variant={isLikelyKnown ? 'secondary' : 'primary'}
          loading={formState.isSubmitting}
          onPress={submit}
        />
      }>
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
    </Sheet>
  );
}
