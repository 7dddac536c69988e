import {useTranslation} from 'react-i18next';
import type {BookingFormState} from '../../hooks/bookingForm/useBookingForm';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {IconLine} from '../common/IconLine';
import {Section} from '../common/Section';
import {useFormField} from '../common/useFormField';

type Props = {form: BookingFormState};

export function MemberSection({form: {control, team}}: Props) {
  const {t} = useTranslation('bookingForm');
  const {
    value,
    onChange,
    onBlur: markPicked,
  } = useFormField(control, 'staffId');
  const hasBusy = team.some(({clashes}) => clashes.length > 0);
  return (
    <Section title={t('member.title')}>
      <ChipRow label={t('member.choose')}>
        {team.map(({member: {id, name, color}, clashes}) => (
          <Chip
            key={id}
            label={name}
            {...(clashes.length > 0
              ? {
                  icon: 'clock-remove-outline',
                  'aria-label': t('member.busy', {name}),
                }
              : {colorIndex: color})}
            selected={id === value}
            onPress={() => {
              markPicked();
              onChange(id);
            }}
          />
        ))}
      </ChipRow>
      {hasBusy && (
        <IconLine icon="clock-remove-outline" text={t('member.busyLegend')} />
      )}
    </Section>
  );
}
