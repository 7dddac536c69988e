import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CheckRow} from '../common/CheckRow';

const ROLES = ['staff', 'manager'] as const;

type Props = {
  value: string;
  onChange: (role: (typeof ROLES)[number]) => void;
  disabled?: boolean;
};

export function RoleChoice({value, onChange, disabled}: Props) {
  const {t} = useTranslation('team');
  return (
    <View role="radiogroup" aria-label={t('role.title')}>
      {ROLES.map(role => (
        <CheckRow
          key={role}
          radio
          label={t(`roles.${role}`)}
          hint={t(`role.${role}.hint`)}
          checked={role === value}
          disabled={disabled}
          onChange={() => role !== value && onChange(role)}
        />
      ))}
    </View>
  );
}
