import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {BookingFormState} from '../../hooks/bookingForm/useBookingForm';
import {Button} from '../common/Button';
import {FormTextField} from '../common/FormTextField';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {useFormField} from '../common/useFormField';
import {ChosenClientCard} from './ChosenClientCard';
import {ClientSearchSection} from './ClientSearchSection';

type Props = {
  form: BookingFormState;
  /** Opens on the search even for a walk-in. */
  wantsCard: boolean;
};

export function ClientSection({
  form: {control, draft, opened},
  wantsCard,
}: Props) {
  const {t} = useTranslation(['bookingForm', 'booking']);
  const {value: clientId, onChange, error} = useFormField(control, 'clientId');
  const [isSearching, setSearching] = useState(
    !clientId && (wantsCard || !draft.walkIn),
  );
  const search = () => setSearching(true);

  function choose(id: string | null) {
    Keyboard.dismiss();
    onChange(id);
    setSearching(false);
  }

  if (isSearching) {
    return (
      <ClientSearchSection error={error} onChoose={choose}>
        {draft.walkIn ? (
          <Button
            variant="quiet"
            label={t('client.unlink')}
            onPress={() => choose(null)}
          />
        ) : (
          clientId !== null && (
            <Button
              variant="quiet"
              label={t('client.keep')}
              onPress={() => choose(clientId)}
            />
          )
        )}
      </ClientSearchSection>
    );
  }
  if (clientId) {
    return (
      <Section title={t('client.title')}>
        <ChosenClientCard
          clientId={clientId}
          knownAs={opened?.clientName}
          onChange={search}
        />
      </Section>
    );
  }
  return (
    <Section
      title={t('client.title')}
      action={{
        label: t('client.link'),
        icon: 'account-search-outline',
        onPress: search,
      }}>
      {opened?.clientDeleted ? (
        <Text tone="muted">{t('booking:guest.deleted')}</Text>
      ) : (
        <FormTextField
          control={control}
          name="walkInName"
          label={t('client.walkInName')}
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
    </Section>
  );
}
