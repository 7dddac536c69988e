import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Service} from '../../domain/model/service';
import {useServiceForm} from '../../hooks/services/useServiceForm';
import {Card} from '../common/Card';
import {FormNumberField} from '../common/FormNumberField';
import {FormScreen} from '../common/FormScreen';
import {FormSwitch} from '../common/FormSwitch';
import {FormTextField} from '../common/FormTextField';
import {Row} from '../common/Row';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {ArchiveButton} from './ArchiveButton';
import {CategoryField} from './CategoryField';
import {ServiceTimingFields} from './ServiceTimingFields';

type Props = {service: Service | undefined};

export function ServiceForm({service}: Props) {
  const {t} = useTranslation('services');
  const form = useServiceForm(service);
  const {control, submit} = form;
  return (
    <FormScreen title={t(service ? 'form.editTitle' : 'new')} form={form}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          autoFocus={!service}
          onSubmit={submit}
        />
        <Row align="flex-start" gap="md">
          <FormNumberField
            control={control}
            name="durationMin"
            label={t('form.duration')}
            unit="minutes"
            onSubmit={submit}
            style={styles.half}
          />
          <FormNumberField
            control={control}
            name="priceHuf"
            label={t('form.price')}
            unit="huf"
            onSubmit={submit}
            style={styles.half}
          />
        </Row>
        {service && (
          <Text variant="hint" tone="muted">
            {t('form.keepsBookings')}
          </Text>
        )}
        <FormSwitch
          control={control}
          name="priceFrom"
          label={t('form.priceFrom')}
          hint={t('form.priceFromHint')}
        />
      </Card>
      <ServiceTimingFields form={form} />
      <Section title={t('form.onPage')}>
        <Card>
          <FormSwitch
            control={control}
            name="bookableOnline"
            label={t('form.online')}
            hint={t('form.onlineHint')}
          />
          <CategoryField control={control} />
        </Card>
      </Section>
      {service && <ArchiveButton service={service} onArchived={form.leave} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
