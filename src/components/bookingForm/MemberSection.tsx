import {useTranslation} from 'react-i18next';
import {memberTone} from '../../config/tokens';
import type {BookingFormState} from '../../hooks/useBookingForm';
import {useTheme} from '../../hooks/useTheme';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {Icon} from '../common/Icon';
import {Row} from '../common/Row';
import {Section} from '../common/Section';
import {Text} from '../common/Text';
import {useFormField} from '../common/useFormField';

type Props = {form: BookingFormState};

export function MemberSection({form: {control, team}}: Props) {
  const {t} = useTranslation('bookingForm');
  const theme = useTheme();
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
              : {dotColor: memberTone(theme, color).vivid})}
            selected={id === value}
            onPress={() => {
              markPicked();
              onChange(id);
            }}
          />
        ))}
      </ChipRow>
      {hasBusy && (
        <Row gap="xs">
          <Icon name="clock-remove-outline" size={16} tone="muted" />
          <Text variant="hint" tone="muted">
            {t('member.busyLegend')}
          </Text>
        </Row>
      )}
    </Section>
  );
}
