import {pickBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import type {LineAdjustment} from '../../domain/bookings/lines';
import type {BookingLine} from '../../domain/model/booking';
import {durationMin, priceHuf} from '../../domain/model/fields';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {FormNumberField} from '../common/FormNumberField';
import {FormSheet} from '../common/FormSheet';
import {Row} from '../common/Row';

const lineTerms = z.object({priceHuf, durationMin});

type Props = {
  line: BookingLine;
  onChange: (change: LineAdjustment) => void;
  onClose: () => void;
};

export function LineSheet({line, onChange, onClose}: Props) {
  const {t} = useTranslation(['bookingForm', 'common']);
  const form = useCheckedForm(lineTerms, line, terms => {
    const changed = pickBy(terms, (value, term) => value !== line[term]);
    if (Object.keys(changed).length > 0)
      onChange({serviceId: line.serviceId, ...changed});
    onClose();
  });
  const {control, submit} = form;

  return (
    <FormSheet
      title={line.nameSnapshot}
      subtitle={t('services.adjustHint')}
      form={form}
      button={{label: t('common:done')}}
      onClose={onClose}>
      <Row gap="md" align="flex-start">
        <FormNumberField
          control={control}
          name="priceHuf"
          label={t('services.price')}
          unit="huf"
          onSubmit={submit}
          style={styles.field}
        />
        <FormNumberField
          control={control}
          name="durationMin"
          label={t('services.duration')}
          unit="minutes"
          onSubmit={submit}
          style={styles.field}
        />
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({field: {flex: 1}});
