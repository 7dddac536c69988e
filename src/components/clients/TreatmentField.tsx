import {useTranslation} from 'react-i18next';
import {serviceNamesOf} from '../../domain/diary/describe';
import {formatDate} from '../../domain/format';
import type {Booking} from '../../domain/model/booking';
import {SelectField} from '../common/SelectField';

type Props = {
  treatments: readonly Booking[];
  value: string | null;
  onChange: (bookingId: string | null) => void;
};

export function TreatmentField({treatments, value, onChange}: Props) {
  const {t} = useTranslation('clients');
  return (
    <SelectField<string | null>
      label={t('photos.treatment')}
      placeholder={t('photos.otherTreatment')}
      value={value}
      onChange={onChange}
      options={[
        {value: null, label: t('photos.noTreatment')},
        ...treatments.map(booking => ({
          value: booking.id,
          label: `${formatDate(booking.date, 'date')} · ${serviceNamesOf(booking)}`,
        })),
      ]}
    />
  );
}
