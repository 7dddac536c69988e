import {useTranslation} from 'react-i18next';
import {type SalonType, salonType} from '../../domain/model/salon';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {Field} from '../common/Field';
import {SALON_ICONS} from './salonIcons';

type Props = {value: SalonType; onChange: (type: SalonType) => void};

export function SalonTypeField({value, onChange}: Props) {
  const {t} = useTranslation('salon');
  return (
    <Field label={t('fields.type')}>
      <ChipRow label={t('fields.type')}>
        {salonType.options.map(type => (
          <Chip
            key={type}
            icon={SALON_ICONS[type]}
            label={t(`types.${type}`)}
            selected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
