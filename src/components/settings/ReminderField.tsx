import {xor} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_REMINDERS} from '../../domain/operations/settings';
import {errorText} from '../../i18n/errorText';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {Field} from '../common/Field';
import {choicesOf, formatLeadTime, USUAL_REMINDERS} from './leadTimes';

type Props = {value: number[]; onChange: (offsetsMin: number[]) => void};

export function ReminderField({value, onChange}: Props) {
  const {t} = useTranslation('settings');
  const [isOneTooMany, setOneTooMany] = useState(false);

  function toggle(offset: number) {
    const next = xor(value, [offset]).sort((a, b) => b - a);
    setOneTooMany(next.length > MAX_REMINDERS);
    if (next.length <= MAX_REMINDERS) onChange(next);
  }

  return (
    <Field
      label={t('booking.remindersLabel')}
      hint={t(value.length ? 'booking.remindersHint' : 'booking.noReminders')}
      error={isOneTooMany ? errorText('too_many_reminders') : undefined}>
      <ChipRow label={t('booking.remindersLabel')}>
        {choicesOf(USUAL_REMINDERS, value).map(offset => (
          <Chip
            key={offset}
            multiple
            label={formatLeadTime(offset)}
            selected={value.includes(offset)}
            onPress={() => toggle(offset)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
