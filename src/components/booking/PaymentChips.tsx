import {useTranslation} from 'react-i18next';
import {type Payment, payment} from '../../domain/model/booking';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';

type Props = {value: Payment | null; onChange: (value: Payment | null) => void};

/** Tapping the chosen one again clears it. */
export function PaymentChips({value, onChange}: Props) {
  const {t} = useTranslation('booking');
  return (
    <ChipRow label={t('wrapUp.payment')}>
      {payment.options.map(each => (
        <Chip
          key={each}
          grow
          label={t(`payment.${each}`)}
          selected={each === value}
          onPress={() => onChange(each === value ? null : each)}
        />
      ))}
    </ChipRow>
  );
}
