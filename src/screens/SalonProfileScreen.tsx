import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/common/Card';
import {FormScreen} from '../components/common/FormScreen';
import {FormTextField} from '../components/common/FormTextField';
import {Section} from '../components/common/Section';
import {useFormField} from '../components/common/useFormField';
import {SalonTypeField} from '../components/salon/SalonTypeField';
import {salonOperations} from '../domain/operations/salon';
import {formatPhone} from '../domain/phones';
import {useSalon} from '../hooks/salon/useSalon';
import {useScreenForm} from '../hooks/useScreenForm';
import {salonApi} from '../services/api/salonApi';

export default function SalonProfileScreen() {
  const {t} = useTranslation('salon');
  const salon = useSalon();
  const form = useScreenForm(
    salonOperations['salon.update'].input,
    {
      ...pick(salon, ['name', 'type', 'city', 'address', 'houseRules']),
      phone: salon.phone ? formatPhone(salon.phone) : '',
    },
    salonApi.update,
  );
  const {control, submit} = form;
  const type = useFormField(control, 'type');

  return (
    <FormScreen title={t('profile.title')} form={form}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('fields.name')}
          autoCapitalize="words"
          onSubmit={submit}
        />
        <SalonTypeField {...type} />
      </Card>
      <Section title={t('profile.contact')} hint={t('profile.contactHint')}>
        <Card>
          <FormTextField
            control={control}
            name="city"
            label={t('fields.city')}
            autoCapitalize="words"
            onSubmit={submit}
          />
          <FormTextField
            control={control}
            name="address"
            label={t('fields.address')}
            placeholder={t('fields.addressExample')}
            autoComplete="street-address"
            onSubmit={submit}
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('fields.phone')}
            hint={t('fields.phoneHint')}
            inputMode="tel"
            autoComplete="tel"
            onSubmit={submit}
          />
          <FormTextField
            control={control}
            name="houseRules"
            label={t('fields.houseRules')}
            placeholder={t('fields.houseRulesExample')}
            hint={t('fields.houseRulesHint')}
            multiline
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
