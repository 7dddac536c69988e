import {pickBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import type {LineAdjustment} from '../../domain/bookings/lines';
import {parseHuf} from '../../domain/format';
import type {BookingLine} from '../../domain/model/booking';
import {durationMin, priceHuf} from '../../domain/model/fields';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {Button} from '../common/Button';
import {FormNumberField} from '../common/FormNumberField';
import {Row} from '../common/Row';
import {Sheet} from '../common/Sheet';

const lineTerms = z.object({priceHuf, durationMin});

type Props = {
  line: BookingLine;
  onChange: (change: LineAdjustment) => void;
  onClose: () => void;
};

export function LineSheet({line, onChange, onClose}: Props) {
  const {t} = useTranslation(['bookingForm', 'common']);
  const {control, formState, submit} = useCheckedForm(
    lineTerms,
    line,
    terms => {
      const changed = pickBy(terms, (value, term) => value !== line[term]);
      if (Object.keys(changed).length > 0)
        onChange({serviceId: line.serviceId, ...changed});
      onClose();
      return Promise.resolve();
    },
  );
  return (
    <Sheet
      title={line.nameSnapshot}
      subtitle={t('services.adjustHint')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={submit} />}>
      <Row gap="md" align="flex-start">
        <FormNumberField
          control={control}
          name="priceHuf"
          label={t('services.price')}
          suffix={t('services.huf')}
          parse={parseHuf}
          onSubmit={submit}
          style={styles.field}
        />
        <FormNumberField
          control={control}
          name="durationMin"
          label={t('services.duration')}
          suffix={t('services.minutes')}
          onSubmit={submit}
          style={styles.field}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({field: {flex: 1}});
